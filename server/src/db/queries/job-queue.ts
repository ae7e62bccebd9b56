import { sql } from 'drizzle-orm';
import type { Database } from '../connection';

export interface QueuedJob {
  payload: object;
  /** Replaces a waiting job with the same key instead of adding a second one. */
  key?: string;
  /** Jobs with a higher number run later. Defaults to 0. */
  priority?: number;
}

/** Inside a transaction, the jobs exist only if it commits. A failed job is retried with backoff. */
export async function enqueueJobs(
  db: Database,
  jobName: string,
  jobs: readonly QueuedJob[],
): Promise<void> {
  if (jobs.length === 0) return;
  const specs = jobs.map(({ payload, key, priority }) => ({
    identifier: jobName,
    payload,
    job_key: key,
    priority,
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
