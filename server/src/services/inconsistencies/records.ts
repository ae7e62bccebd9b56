import { judgeDay } from '@shiftlark/domain/attendance/findings';
import { suggestClock } from '@shiftlark/domain/attendance/manual-clocks';
import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  Inconsistency,
  InconsistencyDetail,
  InconsistencyQuery,
} from '@shiftlark/domain/schemas/inconsistencies';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { getScopedMember, hasSelfAuthority } from '../../core/scope';
import {
  selectInconsistencyPage,
  selectScopedInconsistencies,
  type NamedInconsistency,
} from '../../db/queries/inconsistencies';
import { getOnlyRow } from '../../db/sql';
import { loadAttendanceAuthority } from '../attendance/authority';
import { loadMemberAttendance } from '../attendance/work-days';

async function addPermissions(
  context: Context,
  actor: Actor,
  items: readonly NamedInconsistency[],
): Promise<Inconsistency[]> {
  const memberIds = items.map((item) => item.memberId);
  const canSupervise = await loadAttendanceAuthority(context, actor, memberIds);
  return items.map((item) => ({
    ...item,
    canArchive: item.status === 'open' && canSupervise(item.memberId),
  }));
}

/** Throws a 404 unless every one of `ids` is in the actor's scope. */
export async function getInconsistencies(
  context: Context,
  actor: Actor,
  ids: readonly string[],
): Promise<Inconsistency[]> {
  const uniqueIds = removeDuplicates(ids);
  const items = await selectScopedInconsistencies(context.db, actor.member, uniqueIds);
  if (items.length < uniqueIds.length) throw createNotFoundError();
  return addPermissions(context, actor, items);
}

export async function listInconsistencies(
  context: Context,
  actor: Actor,
  query: InconsistencyQuery,
): Promise<Page<Inconsistency>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const includesOwn = query.view === 'all' || (await hasSelfAuthority(context, actor));
  const page = await selectInconsistencyPage(context.db, actor.member, { ...query, includesOwn });
  return { ...page, items: await addPermissions(context, actor, page.items) };
}

export async function getInconsistencyDetail(
  context: Context,
  actor: Actor,
  id: string,
): Promise<InconsistencyDetail> {
  const item = getOnlyRow(await getInconsistencies(context, actor, [id]));
  const member = await getScopedMember(context, actor, item.memberId);
  const range = { from: item.date, to: item.date };
  const { timeline, leave, getWorkDayRecord } = await loadMemberAttendance(
    context,
    actor,
    member,
    range,
  );
  const findings = judgeDay({ timeline, leave, member }, item.date).filter(
    (finding) => finding.kind === item.kind && !item.archiveCause,
  );
  const [firstFinding] = findings;

  return {
    ...item,
    workDay: getWorkDayRecord(item.date),
    findings: findings.map(({ shift = null, clock = null, deviationSeconds = null }) => ({
      shift,
      clock,
      deviationSeconds,
    })),
    suggestedClock:
      (firstFinding && suggestClock(timeline, firstFinding, context.clock.getTime())) ?? null,
  };
}
