import { formatAuditLines, formatAuditSubject } from '../src/screens/audit/audit-format';

const CONTEXT = { language: 'en', timezone: 'Europe/Lisbon' };

const formatChange = (field, from, to) =>
  formatAuditLines({ changes: [{ field, from, to }] }, CONTEXT);

test.each([
  ['active', false, 'No'],
  ['alertLeadDays', 0, '0 days'],
  ['days', -1, '-1 day'],
  ['breakMinutes', 90, '1 h 30 min'],
  ['percent', 60, '60%'],
  ['year', 2026, '2026'],
  ['expiresOn', '2026-11-05', '5 Nov 2026'],
  ['voidedAt', '2026-10-05T23:30:00.000Z', '6 Oct 2026, 00:30'],
  ['role', 'manager', 'Manager'],
  ['status', 'archived', 'Archived'],
  ['status', 'rejected', 'Rejected'],
  ['type', 'out', 'Out'],
  ['workingWeekdays', [1, 7], 'Mon, Sun'],
  ['modules', ['clock', 'projects'], 'Clock, Projects'],
  ['shifts', ['2026-10-12 09:00–17:00'], '12 Oct 2026, 09:00–17:00'],
])('formats %s %p as %p', (field, value, expected) => {
  expect(formatChange(field, null, value)).toMatchObject([{ to: expected }]);
});

test('lists only the modules that were switched', () => {
  expect(formatChange('modules', ['clock', 'projects'], ['clock', 'schedule'])).toEqual([
    { label: 'Projects', from: 'On', to: 'Off' },
    { label: 'Schedule', from: 'Off', to: 'On' },
  ]);
});

test.each([
  ['member', 'Eva', 'Eva'],
  ['request', 'correction', 'Eva · Clock correction'],
  ['shift', '2026-10-12', 'Eva · 12 Oct 2026'],
  ['vacation_balance', null, 'Eva'],
])('formats the subject of a %s entry', (entityType, entityLabel, expected) => {
  expect(formatAuditSubject({ entityType, entityLabel, memberName: 'Eva' }, CONTEXT)).toBe(
    expected,
  );
});
