import type { AlertKind } from '../enums';

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/**
 * How long an alert stays unread before it is mailed. It is also the minimum interval between
 * e-mails to one person, so that a stream of alerts stays grouped.
 */
export const MAIL_DELAY_MINUTES = 10;

export type PartialPreferences = Partial<
  Record<AlertKind, Partial<Record<NotificationChannel, boolean>>>
>;

/** Whether alerts of `kind` are delivered on `channel`. The default is on. */
export function isDeliveryEnabled(
  preferences: PartialPreferences,
  kind: AlertKind,
  channel: NotificationChannel,
): boolean {
  return preferences[kind]?.[channel] ?? true;
}
