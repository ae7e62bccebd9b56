import { z } from 'zod';
import { enqueueAlertMails, SEND_ALERT_MAIL_JOB, sendAlertMail } from '../services/alerts/mail';
import { defineQueuedJob, defineScheduledJob, type Job } from './job';

const payloadSchema = z.object({ memberId: z.string(), alertIds: z.array(z.string()) });

export const alertMailJobs: Job[] = [
  defineScheduledJob('alert_mail', '* * * * *', enqueueAlertMails),
  defineQueuedJob(SEND_ALERT_MAIL_JOB, payloadSchema, (context, { memberId, alertIds }) =>
    sendAlertMail(context, memberId, alertIds),
  ),
];
