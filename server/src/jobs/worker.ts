import {
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Context } from '../core/context';
import { createWorkerLogger } from '../core/logger';
import { ALL_JOBS } from '.';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 3;

function createTask(context: Context, job: Job): Task {
  return async (payload, helpers) => {
    try {
      await job.runFromQueue(context, payload);
      context.log.info({ job: job.name, jobId: helpers.job.id }, 'job finished');
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'job failed');
      // The worker logs and stores the message, and a Drizzle error's holds query parameters.
      throw new Error(`Job ${job.name} failed`);
    }
  };
}

function buildRunnerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.log),
    noHandleSignals: true,
    taskList: Object.fromEntries(ALL_JOBS.map((job) => [job.name, createTask(context, job)])),
  };
}

/** Runs queued and scheduled jobs until stopped. Among several servers, each job runs on one. */
export async function startWorker(context: Context): Promise<Runner> {
  const cronItems = ALL_JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }] : [],
  );
  return run({
    ...buildRunnerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the queued jobs that are due, then returns. */
export async function runQueuedJobs(context: Context): Promise<void> {
  await runOnce(buildRunnerOptions(context));
}
