import { expandRange } from '@shiftlark/domain/attendance/work-days';
import { translateShared } from '@shiftlark/domain/messages/catalog';
import type { Company } from '@shiftlark/domain/schemas/company';
import type { ArchiveCause } from '@shiftlark/domain/schemas/inconsistencies';
import { addDays } from '@shiftlark/domain/time/dates';
import { getCurrentDate, getCurrentInstant, type Context } from '../../core/context';
import { publishChange } from '../../core/events';
import { markInconsistenciesArchived } from '../../db/queries/inconsistencies';
import { invalidateWorkDays, type MemberRange } from '../../db/queries/judging-progress';
import { loadVerdicts, splitIntoBatches } from './verdicts';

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
  // Today and later dates need not be pending: the nightly job has yet to reach them.
  const yesterday = addDays(getCurrentDate(context, company), -1);
  const openRows = await invalidateWorkDays(context.db, affected, yesterday);
  const membersById = new Map(changes.map(({ member }) => [member.id, member]));
  const openItems = openRows.flatMap((row) => {
    const member = membersById.get(row.memberId);
    return member ? { ...row, member } : [];
  });

  for (const batch of splitIntoBatches(openItems)) {
    const verdicts = await loadVerdicts(context, company, batch);
    const disproved = verdicts.filter(({ day, findings }) =>
      findings.every(({ kind }) => kind !== day.kind),
    );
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
