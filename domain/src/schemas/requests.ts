import { z } from 'zod';
import { CLOCK_TYPES, REQUEST_STATUSES, REQUEST_TYPES } from '../enums';
import { MAX_BULK_APPROVAL_COUNT } from '../requests';
import { approvedLeaveSchema } from './approved-leave';
import {
  errorResponseSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
} from './common';
import { storedFileSchema } from './files';
import { vacationCostSchema } from './vacation-balance';

export const requestSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  teamName: z.string().nullable(),
  type: z.enum(REQUEST_TYPES),
  /** A justification or cancellation has its leave's dates, and a correction its clocks'. */
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  amount: z.string().nullable(),
  currency: z.string().nullable(),
  /** May be empty, except for `other` and `correction`. */
  reason: z.string(),
  attachments: z.array(storedFileSchema),
  linkedRequestId: z.string().nullable(),
  /** With `clockAt`, the clock that a correction adds. */
  clockType: z.enum(CLOCK_TYPES).nullable(),
  clockAt: instantSchema.nullable(),
  /** The clock that a correction voids. */
  wrongClockId: z.string().nullable(),
  wrongClock: z
    .object({ type: z.enum(CLOCK_TYPES), at: instantSchema, timezone: z.string() })
    .nullable(),
  status: z.enum(REQUEST_STATUSES),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  rejectReason: z.string().nullable(),
  withdrawnAt: instantSchema.nullable(),
  /** Set on leave whose cancellation was approved. Its `status` stays `approved`. */
  cancelledAt: instantSchema.nullable(),
  hasPendingCancellation: z.boolean(),
  /** The fixed cost of an approved vacation, or the current cost of a pending one. Null once cancelled. */
  vacationCost: vacationCostSchema.nullable(),
  createdAt: instantSchema,
  // What the viewer may do now. All are false while the type's module is off.
  canDecide: z.boolean(),
  canWithdraw: z.boolean(),
  canJustify: z.boolean(),
  canCancel: z.boolean(),
  canComment: z.boolean(),
});
export type RequestRecord = z.infer<typeof requestSchema>;

const teammateLeaveSchema = approvedLeaveSchema.extend({
  memberName: z.string(),
  /** `approved` or `pending`. */
  status: z.enum(REQUEST_STATUSES),
});
export type TeammateLeave = z.infer<typeof teammateLeaveSchema>;

export const requestDetailSchema = requestSchema.extend({
  /** The leave that this justification or cancellation is about. */
  linkedRequest: requestSchema.nullable(),
  justifications: z.array(requestSchema),
  cancellations: z.array(requestSchema),
  /** For leave: the overlapping leave of the teammates who are in the viewer's scope. */
  teammateLeave: z.array(teammateLeaveSchema),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

/** Accepts `?type=a,b`, which is how `URLSearchParams` writes an array, and `?type=a&type=b`. */
function splitList(value: unknown): unknown {
  return typeof value === 'string' ? value.split(',').filter(Boolean) : value;
}

export const requestQuerySchema = pageQuerySchema.extend({
  /** `approvals` is the requests of the people whom the viewer supervises. Omitted: all in scope. */
  view: z.enum(['own', 'approvals']).optional(),
  status: z.preprocess(splitList, z.array(z.enum(REQUEST_STATUSES))).optional(),
  type: z.preprocess(splitList, z.array(z.enum(REQUEST_TYPES))).optional(),
  memberId: idSchema.optional(),
  teamId: idSchema.optional(),
});
export type RequestQuery = z.infer<typeof requestQuerySchema>;

export const rejectionSchema = z.object({ reason: reasonSchema });

export const bulkApprovalSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_BULK_APPROVAL_COUNT),
});

/** One item for each distinct id, in the order given. `error` is null if it was approved. */
export const bulkApprovalResultSchema = z.object({
  items: z.array(z.object({ id: z.string(), error: errorResponseSchema.nullable() })),
});
export type BulkApprovalResult = z.infer<typeof bulkApprovalResultSchema>;
