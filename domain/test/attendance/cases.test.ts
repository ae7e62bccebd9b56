import { describe, expect, test } from 'vitest';
import { getClockState } from '../../src/attendance/clock-state';
import { getDueTime } from '../../src/attendance/due-time';
import { judgeDay } from '../../src/attendance/findings';
import { buildTimeline } from '../../src/attendance/timeline';
import { listWorkDays } from '../../src/attendance/work-days';
import cases from './cases.json';

describe.each(cases)('$name', ({ zone, shifts, events, approvedLeave = [], expect: expected }) => {
  const timeline = buildTimeline(
    events.map(({ type, at }) => ({ type, at: new Date(at).toISOString(), timezone: zone })),
    shifts.map((shift) => ({ ...shift, timezone: zone })),
  );
  const days = listWorkDays(timeline, { from: '2026-01-01', to: '2026-12-31' });

  test('worked minutes', () => {
    const entries = days
      .filter((day) => day.workedSeconds > 0)
      .map((day) => [day.date, day.workedSeconds / 60]);
    expect(Object.fromEntries(entries)).toEqual(expected.workedMinutes);
  });

  test('inconsistencies', () => {
    const member = { joinedAt: '2025-01-01T00:00:00.000Z', leftAt: null };
    const labels = days.flatMap(({ date }) =>
      judgeDay({ timeline, leave: approvedLeave, member }, date).map(
        ({ kind }) => `${date} ${kind}`,
      ),
    );
    expect(labels).toEqual(expected.inconsistencies);
  });

  test.each(expected.nextType ?? [])('the next type at $now is $type', ({ now, type }) => {
    expect(getClockState(timeline, Date.parse(now), zone).nextType).toBe(type);
  });

  test.each(Object.entries(expected.dueAt ?? {}))('%s is due at %s', (date, dueAt) => {
    expect(getDueTime(timeline, date, zone)).toBe(Date.parse(dueAt));
  });
});
