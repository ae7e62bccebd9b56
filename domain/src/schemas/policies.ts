import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';
import { createTextSchema, dateSchema, nameSchema } from './common';
import { expirySchema, memberRecordSchema, newRecordFields } from './records';

export const policySchema = memberRecordSchema.extend({
  insurer: z.string(),
  policyNumber: z.string(),
  coverage: z.string(),
  expiresOn: z.string(),
  expiry: expirySchema,
});
export type Policy = z.infer<typeof policySchema>;

export const newPolicySchema = z.object({
  ...newRecordFields,
  insurer: nameSchema,
  policyNumber: nameSchema,
  coverage: createTextSchema(MAX_TEXT_LENGTH).min(1),
  expiresOn: dateSchema,
});
export type NewPolicy = z.infer<typeof newPolicySchema>;

export const policyChangesSchema = newPolicySchema.omit({ id: true, memberId: true }).partial();
export type PolicyChanges = z.infer<typeof policyChangesSchema>;
