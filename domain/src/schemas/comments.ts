import { z } from 'zod';
import { COMMENT_TARGET_TYPES } from '../enums';
import { idSchema, instantSchema, pageQuerySchema, reasonSchema } from './common';

const commentTargetSchema = z.object({
  targetType: z.enum(COMMENT_TARGET_TYPES),
  targetId: idSchema,
});
export type CommentTarget = z.infer<typeof commentTargetSchema>;

export const commentSchema = z.object({
  id: z.string(),
  targetType: z.enum(COMMENT_TARGET_TYPES),
  targetId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  at: instantSchema,
});
export type CommentRecord = z.infer<typeof commentSchema>;

export const newCommentSchema = commentTargetSchema.extend({
  /** With a client-made id, a retry creates no second comment. */
  id: idSchema.optional(),
  body: reasonSchema,
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentQuerySchema = pageQuerySchema.extend(commentTargetSchema.shape);
export type CommentQuery = z.infer<typeof commentQuerySchema>;
