import { z } from 'zod';
import { approvedLeaveSchema } from './approved-leave';
import { createPageSchema, dateSchema, idSchema } from './common';
import { holidaySchema } from './holidays';
import { memberQuerySchema } from './members';
import { shiftSchema } from './shift';

const rosterShiftSchema = shiftSchema.extend({
  /** Whether the viewer may change and remove it. */
  canEdit: z.boolean(),
});
export type RosterShift = z.infer<typeof rosterShiftSchema>;

const rosterDaySchema = z.object({
  date: z.string(),
  shifts: z.array(rosterShiftSchema),
  canAddShift: z.boolean(),
  scheduledMinutes: z.number(),
  leave: z.array(approvedLeaveSchema),
  holidayName: z.string().nullable(),
});
export type RosterDay = z.infer<typeof rosterDaySchema>;

export const memberWeekSchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  active: z.boolean(),
  scheduledMinutes: z.number(),
  /** Monday to Sunday. */
  days: z.array(rosterDaySchema),
});
export type MemberWeek = z.infer<typeof memberWeekSchema>;

const teamDaySchema = z.object({
  date: z.string(),
  /** People with a shift and no approved leave, across all pages. */
  workingCount: z.number(),
});
export type TeamDay = z.infer<typeof teamDaySchema>;

export const teamWeekSchema = createPageSchema(memberWeekSchema).extend({
  /** Monday to Sunday. */
  days: z.array(teamDaySchema),
  holidays: z.array(holidaySchema),
});
export type TeamWeek = z.infer<typeof teamWeekSchema>;

export const memberWeekQuerySchema = z.object({
  /** Defaults to the caller. */
  memberId: idSchema.optional(),
  /** Any date of the week. Defaults to today. */
  date: dateSchema.optional(),
});
export type MemberWeekQuery = z.infer<typeof memberWeekQuerySchema>;

export const teamWeekQuerySchema = memberQuerySchema
  .pick({ cursor: true, limit: true, search: true, teamId: true })
  .extend({ date: memberWeekQuerySchema.shape.date });
export type TeamWeekQuery = z.infer<typeof teamWeekQuerySchema>;
