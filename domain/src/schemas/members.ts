import { z } from 'zod';
import { ROLES } from '../enums';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
} from './common';

const MAX_EMPLOYEE_NUMBER_LENGTH = 40;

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
  role: z.enum(ROLES).optional(),
  minimumRole: z.enum(ROLES).optional(),
  excludedId: idSchema.optional(),
  /** `active` includes the `invited`, who have not joined yet. */
  status: z.enum(['active', 'invited', 'inactive']).optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

/** The fields of a member that an admin sets. */
export const memberInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: z.enum(ROLES),
  teamId: idSchema.nullish(),
  /** An id assigns an individual manager. Null makes the member follow the team's manager. */
  managerId: idSchema.nullish(),
  employeeNumber: createTextSchema(MAX_EMPLOYEE_NUMBER_LENGTH)
    .nullable()
    .overwrite((text) => text || null)
    .optional(),
});
export type MemberInput = z.infer<typeof memberInputSchema>;

/** `email` can change only while the member has no account. */
export const memberChangeSchema = memberInputSchema.extend({ active: z.boolean() }).partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const deactivationSchema = z.object({
  /**
   * Takes over the member's teams and individual reports. With null, those teams have no manager
   * and those reports follow their team. Without it, a member who has reports is refused.
   */
  successorId: idSchema.nullish(),
});
export type Deactivation = z.infer<typeof deactivationSchema>;
