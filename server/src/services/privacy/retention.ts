import { splitIntoChunks } from '@shiftlark/domain/collections';
import type { Company } from '@shiftlark/domain/schemas/company';
import { DAY_MS, toInstant } from '@shiftlark/domain/time/units';
import type { Context } from '../../core/context';
import { publishCompanyChange } from '../../core/events';
import { runInTransaction } from '../../core/transaction';
import { selectOrganization } from '../../db/queries/organization';
import { eraseClockEvidence } from '../../db/queries/retention';
import { deleteFiles } from '../files/deletion';

/** Bounds a transaction when retention is first turned on over years of clocks. */
const MEMBERS_PER_TRANSACTION = 50;

/** Erases the selfies and coordinates of clocks older than `retentionDays`. The clocks stay. */
export async function applyRetention(context: Context, company: Company): Promise<void> {
  if (company.retentionDays === null) return;
  const before = toInstant(context.clock.getTime() - company.retentionDays * DAY_MS);
  const { members } = await selectOrganization(context.db, company.id);

  let erasedCount = 0;
  for (const chunk of splitIntoChunks(members, MEMBERS_PER_TRANSACTION)) {
    const memberIds = chunk.map(({ id }) => id);
    erasedCount += await runInTransaction(context, async (context) => {
      const clocks = await eraseClockEvidence(context.db, memberIds, before);
      const photoPaths = clocks.flatMap(({ photoPath }) => photoPath ?? []);
      await deleteFiles(context, photoPaths);
      return clocks.length;
    });
  }
  if (erasedCount > 0) publishCompanyChange(context, company.id, 'clocks');
}
