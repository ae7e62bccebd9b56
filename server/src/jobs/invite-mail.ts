import type { Job } from './job';

export const inviteMailJobs: Job[] = [];
