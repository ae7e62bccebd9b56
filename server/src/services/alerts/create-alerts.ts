import { randomUUID } from 'node:crypto';
import type { AlertContent, AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { getCurrentInstant, type Context } from '../../core/context';
import { publishToMember } from '../../core/events';
import { insertAlerts } from '../../db/queries/alerts';

export type NewAlert = AlertContent &
  Pick<AlertRecord, 'memberId' | 'subjectMemberId' | 'targetType' | 'targetId'> & {
    groupKey?: string;
    /** A recipient gets at most one alert with this key, however often it is created. */
    idempotencyKey?: string;
  };

/** Call it in the transaction of the alerts' cause. They reach open apps after the commit. */
export async function createAlerts(
  context: Context,
  newAlerts: readonly NewAlert[],
): Promise<void> {
  if (newAlerts.length === 0) return;
  const at = getCurrentInstant(context);
  const rows = newAlerts.map((alert) => ({
    ...alert,
    id: randomUUID(),
    groupKey: alert.groupKey ?? null,
    read: false,
    at,
  }));
  const insertedIds = await insertAlerts(context.db, rows);

  for (const { idempotencyKey, ...alert } of rows) {
    if (insertedIds.has(alert.id)) publishToMember(context, alert.memberId, 'alerts', alert);
  }
}
