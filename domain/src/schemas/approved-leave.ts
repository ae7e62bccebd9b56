import { z } from 'zod';
import { LEAVE_TYPES } from '../enums';

/** An approved absence or vacation that was not cancelled. `id` is its request's. */
export const approvedLeaveSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  type: z.enum(LEAVE_TYPES),
  startDate: z.string(),
  endDate: z.string(),
});
export type ApprovedLeave = z.infer<typeof approvedLeaveSchema>;
