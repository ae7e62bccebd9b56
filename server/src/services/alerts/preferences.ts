import {
  isDeliveryEnabled,
  NOTIFICATION_CHANNELS,
  type PartialPreferences,
} from '@shiftlark/domain/alerts/preferences';
import { ALERT_KINDS } from '@shiftlark/domain/enums';
import type { NotificationPreferences } from '@shiftlark/domain/schemas/notification-preferences';
import type { Actor, Context } from '../../core/context';
import { publishToMember } from '../../core/events';
import { selectPreferences, upsertPreferences } from '../../db/queries/notification-preferences';

export async function getPreferences(
  context: Context,
  actor: Actor,
): Promise<NotificationPreferences> {
  const stored = await selectPreferences(context.db, actor.member.id);
  const entries = ALERT_KINDS.map((kind) => [
    kind,
    {
      push: isDeliveryEnabled(stored, kind, 'push'),
      email: isDeliveryEnabled(stored, kind, 'email'),
    },
  ]);
  return Object.fromEntries(entries) as NotificationPreferences;
}

export async function changePreferences(
  context: Context,
  actor: Actor,
  changes: PartialPreferences,
): Promise<NotificationPreferences> {
  const memberId = actor.member.id;
  const rows = ALERT_KINDS.flatMap((kind) =>
    NOTIFICATION_CHANNELS.flatMap((channel) => {
      const enabled = changes[kind]?.[channel];
      return enabled === undefined ? [] : [{ memberId, kind, channel, enabled }];
    }),
  );
  await upsertPreferences(context.db, rows);
  publishToMember(context, memberId, 'changed', 'notificationPreferences');
  return getPreferences(context, actor);
}
