import type { Job } from './job';

export const nightlyJobs: Job[] = [];
