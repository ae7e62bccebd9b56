import { applyRetention } from '../services/privacy/retention';
import { defineCompanyJob, type Job } from './job';

// It also runs with the clock module off: members were told when their data is erased.
export const retentionJobs: Job[] = [defineCompanyJob('retention', '40 2 * * *', applyRetention)];
