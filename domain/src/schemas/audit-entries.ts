import { z } from 'zod';
import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES, AUDIT_FIELDS } from '../audit';
import { dateSchema, failWith, idSchema, instantSchema, pageQuerySchema } from './common';

const auditValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  z.array(z.string()).readonly(),
  z.array(z.number()).readonly(),
]);

export const auditEntrySchema = z.object({
  id: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  /** The member whose record changed, if the record has one. */
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  entityType: z.enum(AUDIT_ENTITY_TYPES),
  entityId: z.string(),
  entityLabel: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  changes: z.array(
    z.object({ field: z.enum(AUDIT_FIELDS), from: auditValueSchema, to: auditValueSchema }),
  ),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema
  .extend({
    entityType: z.enum(AUDIT_ENTITY_TYPES).optional(),
    /** Matches the changes that this member made, and those made to their records. */
    memberId: idSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...failWith('end_before_start'),
    path: ['to'],
  });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
