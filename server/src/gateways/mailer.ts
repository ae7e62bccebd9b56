import { isLoopbackHost } from '@shiftlark/domain/urls';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../core/settings';

const SMTP_TIMEOUT_MS = 10_000;

const refusalSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** Plain text only, so that users' text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  close(): void;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const url = new URL(settings.SMTP_URL);
  // Set in the URL, whose parameters take precedence over the other options.
  if (!isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport({
    url: url.href,
    // Connecting and greeting take longer than sending, and an import sends thousands of mails.
    pool: true,
    // A failed job is retried anyway, and a person who asked for a code is waiting.
    maxRequeues: 1,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
    close: () => transport.close(),
  };
}

/** Whether `sendMail` failed because the server permanently refused the address, so a retry is useless. */
export function isRecipientRefused(error: unknown): boolean {
  return refusalSchema.safeParse(error).success;
}
