import { z } from 'zod';
import { ACTIVE_LEAVE_STATUSES } from '../leave/leave-days';
import { approvedLeaveSchema } from './approved-leave';
import { createPageSchema, dateSchema, idSchema, limitDateRange, pageQuerySchema } from './common';
import { holidaySchema } from './holidays';

/** The six weeks of a month's grid. */
const MAX_CALENDAR_DAYS = 42;

/** The range is a month for the calendar's marks, or one day for that day's list. */
export const leaveCalendarQuerySchema = pageQuerySchema
  .extend({ from: dateSchema, to: dateSchema, teamId: idSchema.optional() })
  .superRefine(limitDateRange(MAX_CALENDAR_DAYS));
export type LeaveCalendarQuery = z.infer<typeof leaveCalendarQuerySchema>;

const calendarLeaveSchema = approvedLeaveSchema.extend({
  memberName: z.string(),
  status: z.enum(ACTIVE_LEAVE_STATUSES),
});
export type CalendarLeave = z.infer<typeof calendarLeaveSchema>;

/** The counts are of people, across all pages. */
const leaveCalendarDaySchema = z.object({
  date: z.string(),
  awayCount: z.number(),
  pendingCount: z.number(),
});
export type LeaveCalendarDay = z.infer<typeof leaveCalendarDaySchema>;

export const leaveCalendarSchema = createPageSchema(calendarLeaveSchema).extend({
  /** Only the dates with leave. */
  days: z.array(leaveCalendarDaySchema),
  holidays: z.array(holidaySchema),
});
export type LeaveCalendar = z.infer<typeof leaveCalendarSchema>;
