import { toLocalTime } from '@shiftlark/domain/time/zones';
import { getCurrentDate } from '../core/context';
import { createDueAlerts } from '../services/records/expiry-alerts';
import { defineCompanyJob, type Job } from './job';

/** Scheduled runs before this local time do nothing, so that nobody is alerted at midnight. */
const EARLIEST_RUN_TIME = '08:00';

export const expiryJobs: Job[] = [
  defineCompanyJob('expiry', '5 * * * *', async (context, company, { manualRun }) => {
    const localTime = toLocalTime(context.clock.getTime(), company.timezone);
    if (!manualRun && localTime < EARLIEST_RUN_TIME) return;
    await createDueAlerts(context, company, manualRun?.date ?? getCurrentDate(context, company));
  }),
];
