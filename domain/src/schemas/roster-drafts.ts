import { z } from 'zod';
import { sumBy } from '../collections';
import { MAX_ROTATION_DAYS, MAX_TARGET_WEEK_COUNT } from '../roster/limits';
import { buildRotationCycle, buildWeeklyCycle } from '../roster/patterns';
import { addDays } from '../time/dates';
import { DAYS_PER_WEEK } from '../time/ranges';
import { dateSchema, failWith } from './common';
import {
  memberIdsSchema,
  patternShiftSchema,
  rosterPatternSchema,
  rosterRangeSchema,
  type RosterPattern,
  type WeekCopy,
} from './roster';

// A draft is a bulk change as a manager describes it. Each schema's output is the route's body.

const weeklyDraftSchema = rosterRangeSchema
  .safeExtend({
    kind: z.literal('weekly'),
    shifts: z.array(patternShiftSchema.safeExtend({ weekdays: z.array(z.int()).min(1) })),
    skipHolidays: z.boolean(),
  })
  .transform(({ shifts, ...draft }): RosterPattern => ({
    ...draft,
    days: buildWeeklyCycle(shifts),
    staggerDays: 0,
  }));

const rotationDraftSchema = rosterRangeSchema
  .safeExtend({
    kind: z.literal('rotation'),
    shifts: z.array(
      patternShiftSchema.safeExtend({ daysOn: z.int().min(1), daysOff: z.int().min(0) }),
    ),
    cycleStartDate: dateSchema.nullable(),
    staggerDays: rosterPatternSchema.shape.staggerDays,
    skipHolidays: z.boolean(),
  })
  .refine(
    ({ shifts }) => sumBy(shifts, ({ daysOn, daysOff }) => daysOn + daysOff) <= MAX_ROTATION_DAYS,
    { path: ['days'], ...failWith('rotation_too_long', { maximum: MAX_ROTATION_DAYS }) },
  )
  .transform(({ shifts, cycleStartDate, ...draft }): RosterPattern => ({
    ...draft,
    days: buildRotationCycle(shifts),
    cycleStartDate: cycleStartDate ?? undefined,
  }));

export const patternDraftSchema = z.discriminatedUnion('kind', [
  weeklyDraftSchema,
  rotationDraftSchema,
]);

export const weekCopyDraftSchema = z
  .object({
    memberIds: memberIdsSchema,
    sourceWeek: dateSchema,
    firstTargetWeek: dateSchema,
    weekCount: z.int().min(1).max(MAX_TARGET_WEEK_COUNT),
    skipHolidays: z.boolean(),
  })
  .transform(({ firstTargetWeek, weekCount, ...draft }): WeekCopy => ({
    ...draft,
    targetWeeks: Array.from({ length: weekCount }, (_, index) =>
      addDays(firstTargetWeek, index * DAYS_PER_WEEK),
    ),
  }));
