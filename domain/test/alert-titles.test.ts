import { describe, expect, test } from 'vitest';
import { formatAlertTitle, groupAlerts } from '../src/alerts/titles';

const memberName = 'Eva';
const expiry = { memberName, itemName: 'Visa', expiresOn: '2026-11-05' };
const CONTENTS = {
  newRequest: { kind: 'request_new', params: { memberName, requestType: 'expense' } },
  decision: {
    kind: 'request_decided',
    params: { deciderName: 'Marta', requestType: 'vacation', status: 'rejected' },
  },
  requestReply: { kind: 'reply', targetType: 'request', params: { authorName: 'Ada' } },
  itemReply: { kind: 'reply', targetType: 'inconsistency', params: { authorName: 'Ada' } },
  inconsistency: {
    kind: 'inconsistency',
    params: { memberName, inconsistencyKind: 'missing_out', date: '2026-10-05' },
  },
  document: {
    kind: 'doc_expiry',
    targetType: 'document',
    params: { ...expiry, threshold: 'lead' },
  },
  policy: { kind: 'doc_expiry', targetType: 'policy', params: { ...expiry, threshold: 'expiry' } },
  vacation: { kind: 'key_date', params: { memberName, startDate: '2026-12-21' } },
};

const buildAlert = (contentName, values) => ({
  memberId: 'reader',
  subjectMemberId: 'report',
  groupKey: null,
  ...CONTENTS[contentName],
  ...values,
});
const buildOwnAlert = (contentName) => buildAlert(contentName, { subjectMemberId: 'reader' });

describe('formatAlertTitle', () => {
  test.each([
    ['newRequest', 'New expense claim from Eva'],
    ['requestReply', 'Ada commented on a request'],
    ['itemReply', 'Ada commented on an inconsistency'],
    ['inconsistency', 'Missing clock-out: Eva, 5 Oct'],
    ['document', 'Eva’s document “Visa” expires on 5 Nov 2026'],
    ['policy', 'Eva’s Visa policy has reached its expiry date (5 Nov 2026)'],
    ['vacation', 'Eva’s vacation starts on 21 Dec 2026'],
  ])('%s about another member', (contentName, expected) => {
    expect(formatAlertTitle(buildAlert(contentName), 'en')).toBe(expected);
  });

  test.each([
    ['newRequest', 'Your expense claim is waiting for a decision'],
    ['decision', 'Marta rejected your vacation request'],
    ['requestReply', 'Ada replied to your request'],
    ['itemReply', 'Ada commented on your attendance'],
    ['inconsistency', 'Missing clock-out: check your clocks for 5 Oct'],
    ['document', 'Your document “Visa” expires on 5 Nov 2026'],
    ['policy', 'Your Visa policy has reached its expiry date (5 Nov 2026)'],
    ['vacation', 'Your vacation starts on 21 Dec 2026'],
  ])('%s about the reader', (contentName, expected) => {
    expect(formatAlertTitle(buildOwnAlert(contentName), 'en')).toBe(expected);
  });

  test.each([
    ['pt', 'As suas férias começam a 21 dez 2026'],
    ['es', 'Tus vacaciones empiezan el 21 dic 2026'],
  ])('translates the text and the date into %s', (language, expected) => {
    expect(formatAlertTitle(buildOwnAlert('vacation'), language)).toBe(expected);
  });

  test.each(['pt', 'es'])('leaves no placeholder or key in %s', (language) => {
    const alerts = Object.keys(CONTENTS).flatMap((name) => [buildAlert(name), buildOwnAlert(name)]);
    const titles = alerts.map((alert) => formatAlertTitle(alert, language));
    expect(titles.join()).not.toMatch(/{{|terms\./);
  });

  test('does not interpolate a name', () => {
    const params = { memberName: '<b>$t(errors.required) $&</b>', requestType: 'other' };
    expect(formatAlertTitle(buildAlert('newRequest', { params }), 'en')).toBe(
      'New request from <b>$t(errors.required) $&</b>',
    );
  });
});

describe('groupAlerts', () => {
  const listTitles = (alerts) => groupAlerts(alerts, 'en').map((group) => group.title);

  test('merges alerts that share a groupKey', () => {
    const alerts = [...'abcde'].map((id) => buildAlert('inconsistency', { id, groupKey: 'night' }));
    expect(groupAlerts(alerts, 'en')).toEqual([{ title: '5 inconsistencies to review', alerts }]);
  });

  test('keeps the title of the only alert in a group', () => {
    const alert = buildAlert('inconsistency', { id: 'a', groupKey: 'night' });
    expect(listTitles([alert])).toEqual(['Missing clock-out: Eva, 5 Oct']);
  });

  test('does not merge alerts without a groupKey', () => {
    expect(listTitles([...'ab'].map((id) => buildAlert('newRequest', { id })))).toHaveLength(2);
  });

  test('does not merge different kinds', () => {
    const alerts = ['document', 'vacation'].map((id) => buildAlert(id, { id, groupKey: 'day' }));
    expect(listTitles(alerts)).toHaveLength(2);
  });
});
