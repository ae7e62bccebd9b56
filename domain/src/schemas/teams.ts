import { z } from 'zod';
import { idSchema, nameSchema } from './common';

export const teamSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  managerId: z.string().nullable(),
  managerName: z.string().nullable(),
  /** The team's active members in the viewer's scope. */
  memberCount: z.number(),
});
export type Team = z.infer<typeof teamSchema>;

export const newTeamSchema = z.object({ name: nameSchema, managerId: idSchema.nullish() });
export type NewTeam = z.infer<typeof newTeamSchema>;

export const teamChangeSchema = newTeamSchema.partial();
export type TeamChange = z.infer<typeof teamChangeSchema>;
