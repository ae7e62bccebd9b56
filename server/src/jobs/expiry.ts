import type { Job } from './job';

export const expiryJobs: Job[] = [];
