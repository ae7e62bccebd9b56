import { z } from 'zod';
import { MAX_ROSTER_DAYS } from '../roster/limits';
import { dateSchema, idSchema, limitDateRange, memberRangeSchema, timeSchema } from './common';

export const shiftSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  date: z.string(),
  start: z.string(),
  /** When not after `start`, the shift ends on the next day. */
  end: z.string(),
  breakMinutes: z.number(),
  /** The zone of `date`, `start` and `end`. */
  timezone: z.string(),
});
export type Shift = z.infer<typeof shiftSchema>;

const breakMinutesSchema = z.int().min(0);

/** The part of a shift that a roster pattern repeats. */
export const shiftTemplateSchema = z.object({
  start: timeSchema,
  end: timeSchema,
  breakMinutes: breakMinutesSchema.default(0),
});
export type ShiftTemplate = z.infer<typeof shiftTemplateSchema>;

export const newShiftSchema = shiftTemplateSchema.extend({ memberId: idSchema, date: dateSchema });
export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftChangesSchema = z
  .object({
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    breakMinutes: breakMinutesSchema,
  })
  .partial();
export type ShiftChanges = z.infer<typeof shiftChangesSchema>;

/** An omitted bound gives the longest range. With both omitted, today is in its middle. */
export const shiftQuerySchema = memberRangeSchema.partial().superRefine(({ from, to }, context) => {
  if (from && to) limitDateRange(MAX_ROSTER_DAYS)({ from, to }, context);
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;
