import type { Mail } from '@shiftlark/server/gateways/mailer';
import { getDemoEmail, PEOPLE } from './demo/people';
import { findSignInCode } from './inbox';
import { API_URL, APP_ORIGIN } from './settings';

const EMAIL_COLUMN_WIDTH = 24;

export function printMail(mail: Mail): void {
  const code = findSignInCode(mail);
  if (code) console.log(`\nSign-in code for ${mail.to}: ${code}\n`);
  else console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text.replace(/^/gm, '  ')}`);
}

export function printInstructions(): void {
  const logins = (['employee', 'manager', 'admin'] as const).map(
    (person) => `  ${getDemoEmail(person).padEnd(EMAIL_COLUMN_WIDTH)}${PEOPLE[person].displayName}`,
  );
  console.log(`
Shiftlark is running. Press Ctrl-C to stop it.

  App  ${APP_ORIGIN}/app/
  API  ${API_URL}

Sign in with one of these addresses. The code appears here.

${logins.join('\n')}
`);
}
