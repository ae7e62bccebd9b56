import { splitIntoChunks } from '@shiftlark/domain/collections';
import { DAY_MS, toInstant } from '@shiftlark/domain/time/units';
import type { Context } from '../../core/context';
import { runInTransaction } from '../../core/transaction';
import { deleteFileRows, deleteUnattachedFileRows } from '../../db/queries/files';
import { enqueueJobs } from '../../db/queries/job-queue';

export const ERASE_FILES_JOB = 'erase_files';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;
const PATHS_PER_JOB = 500;

async function enqueueErasure(context: Context, allPaths: readonly string[]): Promise<void> {
  const jobs = splitIntoChunks(allPaths, PATHS_PER_JOB).map((paths) => ({ payload: { paths } }));
  await enqueueJobs(context.db, ERASE_FILES_JOB, jobs);
}

/** The content is erased by a job, so a transaction that rolls back loses no file. */
export async function deleteFiles(context: Context, paths: readonly string[]): Promise<void> {
  await deleteFileRows(context.db, paths);
  await enqueueErasure(context, paths);
}

export async function deleteUnattachedFiles(context: Context): Promise<void> {
  await runInTransaction(context, async (context) => {
    const uploadedBefore = toInstant(context.clock.getTime() - UNATTACHED_LIFETIME_MS);
    await enqueueErasure(context, await deleteUnattachedFileRows(context.db, uploadedBefore));
  });
}

export async function eraseFileContents(context: Context, paths: readonly string[]): Promise<void> {
  for (const path of paths) await context.fileStore.deleteFile(path);
}
