import { z } from 'zod';
import { EXPIRY_STATUSES } from '../records/expiry';
import { idSchema, pageQuerySchema, searchSchema } from './common';

// What documents, policies and allocations have in common.

export const memberRecordSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  /** Whether the viewer may change or delete the record. */
  canEdit: z.boolean(),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

export const newRecordFields = {
  /** Made by the client, so that a retried request creates one record. */
  id: idSchema.optional(),
  memberId: idSchema,
};

export const expirySchema = z.object({ status: z.enum(EXPIRY_STATUSES), daysLeft: z.number() });

export const recordQuerySchema = pageQuerySchema.extend({
  /** Without it, the list covers every active member in scope. */
  memberId: idSchema.optional(),
  /** Matches the member, or the record's title, category, insurer, policy number or project. */
  search: searchSchema.optional(),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;
