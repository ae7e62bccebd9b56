import { z } from 'zod';
import { getScheduledSeconds } from '../attendance/shift-times';
import { LEAVE_TYPES } from '../enums';
import {
  MAX_PATTERN_SHIFTS_PER_DAY,
  MAX_ROSTER_DAYS,
  MAX_ROSTER_MEMBER_COUNT,
  MAX_ROTATION_DAYS,
  MAX_TARGET_WEEK_COUNT,
} from '../roster/limits';
import { getWeekRange, isDateInRange } from '../time/dates';
import { DAYS_PER_WEEK } from '../time/ranges';
import { dateSchema, failWith, idSchema, limitDateRange } from './common';
import { shiftSchema, shiftTemplateSchema } from './shift';

/** A day without a daylight-saving change, on which a template has its usual duration. */
const ORDINARY_DAY = { date: '2000-01-01', timezone: 'UTC' };

export const memberIdsSchema = z.array(idSchema).min(1).max(MAX_ROSTER_MEMBER_COUNT);

export const patternShiftSchema = shiftTemplateSchema.refine(
  (template) => getScheduledSeconds({ ...ORDINARY_DAY, ...template }) > 0,
  { path: ['breakMinutes'], ...failWith('shift_break_too_long') },
);

export const rosterRangeSchema = z
  .object({ memberIds: memberIdsSchema, from: dateSchema, to: dateSchema })
  .superRefine(limitDateRange(MAX_ROSTER_DAYS));
export type RosterRange = z.infer<typeof rosterRangeSchema>;

export const rosterPatternSchema = rosterRangeSchema
  .safeExtend({
    kind: z.enum(['weekly', 'rotation']),
    /** The shifts of each day of the cycle; a day off has none. A weekly cycle starts on Monday. */
    days: z
      .array(z.array(patternShiftSchema).max(MAX_PATTERN_SHIFTS_PER_DAY))
      .max(MAX_ROTATION_DAYS),
    /** A date on which a rotation is at its first day, to continue an earlier one. Defaults to `from`. */
    cycleStartDate: dateSchema.optional(),
    /** In a rotation, each of `memberIds` runs this many days behind the previous one. */
    staggerDays: z.int().min(0).max(MAX_ROTATION_DAYS).default(0),
    skipHolidays: z.boolean().default(false),
  })
  .refine(({ days }) => days.flat().length > 0, { path: ['days'], ...failWith('pattern_empty') })
  .refine(({ kind, days }) => kind === 'rotation' || days.length === DAYS_PER_WEEK, {
    path: ['days'],
    ...failWith('pattern_not_a_week'),
  });
export type RosterPattern = z.infer<typeof rosterPatternSchema>;

/** A week is named by any of its dates. */
export const weekCopySchema = z
  .object({
    /** Defaults to every active member in scope. */
    memberIds: memberIdsSchema.optional(),
    /** Narrows the default of `memberIds`. */
    teamId: idSchema.optional(),
    sourceWeek: dateSchema,
    targetWeeks: z.array(dateSchema).min(1).max(MAX_TARGET_WEEK_COUNT),
    skipHolidays: z.boolean().default(false),
  })
  .refine(
    ({ sourceWeek, targetWeeks }) =>
      !targetWeeks.some((date) => isDateInRange(date, getWeekRange(sourceWeek))),
    { path: ['targetWeeks'], ...failWith('week_copied_to_itself') },
  );
export type WeekCopy = z.infer<typeof weekCopySchema>;

const listedShiftSchema = shiftSchema
  .pick({ memberId: true, date: true, start: true, end: true })
  .extend({ memberName: z.string() });

/** What a pattern or a copy did, or in a preview would do. Each list holds only its earliest items. */
export const rosterSummarySchema = z.object({
  addedCount: z.number(),
  firstAddedDate: z.string().nullable(),
  /** How many people get an added shift. */
  memberCount: z.number(),
  /** Added shifts dated before today, which can raise inconsistencies. */
  pastCount: z.number(),
  unchangedCount: z.number(),
  /** Existing shifts with the same times, which take the new break. */
  changedBreakCount: z.number(),
  /** Shifts left out by `skipHolidays`. */
  holidayCount: z.number(),
  /** Shifts that are not saved because they clash or are invalid. */
  skippedCount: z.number(),
  /** `message` is in the reader's language, and names the clashing shift. */
  skipped: z.array(listedShiftSchema.extend({ code: z.string(), message: z.string() })),
  /** Added shifts that fall on approved leave. They are saved. */
  onLeaveCount: z.number(),
  onLeave: z.array(listedShiftSchema.extend({ leaveType: z.enum(LEAVE_TYPES) })),
});
export type RosterSummary = z.infer<typeof rosterSummarySchema>;

export const removalSummarySchema = z.object({
  removedCount: z.number(),
  /** How many people lose a shift. */
  memberCount: z.number(),
  /** Removed shifts dated before today, which change past timesheets. */
  pastCount: z.number(),
  /** The caller's own started shifts, which they may not remove. */
  keptCount: z.number(),
});
export type RemovalSummary = z.infer<typeof removalSummarySchema>;
