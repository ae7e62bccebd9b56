import { randomUUID } from 'node:crypto';
import type { InconsistencyKind } from '@shiftlark/domain/enums';
import type { Company } from '@shiftlark/domain/schemas/company';
import { getCurrentInstant, type Context } from '../../core/context';
import { publishChange } from '../../core/events';
import { loadSupervisors } from '../../core/scope';
import { insertInconsistencies } from '../../db/queries/inconsistencies';
import type { MemberDay } from '../../db/queries/judging-progress';
import { createAlerts, type NewAlert } from '../alerts/create-alerts';

export interface NewInconsistency extends MemberDay {
  kind: InconsistencyKind;
}

/**
 * Opens those of `items` that are neither open already nor archived by a person, and alerts their
 * members' supervisors. Alerts that share `groupKey` make one notification.
 */
export async function raiseInconsistencies(
  context: Context,
  company: Company,
  items: readonly NewInconsistency[],
  groupKey: string,
): Promise<void> {
  if (items.length === 0) return;
  const candidates = items.map((item) => ({ ...item, id: randomUUID() }));
  const rows = candidates.map(({ member, ...row }) => ({ ...row, memberId: member.id }));
  const insertedIds = await insertInconsistencies(context.db, rows, getCurrentInstant(context));
  const raised = candidates.filter(({ id }) => insertedIds.has(id));
  if (raised.length === 0) return;

  const subjects = raised.map(({ member }) => member);
  const getSupervisorIds = await loadSupervisors(context, company.id, subjects);
  const alerts = raised.flatMap(({ id, member, date, kind }) =>
    getSupervisorIds(member).map((supervisorId): NewAlert => ({
      memberId: supervisorId,
      subjectMemberId: member.id,
      kind: 'inconsistency',
      params: { memberName: member.displayName, inconsistencyKind: kind, date },
      targetType: 'inconsistency',
      targetId: id,
      groupKey,
    })),
  );
  await createAlerts(context, alerts);
  publishChange(context, subjects, 'inconsistencies');
}
