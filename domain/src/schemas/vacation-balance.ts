import { z } from 'zod';
import { MAX_LEAVE_DAY_COUNT } from '../requests';
import {
  failWith,
  idSchema,
  instantSchema,
  limitDateRange,
  memberRangeSchema,
  reasonSchema,
  yearSchema,
} from './common';
import { companyChangeSchema } from './company';
import { memberQuerySchema } from './members';

const MAX_ADJUSTMENT_DAYS = 366;

const vacationTotalsSchema = z.object({
  allowanceDays: z.number(),
  adjustmentDays: z.number(),
  /** Approved days up to and including today. */
  takenDays: z.number(),
  /** Approved days after today. */
  bookedDays: z.number(),
  pendingDays: z.number(),
  /** The allowance and adjustments, less the taken, booked and pending days. Can be negative. */
  leftDays: z.number(),
});
export type VacationTotals = z.infer<typeof vacationTotalsSchema>;

export const vacationBalanceSchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  year: z.number(),
  /** The member's own allowance. Null when the company's applies. */
  memberAllowanceDays: z.number().nullable(),
  /** Null when no allowance is set. */
  totals: vacationTotalsSchema.nullable(),
});
export type VacationBalance = z.infer<typeof vacationBalanceSchema>;

export const vacationAdjustmentSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  year: z.number(),
  days: z.number(),
  reason: z.string(),
  createdByName: z.string(),
  createdAt: instantSchema,
});
export type VacationAdjustment = z.infer<typeof vacationAdjustmentSchema>;

export const vacationBalanceDetailSchema = vacationBalanceSchema.extend({
  adjustments: z.array(vacationAdjustmentSchema),
  /** Whether the viewer may change the member's allowance and adjustments. */
  canEdit: z.boolean(),
});
export type VacationBalanceDetail = z.infer<typeof vacationBalanceDetailSchema>;

/** `year` defaults to the current one. */
export const vacationYearQuerySchema = z.object({ year: yearSchema.optional() });

export const vacationBalanceQuerySchema = memberQuerySchema
  .pick({ cursor: true, limit: true, search: true, teamId: true })
  .extend(vacationYearQuerySchema.shape);
export type VacationBalanceQuery = z.infer<typeof vacationBalanceQuerySchema>;

/** Null returns the member to the company's allowance. */
export const memberAllowanceSchema = z.object({
  days: companyChangeSchema.shape.vacationAllowanceDays.unwrap(),
});
export type MemberAllowance = z.infer<typeof memberAllowanceSchema>;

export const newVacationAdjustmentSchema = z.object({
  /** Made by the client, so that a retry adds nothing. */
  id: idSchema.optional(),
  memberId: idSchema,
  year: yearSchema,
  /** Negative to deduct days. */
  days: z
    .number()
    .min(-MAX_ADJUSTMENT_DAYS)
    .max(MAX_ADJUSTMENT_DAYS)
    .multipleOf(0.5, failWith('whole_or_half_days'))
    .refine((days) => days !== 0, failWith('vacation_adjustment_zero')),
  reason: reasonSchema,
});
export type NewVacationAdjustment = z.infer<typeof newVacationAdjustmentSchema>;

/** The form's version, with the sign as a choice because a phone's decimal keypad has no minus. */
export const vacationAdjustmentDraftSchema = newVacationAdjustmentSchema
  .extend({
    direction: z.enum(['add', 'deduct']),
    days: newVacationAdjustmentSchema.shape.days.min(0),
  })
  .transform(({ direction, days, ...draft }): NewVacationAdjustment => ({
    ...draft,
    days: direction === 'add' ? days : -days,
  }));

export const vacationCostQuerySchema = memberRangeSchema.superRefine(
  limitDateRange(MAX_LEAVE_DAY_COUNT),
);
export type VacationCostQuery = z.infer<typeof vacationCostQuerySchema>;

export const vacationCostSchema = z.object({
  costDays: z.number(),
  /** One item for each year that the dates touch. */
  years: z.array(
    z.object({
      year: z.number(),
      costDays: z.number(),
      /** What is left once this vacation counts. Negative when it goes over; null without an allowance. */
      leftDays: z.number().nullable(),
    }),
  ),
});
export type VacationCost = z.infer<typeof vacationCostSchema>;
