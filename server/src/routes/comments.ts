import {
  commentQuerySchema,
  commentSchema,
  newCommentSchema,
} from '@shiftlark/domain/schemas/comments';
import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { defineRoute, type Route } from '../http/route';
import { createComment, listComments } from '../services/comments';

export const commentRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/comments',
    summary: 'List the comments on a request or inconsistency, oldest first',
    access: 'employee',
    module: 'byRecord',
    query: commentQuerySchema,
    response: createPageSchema(commentSchema),
    handler: ({ context, actor, query }) => listComments(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/comments',
    summary: 'Comment on a request or inconsistency in any status',
    access: 'employee',
    module: 'byRecord',
    body: newCommentSchema,
    response: commentSchema,
    status: 201,
    handler: ({ context, actor, body }) => createComment(context, actor, body),
  }),
];
