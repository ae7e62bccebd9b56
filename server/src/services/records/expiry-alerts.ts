import { isModuleEnabled } from '@shiftlark/domain/access';
import type { AlertTargetType } from '@shiftlark/domain/enums';
import type { AlertContent } from '@shiftlark/domain/schemas/alerts';
import type { Company } from '@shiftlark/domain/schemas/company';
import { addDays } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { Context } from '../../core/context';
import { loadSupervisors } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import {
  selectExpiringRecords,
  selectStartingVacations,
  type DatedRecord,
  type ExpiringRecordType,
} from '../../db/queries/expiry';
import { lockCompanyJob } from '../../db/queries/locks';
import { createAlerts } from '../alerts/create-alerts';

const MODULE_BY_RECORD_TYPE = { document: 'documents', policy: 'insurance' } as const;

/** An alert that is due, before its recipients are known. */
type DueAlert = AlertContent & {
  subject: DatedRecord['member'];
  targetType: AlertTargetType;
  targetId: string;
  idempotencyKey: string;
};

async function listExpiryAlerts(
  context: Context,
  company: Company,
  type: ExpiringRecordType,
  today: LocalDate,
): Promise<DueAlert[]> {
  if (!isModuleEnabled(company, MODULE_BY_RECORD_TYPE[type])) return [];
  const lastDate = addDays(today, company.alertLeadDays);
  const records = await selectExpiringRecords(context.db, company.id, type, lastDate);

  return records.map(({ id, date, member, name }) => {
    const threshold = date > today ? 'lead' : 'expiry';
    return {
      kind: 'doc_expiry',
      params: { memberName: member.displayName, itemName: name, expiresOn: date, threshold },
      subject: member,
      targetType: type,
      targetId: id,
      // The key includes the date, so a renewal alerts at both thresholds again.
      idempotencyKey: `${threshold}:${id}:${date}`,
    };
  });
}

async function listVacationAlerts(
  context: Context,
  company: Company,
  today: LocalDate,
): Promise<DueAlert[]> {
  if (!isModuleEnabled(company, 'requests')) return [];
  const range = { from: addDays(today, 1), to: addDays(today, company.alertLeadDays) };
  const vacations = await selectStartingVacations(context.db, company.id, range);

  return vacations.map(({ id, date, member }) => ({
    kind: 'key_date',
    params: { memberName: member.displayName, startDate: date },
    subject: member,
    targetType: 'request',
    targetId: id,
    idempotencyKey: `key_date:${id}`,
  }));
}

/** Creates the expiry and key-date alerts that are due as of `today` and do not exist yet. */
export async function createDueAlerts(
  context: Context,
  company: Company,
  today: LocalDate,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    // Concurrent runs that insert the same keys in different orders would deadlock.
    await lockCompanyJob(context.db, 'expiry', company.id);
    const dueAlerts = [
      ...(await listExpiryAlerts(context, company, 'document', today)),
      ...(await listExpiryAlerts(context, company, 'policy', today)),
      ...(await listVacationAlerts(context, company, today)),
    ];
    const subjects = dueAlerts.map((alert) => alert.subject);
    const getSupervisorIds = await loadSupervisors(context, company.id, subjects);

    const alerts = dueAlerts.flatMap(({ subject, ...alert }) =>
      [subject.id, ...getSupervisorIds(subject)].map((memberId) => ({
        ...alert,
        memberId,
        subjectMemberId: subject.id,
        // A member's own alert is never merged into their team's notification.
        groupKey: memberId === subject.id ? undefined : `${alert.kind}:${today}`,
      })),
    );
    await createAlerts(context, alerts);
  });
}
