import { CLOCK_TYPES, type ClockType } from '@shiftlark/domain/enums';
import type { ClockTimeInput } from '@shiftlark/domain/schemas/clock-time';
import { dateSchema, idSchema, instantInputSchema } from '@shiftlark/domain/schemas/common';
import { z } from 'zod';

/** The clock that a form is editing. */
export interface ClockDraft {
  type: ClockType;
  at: ClockTimeInput;
}

/** Route params can come from a typed address, so an invalid one is dropped. */
export const clockFormParamsSchema = z
  .object({
    memberId: idSchema.optional().catch(undefined),
    clockId: idSchema.optional().catch(undefined),
    type: z.enum(CLOCK_TYPES).optional().catch(undefined),
    date: dateSchema.optional().catch(undefined),
    at: instantInputSchema.optional().catch(undefined),
  })
  .default({});
export type ClockFormParams = z.infer<typeof clockFormParamsSchema>;
