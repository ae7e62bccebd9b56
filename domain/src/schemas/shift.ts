import { z } from 'zod';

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
