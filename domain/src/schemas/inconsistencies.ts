import { z } from 'zod';
import { INCONSISTENCY_KINDS, INCONSISTENCY_STATUSES } from '../enums';
import { MAX_PAGE_SIZE } from '../limits';
import { dateSchema, idSchema, instantSchema, pageQuerySchema, reasonSchema } from './common';
import { shiftSchema } from './shift';
import { clockEventSchema } from './clock-events';
import { workDayRecordSchema } from './work-days';

/** The late facts that make the server archive an inconsistency. */
export const ARCHIVE_CAUSES = ['synced_clock', 'manual_clock', 'void', 'leave', 'roster'] as const;
export type ArchiveCause = (typeof ARCHIVE_CAUSES)[number];

export const inconsistencySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  date: z.string(),
  kind: z.enum(INCONSISTENCY_KINDS),
  status: z.enum(INCONSISTENCY_STATUSES),
  /** Null when the server archived it. */
  archivedBy: z.string().nullable(),
  archivedByName: z.string().nullable(),
  archivedAt: instantSchema.nullable(),
  archiveNote: z.string().nullable(),
  /** Set when the server archived it. Screens show its translation in place of `archiveNote`. */
  archiveCause: z.enum(ARCHIVE_CAUSES).nullable(),
  createdAt: instantSchema,
  /** Whether the viewer may archive it, or fix it with a manual clock. */
  canArchive: z.boolean(),
});
export type Inconsistency = z.infer<typeof inconsistencySchema>;

const findingSchema = z.object({
  shift: shiftSchema.nullable(),
  /** Null for a `no_show`. */
  clock: clockEventSchema.pick({ type: true, at: true, timezone: true }).nullable(),
  /** Set for a `late_in` or an `early_out`. */
  deviationSeconds: z.number().nullable(),
});
export type FindingRecord = z.infer<typeof findingSchema>;

export const listedInconsistencySchema = inconsistencySchema.extend({
  /** What shows it now: several on a split shift, and none once it is archived. */
  findings: z.array(findingSchema),
});
export type ListedInconsistency = z.infer<typeof listedInconsistencySchema>;

export const inconsistencyDetailSchema = inconsistencySchema.extend({
  /** Also set for an item that a person archived, until it is disproved. */
  findings: z.array(findingSchema),
  workDay: workDayRecordSchema,
});
export type InconsistencyDetail = z.infer<typeof inconsistencyDetailSchema>;

export const inconsistencyQuerySchema = pageQuerySchema.extend({
  status: z.enum(INCONSISTENCY_STATUSES).optional(),
  memberId: idSchema.optional(),
  kind: z.enum(INCONSISTENCY_KINDS).optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  /** `supervised` leaves out the viewer's own items, unless they may archive them. */
  view: z.enum(['all', 'supervised']).default('all'),
});
export type InconsistencyQuery = z.infer<typeof inconsistencyQuerySchema>;

export const archiveSchema = z.object({ note: reasonSchema });

export const bulkArchiveSchema = archiveSchema.extend({
  ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});
export type BulkArchive = z.infer<typeof bulkArchiveSchema>;
