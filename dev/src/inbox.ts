import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@shiftlark/server/gateways/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Inbox {
  url: string;
  port: number;
  /** The mails received for `address`, oldest first. */
  listMails(address: string): Mail[];
  /** The code in the newest sign-in mail for `address`. */
  getSignInCode(address: string): string;
  stop(): Promise<void>;
}

interface InboxOptions {
  port?: number;
  onMail?: (mail: Mail) => void;
}

export function findSignInCode(mail: Mail): string | undefined {
  return mail.subject.match(/^\d{6}/)?.[0];
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startInbox({ port = 0, onMail }: InboxOptions = {}): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address, subject, text };
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  // A sender that drops its connection must not end the process.
  smtpServer.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const boundPort = (listener.address() as AddressInfo).port;

  const listMails = (address: string): Mail[] => mails.filter((mail) => mail.to === address);

  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    listMails,
    getSignInCode(address) {
      const code = listMails(address)
        .flatMap((mail) => findSignInCode(mail) ?? [])
        .at(-1);
      if (!code) throw new Error(`No sign-in code was mailed to ${address}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
