import { alertMailJobs } from './alert-mail';
import { cleanupJobs } from './cleanup';
import { expiryJobs } from './expiry';
import { inviteMailJobs } from './invite-mail';
import type { Job } from './job';
import { nightlyJobs } from './nightly';
import { retentionJobs } from './retention';

export const ALL_JOBS: Job[] = [
  ...alertMailJobs,
  ...cleanupJobs,
  ...expiryJobs,
  ...inviteMailJobs,
  ...nightlyJobs,
  ...retentionJobs,
];
