import { expandRange } from '@shiftlark/domain/attendance/work-days';
import { translateShared } from '@shiftlark/domain/messages/catalog';
import type { Company } from '@shiftlark/domain/schemas/company';
import type { ArchiveCause } from '@shiftlark/domain/schemas/inconsistencies';
import { addDays } from '@shiftlark/domain/time/dates';
import { getEnclosingRange } from '@shiftlark/domain/time/ranges';
import { getCurrentDate, getCurrentInstant, type Context } from '../../core/context';
import { publishChange } from '../../core/events';
import {
  markInconsistenciesArchived,
  selectOpenInconsistencies,
} from '../../db/queries/inconsistencies';
import { insertPendingDays, type MemberRange } from '../../db/queries/judging-progress';
import type { NewInconsistency } from './raise';
import { loadVerdicts, splitIntoBatches } from './verdicts';

type OpenItem = NewInconsistency & { id: string };

/** Today and later dates need no mark: the nightly job has yet to reach them. */
async function markPastDaysPending(
  context: Context,
  company: Company,
  affected: readonly MemberRange[],
): Promise<void> {
  const yesterday = addDays(getCurrentDate(context, company), -1);
  const pastRanges = affected
    .filter(({ range }) => range.from <= yesterday)
    .map(({ member, range: { from, to } }) => ({
      member,
      range: { from, to: to < yesterday ? to : yesterday },
    }));
  await insertPendingDays(context.db, pastRanges);
}

async function loadOpenItems(
  context: Context,
  affected: readonly MemberRange[],
): Promise<OpenItem[]> {
  const membersById = new Map(affected.map(({ member }) => [member.id, member]));
  const bounds = getEnclosingRange(affected.flatMap(({ range }) => [range.from, range.to]));
  const rows = await selectOpenInconsistencies(context.db, [...membersById.keys()], bounds);
  return rows.flatMap((row) => {
    const member = membersById.get(row.memberId);
    return member ? { ...row, member } : [];
  });
}

/**
 * Call it after changing clocks, shifts or leave dated within `changes`, in the same transaction and
 * after `lockMembers`. It archives the inconsistencies that the change disproves. What the change
 * newly shows waits for the nightly job's next run, so an `in` synced before its `out` alerts nobody.
 */
export async function reconcileAttendance(
  context: Context,
  company: Company,
  changes: readonly MemberRange[],
  cause: ArchiveCause,
): Promise<void> {
  if (changes.length === 0) return;
  const affected = changes.map(({ member, range }) => ({ member, range: expandRange(range) }));
  await markPastDaysPending(context, company, affected);

  for (const batch of splitIntoBatches(await loadOpenItems(context, affected))) {
    const verdicts = await loadVerdicts(context, company, batch);
    const disproved = verdicts.filter(({ day, kinds }) => !kinds.includes(day.kind));
    if (disproved.length === 0) continue;
    const ids = disproved.map(({ day }) => day.id);
    await markInconsistenciesArchived(context.db, ids, {
      archivedBy: null,
      archivedAt: getCurrentInstant(context),
      archiveNote: translateShared('en', `terms.archiveCauses.${cause}`),
      archiveCause: cause,
    });
    publishChange(
      context,
      disproved.map(({ day }) => day.member),
      'inconsistencies',
    );
  }
}
