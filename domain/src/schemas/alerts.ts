import { z } from 'zod';
import { ALERT_TARGET_TYPES, INCONSISTENCY_KINDS, REQUEST_TYPES } from '../enums';
import { instantSchema, pageQuerySchema } from './common';

const memberName = z.string();
const requestType = z.enum(REQUEST_TYPES);

/** Titles are built from `params` and are also mailed, so `params` holds no reason or amount. */
const alertContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('request_new'), params: z.object({ memberName, requestType }) }),
  z.object({
    kind: z.literal('request_decided'),
    params: z.object({
      deciderName: z.string(),
      requestType,
      status: z.enum(['approved', 'rejected']),
    }),
  }),
  z.object({ kind: z.literal('reply'), params: z.object({ authorName: z.string() }) }),
  z.object({
    kind: z.literal('inconsistency'),
    params: z.object({
      memberName,
      inconsistencyKind: z.enum(INCONSISTENCY_KINDS),
      date: z.string(),
    }),
  }),
  z.object({
    kind: z.literal('doc_expiry'),
    params: z.object({
      memberName,
      itemName: z.string(),
      expiresOn: z.string(),
      threshold: z.enum(['lead', 'expiry']),
    }),
  }),
  z.object({
    kind: z.literal('key_date'),
    params: z.object({ memberName, startDate: z.string() }),
  }),
]);
export type AlertContent = z.infer<typeof alertContentSchema>;

const alertRecordSchema = z
  .object({
    id: z.string(),
    /** The recipient. */
    memberId: z.string(),
    /** The member whose record the alert is about. It decides the alert's scope. */
    subjectMemberId: z.string(),
    targetType: z.enum(ALERT_TARGET_TYPES),
    targetId: z.string(),
    /** Alerts that share a key are delivered as one notification. */
    groupKey: z.string().nullable(),
    read: z.boolean(),
    at: instantSchema,
  })
  .and(alertContentSchema);
export type AlertRecord = z.infer<typeof alertRecordSchema>;

/** `title` is in the request's language. A socket event has none: use `formatAlertTitle`. */
export const alertSchema = alertRecordSchema.and(z.object({ title: z.string() }));
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  /** When true, read alerts are omitted. */
  unread: z.stringbool().optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;
