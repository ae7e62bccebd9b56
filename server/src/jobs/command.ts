import { parseArgs } from 'node:util';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import type { Context } from '../core/context';
import { ALL_JOBS } from '.';

/** Runs the job that `args` names, as in `nightly --date 2026-10-06`. */
export async function runJobCommand(context: Context, args: string[]): Promise<void> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { date: { type: 'string' } },
  });
  const job = ALL_JOBS.find(({ name }) => name === positionals[0]);
  if (!job?.runManually || positionals.length > 1) {
    const names = ALL_JOBS.filter((candidate) => candidate.runManually).map(({ name }) => name);
    throw new Error(`Usage: <${names.join('|')}> [--date YYYY-MM-DD]`);
  }
  if (!dateSchema.optional().safeParse(values.date).success) {
    throw new Error(`--date must be a valid YYYY-MM-DD date, got "${values.date}"`);
  }
  await job.runManually(context, { manualRun: { date: values.date } });
}
