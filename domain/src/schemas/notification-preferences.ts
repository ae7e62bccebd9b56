import { z } from 'zod';
import { NOTIFICATION_CHANNELS } from '../alerts/preferences';
import { ALERT_KINDS } from '../enums';

const kindSchema = z.enum(ALERT_KINDS);
const channelSchema = z.enum(NOTIFICATION_CHANNELS);

/** Every kind with every channel. */
export const notificationPreferencesSchema = z.record(
  kindSchema,
  z.record(channelSchema, z.boolean()),
);
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

/** Only the values to change, as in `{ reply: { email: false } }`. */
export const preferenceChangesSchema = z.partialRecord(
  kindSchema,
  z.partialRecord(channelSchema, z.boolean()),
);
