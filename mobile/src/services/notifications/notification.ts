import { groupAlerts, type AlertGroup } from '@shiftlark/domain/alerts/titles';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { getCurrentLanguage, i18n } from '../../i18n/i18n';

/** More than this in one delivery are merged into a single notification. */
export const MAX_NOTIFICATION_COUNT = 3;

/** What a banner or a system notification shows. */
export interface AlertNotification {
  /** The first of its alerts. That alert's id identifies the notification. */
  alert: AlertRecord;
  /** It stands for several alerts, and opens the list. */
  isGroup: boolean;
  text: string;
  /** Offers Approve and Reject. */
  hasActions: boolean;
  /** Why the last decision made on it did not succeed. */
  errorMessage?: string;
}

export type Decision = { action: 'approve' } | { action: 'reject'; reason: string };
export type DecisionHandler = (
  notification: AlertNotification,
  decision: Decision,
) => Promise<void>;

function toNotification({ title, alerts }: AlertGroup): AlertNotification {
  const [alert] = alerts;
  const isGroup = alerts.length > 1;
  return { alert, isGroup, text: title, hasActions: !isGroup && alert.kind === 'request_new' };
}

export function buildNotifications(alerts: AlertRecord[]): AlertNotification[] {
  const groups = groupAlerts(alerts, getCurrentLanguage());
  const [firstAlert, ...otherAlerts] = alerts;
  if (!firstAlert || groups.length <= MAX_NOTIFICATION_COUNT) return groups.map(toNotification);
  const title = i18n.t('alerts.newCount', { count: alerts.length });
  return [toNotification({ title, alerts: [firstAlert, ...otherAlerts] })];
}
