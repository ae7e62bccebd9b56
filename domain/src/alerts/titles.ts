import { groupBy } from '../collections';
import type { Language } from '../enums';
import { formatDate } from '../format';
import { translateShared } from '../messages/catalog';
import type { AlertRecord } from '../schemas/alerts';

/** The alerts that one notification, or one line of an e-mail, stands for. */
export interface AlertGroup {
  title: string;
  alerts: [AlertRecord, ...AlertRecord[]];
}

/** Addresses the recipient in the second person when the alert is about their own record. */
export function formatAlertTitle(alert: AlertRecord, language: Language): string {
  const subject = alert.subjectMemberId === alert.memberId ? 'own' : 'team';

  switch (alert.kind) {
    case 'request_new':
      return translateShared(language, `terms.alertTitles.newRequest.${subject}`, {
        name: alert.params.memberName,
        request: translateShared(language, `terms.alertRequestNames.${alert.params.requestType}`),
      });
    case 'request_decided':
      return translateShared(language, `terms.alertTitles.decision.${alert.params.status}`, {
        name: alert.params.deciderName,
        request: translateShared(language, `terms.alertRequestNames.${alert.params.requestType}`),
      });
    case 'reply': {
      const topic = alert.targetType === 'request' ? 'requestReply' : 'inconsistencyReply';
      return translateShared(language, `terms.alertTitles.${topic}.${subject}`, {
        name: alert.params.authorName,
      });
    }
    case 'inconsistency': {
      const { date, inconsistencyKind, memberName } = alert.params;
      return translateShared(language, `terms.alertTitles.inconsistency.${subject}`, {
        name: memberName,
        kind: translateShared(language, `terms.inconsistencyKinds.${inconsistencyKind}`),
        date: formatDate(date, language, 'dayMonth'),
      });
    }
    case 'doc_expiry': {
      const { expiresOn, itemName, memberName, threshold } = alert.params;
      const topic = alert.targetType === 'policy' ? 'policy' : 'document';
      return translateShared(language, `terms.alertTitles.${topic}.${threshold}.${subject}`, {
        name: memberName,
        item: itemName,
        date: formatDate(expiresOn, language),
      });
    }
    case 'key_date':
      return translateShared(language, `terms.alertTitles.vacation.${subject}`, {
        name: alert.params.memberName,
        date: formatDate(alert.params.startDate, language),
      });
  }
}

/** Merges one recipient's alerts that share a kind and a `groupKey`, in order of first appearance. */
export function groupAlerts(alerts: readonly AlertRecord[], language: Language): AlertGroup[] {
  const groups = groupBy(alerts, ({ groupKey, id, kind }) => `${kind}:${groupKey ?? id}`);
  return [...groups.values()].flatMap(([first, ...rest]): AlertGroup[] => {
    if (!first) return [];
    const count = rest.length + 1;
    const title =
      count === 1
        ? formatAlertTitle(first, language)
        : translateShared(language, `terms.alertGroupTitles.${first.kind}`, { count });
    return [{ title, alerts: [first, ...rest] }];
  });
}
