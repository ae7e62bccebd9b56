import { z } from 'zod';
import { ROLES } from '../enums';
import { idSchema, instantSchema, pageQuerySchema, searchSchema } from './common';

export const memberSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  /** Null until the member accepts their invite, and after they delete their account. */
  authUserId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  managerId: z.string().nullable(),
  managerName: z.string().nullable(),
  /** When true, `managerId` does not follow the team's manager. */
  hasIndividualManager: z.boolean(),
  employeeNumber: z.string().nullable(),
  active: z.boolean(),
  joinedAt: instantSchema.nullable(),
  leftAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  teamId: idSchema.optional(),
  minimumRole: z.enum(ROLES).optional(),
  /** `active` includes the `invited`, who have not joined yet. */
  status: z.enum(['active', 'invited', 'inactive']).optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;
