import { setTimeout as sleep } from 'node:timers/promises';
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
const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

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

async function startRunner(context: Context): Promise<Runner> {
  const cronItems = ALL_JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }] : [],
  );
  return run({
    ...buildRunnerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    // Unbatched, a connection lost while a job's result is saved is an unhandled rejection, which
    // ends the process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs queued and scheduled jobs until stopped. Among several servers, each job runs on one. */
export async function startWorker(context: Context): Promise<Worker> {
  let runner: Runner | undefined = await startRunner(context);
  let isStopping = false;

  async function restartRunnerUntilStopped(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await startRunner(context);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        context.log.error({ err: error }, 'job runner failed');
      }
      runner = undefined;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const supervision = restartRunnerUntilStopped();

  return {
    async stop() {
      isStopping = true;
      // `stop` rejects if the runner is already stopping by itself.
      await Promise.allSettled([runner?.stop(), supervision]);
    },
  };
}

/** Runs the queued jobs that are due, then returns. */
export async function runQueuedJobs(context: Context): Promise<void> {
  await runOnce(buildRunnerOptions(context));
}
