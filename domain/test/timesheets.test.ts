import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../src/collections';
import { formatDifference } from '../src/format';
import { toOffsetTimestamp } from '../src/time/zones';
import { toDecimalHours } from '../src/timesheets/totals';

const OPTIONS = { seed: 6 };

test('a year of decimal hours sums to within a second of the exact total', () => {
  fc.assert(
    fc.property(fc.nat(86_400), (seconds) => {
      const totalHours = sumBy(Array(366).fill(seconds), toDecimalHours);
      expect(Math.abs(totalHours * 3600 - seconds * 366)).toBeLessThan(1);
    }),
    OPTIONS,
  );
});

test('an offset timestamp parses back to its second', () => {
  const times = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2040-01-01') });
  const timezones = fc.constantFrom('Europe/Lisbon', 'America/St_Johns', 'Asia/Kathmandu');
  fc.assert(
    fc.property(times, timezones, (time, timezone) => {
      expect(Date.parse(toOffsetTimestamp(time, timezone))).toBe(time - (time % 1000));
    }),
    OPTIONS,
  );
});

test.each(['2026-11-01T01:59:59-02:30', '2026-11-01T01:00:00-03:30'])(
  '%s keeps its offset beside a transition at half past the UTC hour',
  (timestamp) => {
    expect(toOffsetTimestamp(Date.parse(timestamp), 'America/St_Johns')).toBe(timestamp);
  },
);

test.each([
  [1500, '+25 min'],
  [-3600, '−1 h'],
  [29, '0 h'],
])('a difference of %i s is %s', (seconds, expected) => {
  expect(formatDifference(seconds)).toBe(expected);
});
