import { formatAlertTitle } from '@shiftlark/domain/alerts/titles';
import type { Language } from '@shiftlark/domain/enums';
import type { Alert, AlertQuery, AlertRecord } from '@shiftlark/domain/schemas/alerts';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { publishToMember } from '../../core/events';
import { findAlert, selectAlertPage, updateAlertsAsRead } from '../../db/queries/alerts';

function addTitle(alert: AlertRecord, language: Language): Alert {
  return { ...alert, title: formatAlertTitle(alert, language) };
}

export async function listAlerts(
  context: Context,
  actor: Actor,
  query: AlertQuery,
  language: Language,
): Promise<Page<Alert>> {
  const page = await selectAlertPage(context.db, actor.member, query);
  return { ...page, items: page.items.map((alert) => addTitle(alert, language)) };
}

export async function markAlertRead(
  context: Context,
  { member }: Actor,
  alertId: string,
  language: Language,
): Promise<Alert> {
  const alert = await findAlert(context.db, member, alertId);
  if (!alert) throw createNotFoundError();
  await updateAlertsAsRead(context.db, member.id, alertId);
  publishToMember(context, member.id, 'changed', 'alerts');
  return addTitle({ ...alert, read: true }, language);
}

export async function markAllAlertsRead(context: Context, { member }: Actor): Promise<void> {
  await updateAlertsAsRead(context.db, member.id);
  publishToMember(context, member.id, 'changed', 'alerts');
}
