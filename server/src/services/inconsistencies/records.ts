import { judgeDay, type Finding } from '@shiftlark/domain/attendance/findings';
import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  FindingRecord,
  Inconsistency,
  InconsistencyDetail,
  InconsistencyQuery,
  ListedInconsistency,
} from '@shiftlark/domain/schemas/inconsistencies';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { getScopedMember, getScopedMembers, hasSelfAuthority } from '../../core/scope';
import {
  selectInconsistencyPage,
  selectScopedInconsistencies,
  type NamedInconsistency,
} from '../../db/queries/inconsistencies';
import { getOnlyRow } from '../../db/sql';
import { loadAttendanceAuthority } from '../attendance/authority';
import { loadMemberAttendance } from '../attendance/work-days';
import { loadVerdicts, splitIntoBatches } from './verdicts';

function toFindingRecords(dayFindings: readonly Finding[], item: Inconsistency): FindingRecord[] {
  return dayFindings
    .filter((finding) => finding.kind === item.kind && !item.archiveCause)
    .map(({ shift = null, clock = null, deviationSeconds = null }) => ({
      shift,
      clock,
      deviationSeconds,
    }));
}

async function addFindings(
  context: Context,
  actor: Actor,
  items: readonly Inconsistency[],
): Promise<ListedInconsistency[]> {
  const openItems = items.filter((item) => item.status === 'open');
  const members = await getScopedMembers(
    context,
    actor,
    openItems.map((item) => item.memberId),
  );
  const days = members.flatMap((member) =>
    openItems.filter((item) => item.memberId === member.id).map((item) => ({ ...item, member })),
  );
  const findingsById = new Map<string, FindingRecord[]>();
  for (const batch of splitIntoBatches(days)) {
    for (const { day, findings } of await loadVerdicts(context, actor.company, batch)) {
      findingsById.set(day.id, toFindingRecords(findings, day));
    }
  }
  return items.map((item) => ({ ...item, findings: findingsById.get(item.id) ?? [] }));
}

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
): Promise<Page<ListedInconsistency>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const includesOwn = query.view === 'all' || (await hasSelfAuthority(context, actor));
  const page = await selectInconsistencyPage(context.db, actor.member, { ...query, includesOwn });
  const items = await addPermissions(context, actor, page.items);
  return { ...page, items: await addFindings(context, actor, items) };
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
  return {
    ...item,
    findings: toFindingRecords(judgeDay({ timeline, leave, member }, item.date), item),
    workDay: getWorkDayRecord(item.date),
  };
}
