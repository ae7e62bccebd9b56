import { z } from 'zod';
import { CLOCK_TYPES, LEAVE_TYPES } from '../enums';
import { MAX_ATTACHMENT_COUNT, MAX_TEXT_LENGTH } from '../limits';
import { MAX_AMOUNT, parseAmount } from '../money';
import { MAX_LEAVE_DAY_COUNT } from '../requests';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  failWith,
  idSchema,
  instantInputSchema,
  limitDateRange,
  reasonSchema,
} from './common';
import { filePathSchema } from './files';

const MAX_TYPED_AMOUNT_LENGTH = 30;

const amountSchema = createTextSchema(MAX_TYPED_AMOUNT_LENGTH)
  .min(1)
  .transform((text, context) => {
    const result = parseAmount(text);
    if ('amount' in result) return result.amount;
    context.addIssue({ code: 'custom', ...failWith(result.error, { maximum: MAX_AMOUNT }) });
    return z.NEVER;
  });

const baseSchema = z.object({
  /** Made by the client when the form opens, so that a retry creates no second request. */
  id: idSchema,
  reason: createTextSchema(MAX_TEXT_LENGTH).default(''),
  /** Paths returned by `POST /files`. */
  attachments: z.array(filePathSchema).max(MAX_ATTACHMENT_COUNT).default([]),
});

const checkLeaveRange = limitDateRange(MAX_LEAVE_DAY_COUNT, 'endDate');

const leaveSchema = baseSchema
  .extend({ type: z.enum(LEAVE_TYPES), startDate: dateSchema, endDate: dateSchema })
  .superRefine(({ startDate, endDate }, context) =>
    checkLeaveRange({ from: startDate, to: endDate }, context),
  );

const claimSchema = baseSchema.extend({
  type: z.enum(['expense', 'allowance']),
  amount: amountSchema,
  /** Defaults to the company's. */
  currency: currencySchema.optional(),
});

const linkedSchema = baseSchema.extend({
  type: z.enum(['justification', 'cancellation']),
  linkedRequestId: idSchema,
});

/** Adds a clock (`clockType` and `clockAt`), removes one (`wrongClockId`), or does both. */
const correctionSchema = baseSchema
  .extend({
    type: z.literal('correction'),
    reason: reasonSchema,
    clockType: z.enum(CLOCK_TYPES).nullable().default(null),
    clockAt: instantInputSchema.nullable().default(null),
    wrongClockId: idSchema.nullable().default(null),
  })
  .superRefine((correction, context) => {
    const isRemovalOnly = correction.wrongClockId && !correction.clockType && !correction.clockAt;
    if (isRemovalOnly) return;
    for (const field of ['clockType', 'clockAt'] as const) {
      if (correction[field]) continue;
      context.addIssue({ code: 'custom', path: [field], ...failWith('required') });
    }
  });
export type NewCorrection = z.output<typeof correctionSchema>;

const otherSchema = baseSchema.extend({ type: z.literal('other'), reason: reasonSchema });

/** Drops the fields of other types, so a form can keep them while its type changes. */
export const newRequestSchema = z.discriminatedUnion('type', [
  leaveSchema,
  claimSchema,
  linkedSchema,
  correctionSchema,
  otherSchema,
]);
export type NewRequest = z.output<typeof newRequestSchema>;
