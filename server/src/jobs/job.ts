import type { Company } from '@shiftlark/domain/schemas/company';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { z } from 'zod';
import type { Context } from '../core/context';
import { enqueueCompanyJobs, getCompany, listAllCompanies } from '../services/company-jobs';

export interface JobOptions {
  /** Set when an operator runs the job, and absent on a scheduled run. */
  manualRun?: { date?: LocalDate };
}

/** A job may run more than once, so it must be idempotent. */
export interface Job {
  name: string;
  /** A cron pattern in UTC. */
  schedule?: string;
  runFromQueue(context: Context, payload: unknown): Promise<void>;
  /** Present on the jobs that `npm run job` offers. */
  runManually?(context: Context, options: JobOptions): Promise<void>;
}

const companyPayloadSchema = z.object({ companyId: z.string().optional() });

/** A job that a service enqueues with `enqueueJobs`. */
export function defineQueuedJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  runJob: (context: Context, payload: Payload) => Promise<void>,
): Job {
  return {
    name,
    runFromQueue: (context, payload) => runJob(context, payloadSchema.parse(payload)),
  };
}

export function defineScheduledJob(
  name: string,
  schedule: string,
  runJob: (context: Context) => Promise<void>,
): Job {
  return { name, schedule, runFromQueue: runJob, runManually: runJob };
}

/** A scheduled job that runs, fails and is retried separately for each company. */
export function defineCompanyJob(
  name: string,
  schedule: string,
  runJob: (context: Context, company: Company, options: JobOptions) => Promise<void>,
): Job {
  return {
    name,
    schedule,
    async runFromQueue(context, payload) {
      const { companyId } = companyPayloadSchema.parse(payload);
      if (companyId) await runJob(context, await getCompany(context, companyId), {});
      else await enqueueCompanyJobs(context, name);
    },
    async runManually(context, options) {
      const failedCompanyIds: string[] = [];
      for (const company of await listAllCompanies(context)) {
        try {
          await runJob(context, company, options);
        } catch (error) {
          context.log.error({ err: error, job: name, companyId: company.id }, 'job failed');
          failedCompanyIds.push(company.id);
        }
      }
      if (failedCompanyIds.length > 0)
        throw new Error(`Job ${name} failed for companies ${failedCompanyIds.join(', ')}`);
    },
  };
}
