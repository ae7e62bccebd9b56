import type { Job } from './job';

export const retentionJobs: Job[] = [];
