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

export const expirySchema = z.object({ status: z.enum(EXPIRY_STATUSES), daysLeft: z.number() });

export const recordQuerySchema = pageQuerySchema.extend({
  /** Without it, the list covers every active member in scope. */
  memberId: idSchema.optional(),
  /** Matches the member's name, e-mail address or employee number. */
  search: searchSchema.optional(),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;
