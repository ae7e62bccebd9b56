import { isDeliveryEnabled, MAIL_DELAY_MINUTES } from '@shiftlark/domain/alerts/preferences';
import { groupBy } from '@shiftlark/domain/collections';
import { MINUTE_MS, toInstant } from '@shiftlark/domain/time/units';
import { getCurrentInstant, type Context } from '../../core/context';
import { getAppUrl } from '../../core/settings';
import { runInTransaction } from '../../core/transaction';
import {
  claimAlertsForMail,
  findMailRecipient,
  selectAlertsToMail,
} from '../../db/queries/alert-mail';
import { enqueueJobs } from '../../db/queries/job-queue';
import { selectPreferences } from '../../db/queries/notification-preferences';
import { isRecipientRefused } from '../../gateways/mailer';
import { composeAlertMail } from './compose-mail';

export const SEND_ALERT_MAIL_JOB = 'send_alert_mail';

/** One job for each recipient, so that a failed delivery is retried alone. */
export async function enqueueAlertMails(context: Context): Promise<void> {
  await runInTransaction(context, async (context) => {
    const cutoff = toInstant(context.clock.getTime() - MAIL_DELAY_MINUTES * MINUTE_MS);
    const dueAlerts = await claimAlertsForMail(context.db, cutoff, getCurrentInstant(context));
    const jobs = [...groupBy(dueAlerts, (alert) => alert.memberId)].map(([memberId, alerts]) => ({
      payload: { memberId, alertIds: alerts.map((alert) => alert.id) },
    }));
    await enqueueJobs(context.db, SEND_ALERT_MAIL_JOB, jobs);
  });
}

/** Reads the recipient, alerts and preferences on each attempt, since a retry can be hours later. */
export async function sendAlertMail(
  context: Context,
  memberId: string,
  alertIds: readonly string[],
): Promise<void> {
  const recipient = await findMailRecipient(context.db, memberId);
  if (!recipient) return;
  const preferences = await selectPreferences(context.db, memberId);
  const unreadAlerts = await selectAlertsToMail(context.db, recipient.member, alertIds);
  const alerts = unreadAlerts.filter(({ kind }) => isDeliveryEnabled(preferences, kind, 'email'));
  if (alerts.length === 0) return;

  try {
    await context.mailer.sendMail(composeAlertMail(recipient, alerts, getAppUrl(context.settings)));
  } catch (error) {
    if (!isRecipientRefused(error)) throw error;
    context.log.warn({ memberId }, 'SMTP server refused the recipient of an alert mail');
  }
}
