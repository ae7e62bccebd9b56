import { z } from 'zod';
import { INVITE_MAIL_JOB, sendInviteMail } from '../services/invites/delivery';
import { defineQueuedJob, type Job } from './job';

export const inviteMailJobs: Job[] = [
  defineQueuedJob(INVITE_MAIL_JOB, z.object({ memberId: z.string() }), (context, { memberId }) =>
    sendInviteMail(context, memberId),
  ),
];
