import { z } from 'zod';
import {
  ALLOCATION_STATUSES,
  FULL_ALLOCATION_PERCENT,
  isValidPeriod,
} from '../records/allocations';
import { dateSchema, failWith, nameSchema } from './common';
import { memberRecordSchema, newRecordFields } from './records';

export const allocationSchema = memberRecordSchema.extend({
  projectName: z.string(),
  percent: z.number(),
  from: z.string(),
  to: z.string().nullable(),
  status: z.enum(ALLOCATION_STATUSES),
  /** The member's highest daily total within this allocation's dates, and its first date. */
  peak: z.object({ percent: z.number(), date: z.string(), isOverallocated: z.boolean() }),
});
export type Allocation = z.infer<typeof allocationSchema>;

const editableFields = {
  projectName: nameSchema,
  percent: z
    .number()
    .min(1)
    .max(FULL_ALLOCATION_PERCENT)
    .refine(Number.isInteger, failWith('percent_not_integer')),
  from: dateSchema,
  to: dateSchema.nullable(),
};

export const newAllocationSchema = z
  .object({ ...newRecordFields, ...editableFields, to: editableFields.to.default(null) })
  .refine(isValidPeriod, { ...failWith('end_before_start'), path: ['to'] });
export type NewAllocation = z.infer<typeof newAllocationSchema>;

/** A null `to` removes the end date. The server checks the order of the resulting dates. */
export const allocationChangesSchema = z.object(editableFields).partial();
export type AllocationChanges = z.infer<typeof allocationChangesSchema>;
