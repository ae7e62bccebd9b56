import { z } from 'zod';
import { CLOCK_MARKS } from '../attendance/clock-marks';
import { REQUEST_TYPES, TABLE_FORMATS } from '../enums';
import { MAX_TIMESHEET_DAY_COUNT } from '../timesheets/limits';
import { PAYMENT_TYPES } from '../timesheets/timesheet-days';
import { WARNING_KINDS } from '../timesheets/warnings';
import {
  dateSchema,
  idSchema,
  instantSchema,
  limitDateRange,
  pageQuerySchema,
  searchSchema,
} from './common';
import { workDayRecordSchema } from './work-days';

const moneySchema = z.object({ amount: z.string(), currency: z.string() });

/** Seconds are exact, so that they can be summed. Show them with `formatDuration`. */
const totalsSchema = z.object({
  scheduledSeconds: z.number(),
  workedSeconds: z.number(),
  /** Worked minus what was due, which is scheduled less `leaveSeconds` and `upcomingSeconds`. */
  differenceSeconds: z.number(),
  /** The unworked part of `scheduledSeconds` on days of leave. */
  leaveSeconds: z.number(),
  /** The unworked part of `scheduledSeconds` on other days that are not over yet. */
  upcomingSeconds: z.number(),
  workedDays: z.number(),
  vacationDays: z.number(),
  absenceDays: z.number(),
  /** Open and archived. */
  inconsistencyCount: z.number(),
  openInconsistencyCount: z.number(),
  /** One item for each currency. An amount counts on the date of its approval. */
  expenses: z.array(moneySchema),
  allowances: z.array(moneySchema),
});
export type TimesheetTotals = z.infer<typeof totalsSchema>;

/** Something that can still change the period's payroll. */
const warningSchema = z.object({
  kind: z.enum(WARNING_KINDS),
  memberId: z.string(),
  memberName: z.string(),
  /** The work day, or the first date of a request. */
  date: z.string(),
  /** The record whose screen offers the fix. A missing clock is a `clock` until it is judged. */
  targetType: z.enum(['inconsistency', 'clock', 'request']),
  targetId: z.string(),
  /** Set for `marked_clock`. */
  marks: z.array(z.enum(CLOCK_MARKS)).optional(),
  /** Set for a request, as is `endDate`. */
  requestType: z.enum(REQUEST_TYPES).optional(),
  endDate: z.string().optional(),
});
export type TimesheetWarning = z.infer<typeof warningSchema>;

export const timesheetSchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  employeeNumber: z.string().nullable(),
  teamName: z.string().nullable(),
  active: z.boolean(),
  leftAt: instantSchema.nullable(),
  totals: totalsSchema,
  warningCount: z.number(),
});
export type TimesheetRecord = z.infer<typeof timesheetSchema>;

const clockTimeSchema = z.object({ id: z.string(), at: instantSchema, timezone: z.string() });

const hoursSchema = totalsSchema.pick({
  scheduledSeconds: true,
  workedSeconds: true,
  differenceSeconds: true,
  leaveSeconds: true,
  upcomingSeconds: true,
});
export type Hours = z.infer<typeof hoursSchema>;

const dayHoursSchema = hoursSchema.extend({ date: z.string() });
export type DayHours = z.infer<typeof dayHoursSchema>;

const dayRecordSchema = workDayRecordSchema
  .pick({
    date: true,
    shifts: true,
    leaveType: true,
    inconsistencies: true,
  })
  .extend({
    ...hoursSchema.shape,
    /** Null when the day's first event is not an `in`. */
    firstIn: clockTimeSchema.nullable(),
    /** Null when the day's last event is not an `out`. */
    lastOut: clockTimeSchema.nullable(),
    breakSeconds: z.number(),
    leaveRequestId: z.string().nullable(),
    payments: z.array(moneySchema.extend({ requestId: z.string(), type: z.enum(PAYMENT_TYPES) })),
  });
export type TimesheetDayRecord = z.infer<typeof dayRecordSchema>;

export const timesheetDetailSchema = timesheetSchema.extend({
  /** In order. A date with no record of any kind is omitted. */
  days: z.array(dayRecordSchema),
  warnings: z.array(warningSchema),
});
export type TimesheetDetail = z.infer<typeof timesheetDetailSchema>;

export const timesheetSummarySchema = z.object({
  memberCount: z.number(),
  totals: totalsSchema,
  /** Every date of the period, in order. */
  days: z.array(dayHoursSchema),
  warningCount: z.number(),
  /** The oldest `MAX_SUMMARY_WARNING_COUNT`. A member's detail has all of theirs. */
  warnings: z.array(warningSchema),
});
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;

export const timesheetPeriodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .superRefine(limitDateRange(MAX_TIMESHEET_DAY_COUNT));

/** Without a filter, it selects everyone in the caller's scope. */
export const timesheetFilterSchema = timesheetPeriodSchema.safeExtend({
  memberId: idSchema.optional(),
  teamId: idSchema.optional(),
  search: searchSchema.optional(),
});
export type TimesheetFilter = z.infer<typeof timesheetFilterSchema>;

export const timesheetQuerySchema = timesheetFilterSchema.safeExtend(pageQuerySchema.shape);
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;

export const payrollExportQuerySchema = timesheetFilterSchema.safeExtend({
  by: z.enum(['day', 'person']).default('day'),
  format: z.enum(TABLE_FORMATS).default('csv'),
});
export type PayrollExportQuery = z.infer<typeof payrollExportQuerySchema>;
