import { judgeDate, judgeDueDays } from '../services/inconsistencies/judging';
import { defineCompanyJob, type Job } from './job';

export const nightlyJobs: Job[] = [
  // Work days become due at any hour: zones differ, and night shifts end late.
  defineCompanyJob('nightly', '*/15 * * * *', (context, company, { manualRun }) =>
    manualRun ? judgeDate(context, company, manualRun.date) : judgeDueDays(context, company),
  ),
];
