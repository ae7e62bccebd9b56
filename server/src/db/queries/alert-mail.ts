import type { Language } from '@shiftlark/domain/enums';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import type { Instant } from '@shiftlark/domain/time/units';
import { and, asc, eq, gt, isNull, lte, ne, not, notExists, notInArray } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { accounts } from '../tables/accounts';
import { alerts } from '../tables/alerts';
import { companies } from '../tables/companies';
import { inconsistencies } from '../tables/inconsistencies';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { selectVisibleAlerts } from './alerts';

export interface MailRecipient {
  member: MemberRow;
  email: string;
  language: Language;
  companyName: string;
}

/**
 * Sets `mailQueuedAt` on the unread alerts created up to `cutoff`, except for recipients who have
 * unread alerts queued after `cutoff`. One statement, so concurrent callers never get the same row.
 */
export async function claimAlertsForMail(
  db: Database,
  cutoff: Instant,
  mailQueuedAt: Instant,
): Promise<Pick<AlertRecord, 'id' | 'memberId'>[]> {
  const recentRecipientIds = db
    .select({ memberId: alerts.memberId })
    .from(alerts)
    .where(and(not(alerts.read), gt(alerts.mailQueuedAt, cutoff)));

  return db
    .update(alerts)
    .set({ mailQueuedAt })
    .where(
      and(
        not(alerts.read),
        isNull(alerts.mailQueuedAt),
        lte(alerts.at, cutoff),
        notInArray(alerts.memberId, recentRecipientIds),
      ),
    )
    .returning({ id: alerts.id, memberId: alerts.memberId });
}

/** Undefined for a member who is inactive or has no account. */
export async function findMailRecipient(
  db: Database,
  memberId: string,
): Promise<MailRecipient | undefined> {
  const [recipient] = await db
    .select({
      member: members,
      email: accounts.email,
      language: accounts.language,
      companyName: companies.name,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.authUserId))
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(and(eq(members.id, memberId), members.active));
  return recipient;
}

/** Those of `alertIds` that are visible and unread, less the ones whose task is already done. */
export async function selectAlertsToMail(
  db: Database,
  recipient: MemberRow,
  alertIds: readonly string[],
): Promise<AlertRecord[]> {
  const closedRequest = db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        eq(alerts.kind, 'request_new'),
        eq(requests.id, alerts.targetId),
        ne(requests.status, 'pending'),
      ),
    );
  const archivedInconsistency = db
    .select({ id: inconsistencies.id })
    .from(inconsistencies)
    .where(
      and(
        eq(alerts.kind, 'inconsistency'),
        eq(inconsistencies.id, alerts.targetId),
        eq(inconsistencies.status, 'archived'),
      ),
    );

  return selectVisibleAlerts(db, recipient, {
    condition: and(
      equalsAny(alerts.id, alertIds),
      not(alerts.read),
      notExists(closedRequest),
      notExists(archivedInconsistency),
    ),
    orderBy: [asc(alerts.at), asc(alerts.id)],
    limit: alertIds.length,
  });
}
