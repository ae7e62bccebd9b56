import { startInbox } from '@shiftlark/dev/inbox';
import { afterAll, expect, test, vi } from 'vitest';
import { parseSettings } from '../../src/core/settings';
import { createSmtpMailer } from '../../src/gateways/mailer';
import { MINIMAL_ENVIRONMENT } from '../support/environment';

// Makes the inbox, which offers no TLS, count as a remote server.
vi.mock('@shiftlark/domain/urls', () => ({ isLoopbackHost: () => false }));

const inbox = await startInbox();
afterAll(() => inbox.stop());

test.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'a remote server without TLS gets no mail, with the query "%s"',
  async (query) => {
    const mailer = createSmtpMailer(
      parseSettings({ ...MINIMAL_ENVIRONMENT, SMTP_URL: inbox.url + query }),
    );
    const mail = { to: 'eva@example.test', subject: 'Code', text: '123456' };

    await expect(mailer.sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' });

    expect(inbox.listMails(mail.to)).toEqual([]);
  },
);
