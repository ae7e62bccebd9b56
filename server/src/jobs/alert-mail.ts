import type { Job } from './job';

export const alertMailJobs: Job[] = [];
