import { groupAlerts } from '@shiftlark/domain/alerts/titles';
import { sumBy } from '@shiftlark/domain/collections';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import type { MailRecipient } from '../../db/queries/alert-mail';
import type { Mail } from '../../gateways/mailer';
import { translate } from '../../i18n/translate';

const MAX_TITLE_COUNT = 20;

/** A title holds names that users typed, whose line breaks must not start a line of the e-mail. */
function formatListItem(title: string): string {
  return `- ${title.replace(/\s+/g, ' ')}`;
}

export function composeAlertMail(
  { companyName, email, language }: MailRecipient,
  alerts: readonly AlertRecord[],
  appUrl: string,
): Mail {
  const groups = groupAlerts(alerts, language);
  const titles = groups.slice(0, MAX_TITLE_COUNT).map((group) => group.title);
  const omittedCount = sumBy(groups.slice(MAX_TITLE_COUNT), (group) => group.alerts.length);
  if (omittedCount > 0) {
    titles.push(translate(language, 'alerts.mailRemainder', { count: omittedCount }));
  }

  return {
    to: email,
    subject: translate(language, 'alerts.mailSubject', { count: alerts.length }),
    text: [
      translate(language, 'alerts.mailIntroduction', { companyName }),
      titles.map(formatListItem).join('\n'),
      translate(language, 'alerts.mailFooter', { url: appUrl }),
    ].join('\n\n'),
  };
}
