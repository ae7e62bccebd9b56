import { randomUUID } from 'node:crypto';
import { createAlerts } from '../../src/services/alerts/create-alerts';

/** Alerts `recipient` to a new vacation request of `subject`, unless `values` says otherwise. */
export function createSampleAlert(server, recipient, subject, values = {}) {
  return createAlerts(server.context, [
    {
      memberId: recipient.id,
      subjectMemberId: subject.id,
      kind: 'request_new',
      params: { memberName: subject.displayName, requestType: 'vacation' },
      targetType: 'request',
      targetId: randomUUID(),
      ...values,
    },
  ]);
}

export async function listAlertTitles(member, query = '') {
  const { body } = await member.api.get(`/alerts${query}`);
  return body.items.map((alert) => alert.title);
}
