import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import { CLOCK_TYPES } from '@shiftlark/domain/enums';
import { createClockTimeSchema } from '@shiftlark/domain/schemas/clock-time';
import { failWith, reasonSchema } from '@shiftlark/domain/schemas/common';
import type { NewCorrection } from '@shiftlark/domain/schemas/new-request';
import { z } from 'zod';

export type CorrectionValues = Pick<NewCorrection, 'clockType' | 'clockAt' | 'reason'>;

/** The `remove` action ignores the clock fields, which the form then hides. */
export function createCorrectionFormSchema(
  timezone: string,
  wrongClock: ClockTimes | undefined,
): z.ZodType<CorrectionValues> {
  const proposalSchema = z
    .object({
      action: z.literal('propose'),
      clockType: z.enum(CLOCK_TYPES),
      clockAt: createClockTimeSchema(timezone, Date.now),
      reason: reasonSchema,
    })
    .refine(
      ({ clockType, clockAt }) => clockType !== wrongClock?.type || clockAt !== wrongClock.at,
      { path: ['clockAt'], ...failWith('clock_unchanged') },
    );
  const removalSchema = z.object({ action: z.literal('remove'), reason: reasonSchema });
  return z
    .discriminatedUnion('action', [proposalSchema, removalSchema])
    .transform(({ action, ...values }) => ({ clockType: null, clockAt: null, ...values }));
}
