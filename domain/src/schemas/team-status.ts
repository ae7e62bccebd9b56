import { z } from 'zod';
import { MEMBER_STATES, SHIFT_STATUSES } from '../attendance/member-status';
import { LEAVE_TYPES } from '../enums';
import { approvedLeaveSchema } from './approved-leave';
import { clockEventSchema } from './clock-events';
import { createPageSchema, instantSchema } from './common';
import { shiftSchema } from './shift';

const lastClockSchema = clockEventSchema.pick({ type: true, at: true, timezone: true });
export type LastClock = z.infer<typeof lastClockSchema>;

/** Holds both the result of `getMemberStatus` and its input, so that the phone can update it. */
const teamStatusItemSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  openInconsistencyCount: z.number(),
  state: z.enum(MEMBER_STATES),
  leaveType: z.enum(LEAVE_TYPES).nullable(),
  shiftStatus: z.enum(SHIFT_STATUSES).nullable(),
  dueAt: instantSchema.nullable(),
  hasJoined: z.boolean(),
  lastClock: lastClockSchema.nullable(),
  shifts: z.array(shiftSchema.pick({ date: true, start: true, end: true, timezone: true })),
  leave: z.array(approvedLeaveSchema.pick({ type: true, startDate: true, endDate: true })),
});
export type TeamStatusItem = z.infer<typeof teamStatusItemSchema>;

/** Always one page: every active member in scope, by name. */
export const teamStatusSchema = createPageSchema(teamStatusItemSchema).extend({
  /** The server's time, at which the states hold. */
  asOf: instantSchema,
});
export type TeamStatus = z.infer<typeof teamStatusSchema>;
