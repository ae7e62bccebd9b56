import { z } from 'zod';
import { deleteExpiredCredentials } from '../services/auth';
import {
  deleteUnattachedFiles,
  ERASE_FILES_JOB,
  eraseFileContents,
} from '../services/files/deletion';
import { defineQueuedJob, defineScheduledJob, type Job } from './job';

export const cleanupJobs: Job[] = [
  defineScheduledJob('cleanup', '20 * * * *', async (context) => {
    await deleteExpiredCredentials(context);
    await deleteUnattachedFiles(context);
  }),
  defineQueuedJob(ERASE_FILES_JOB, z.object({ paths: z.array(z.string()) }), (context, { paths }) =>
    eraseFileContents(context, paths),
  ),
];
