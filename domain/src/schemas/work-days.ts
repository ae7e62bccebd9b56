import { z } from 'zod';
import { INCONSISTENCY_KINDS, INCONSISTENCY_STATUSES, LEAVE_TYPES } from '../enums';
import { clockDetailSchema } from './clock-events';
import { limitDateRange, memberRangeSchema } from './common';
import { shiftSchema } from './shift';

const MAX_DAY_COUNT = 366;

export const workDayRecordSchema = z.object({
  date: z.string(),
  /** Rounded for display. Totals sum `workedSeconds`. */
  workedMinutes: z.number(),
  scheduledMinutes: z.number(),
  workedSeconds: z.number(),
  scheduledSeconds: z.number(),
  shifts: z.array(shiftSchema),
  /** In order, including voided clocks. */
  events: z.array(clockDetailSchema),
  leaveType: z.enum(LEAVE_TYPES).nullable(),
  inconsistencies: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(INCONSISTENCY_KINDS),
      status: z.enum(INCONSISTENCY_STATUSES),
    }),
  ),
});
export type WorkDayRecord = z.infer<typeof workDayRecordSchema>;

export const workDayQuerySchema = memberRangeSchema.superRefine(limitDateRange(MAX_DAY_COUNT));
export type WorkDayQuery = z.infer<typeof workDayQuerySchema>;
