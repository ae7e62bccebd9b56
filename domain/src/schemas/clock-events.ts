import { z } from 'zod';
import { CLOCK_MARKS } from '../attendance/clock-marks';
import { CLOCK_SOURCES, CLOCK_TYPES } from '../enums';
import {
  dateSchema,
  failWith,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
} from './common';
import { filePathSchema } from './files';

export const clockEventSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  type: z.enum(CLOCK_TYPES),
  at: instantSchema,
  /** The zone to show `at` in. */
  timezone: z.string(),
  source: z.enum(CLOCK_SOURCES),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** True for a self clock that never had a position; false when retention erased it. */
  isLocationMissing: z.boolean(),
  photoPath: z.string().nullable(),
  reason: z.string().nullable(),
  sentAt: instantSchema.nullable(),
  createdBy: z.string(),
  createdAt: instantSchema,
  voidedBy: z.string().nullable(),
  voidedAt: instantSchema.nullable(),
  voidReason: z.string().nullable(),
  confirmedBy: z.string().nullable(),
  confirmedAt: instantSchema.nullable(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;

export const clockDetailSchema = clockEventSchema.extend({
  memberName: z.string(),
  createdByName: z.string(),
  voidedByName: z.string().nullable(),
  confirmedByName: z.string().nullable(),
  workDate: z.string(),
  marks: z.array(z.enum(CLOCK_MARKS)),
  /** Whether payroll warns of the clock until it is confirmed or voided. */
  needsConfirmation: z.boolean(),
  canVoid: z.boolean(),
  canConfirm: z.boolean(),
});
export type ClockDetail = z.infer<typeof clockDetailSchema>;

const newClockBaseSchema = z.object({
  /** Made by the client, so that a retry stores nothing twice. */
  id: idSchema,
  memberId: idSchema,
  type: z.enum(CLOCK_TYPES),
  at: instantInputSchema,
});

export const manualClockSchema = newClockBaseSchema.extend({ reason: reasonSchema });
export type ManualClock = z.infer<typeof manualClockSchema>;

const selfClockSchema = newClockBaseSchema
  .extend({
    source: z.literal('self'),
    /** The phone's time when it sends the request. */
    sentAt: instantInputSchema.nullish(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    accuracyM: z.number().min(0).nullish(),
    photoPath: filePathSchema.nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    ...failWith('clock_position_incomplete'),
  });
export type SelfClock = z.infer<typeof selfClockSchema>;

export const newClockEventSchema = z.discriminatedUnion('source', [
  selfClockSchema,
  manualClockSchema.extend({ source: z.literal('manual') }),
]);
export type NewClockEvent = z.infer<typeof newClockEventSchema>;

export const clockVoidSchema = z.object({ reason: reasonSchema });

export const clockQuerySchema = pageQuerySchema.extend({
  /** Defaults to the caller. */
  memberId: idSchema.optional(),
  /** Calendar dates in the company's zone, not work days. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type ClockQuery = z.infer<typeof clockQuerySchema>;
