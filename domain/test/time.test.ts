import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, getMonthRange, getWeekRange, listDates } from '../src/time/dates';
import { MINUTE_MS, toInstant } from '../src/time/units';
import {
  getOffsetMinutes,
  isValidTimezone,
  listOccurrences,
  resolveLocalTime,
  toLocalDate,
  toLocalTime,
} from '../src/time/zones';

const timezoneArbitrary = fc.constantFrom(
  'Europe/Lisbon',
  'America/Santiago',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const timeArbitrary = fc
  .integer({ min: Date.parse('2024-01-01') / MINUTE_MS, max: Date.parse('2029-01-01') / MINUTE_MS })
  .map((minuteCount) => minuteCount * MINUTE_MS);

describe('calendar dates', () => {
  test('addDays crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  test('a Sunday ends its week', () => {
    expect(getWeekRange('2026-10-11')).toEqual({ from: '2026-10-05', to: '2026-10-11' });
  });

  test('a month offset from the 31st lands in a shorter month', () => {
    expect(getMonthRange('2027-01-31', 1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  });

  test('listDates includes both bounds', () => {
    expect(listDates({ from: '2026-12-31', to: '2027-01-01' })).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });
});

describe('time zones', () => {
  test('a time in the repeated hour occurs twice', () => {
    expect(listOccurrences('2026-10-25', '01:30', 'Europe/Lisbon').map(toInstant)).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
  });

  test('a time in the skipped hour never occurs', () => {
    expect(listOccurrences('2026-03-29', '01:30', 'Europe/Lisbon')).toEqual([]);
  });

  test('a skipped time resolves forward', () => {
    const time = resolveLocalTime('2026-03-29', '01:30', 'Europe/Lisbon');
    expect(toLocalTime(time, 'Europe/Lisbon')).toBe('02:30');
  });

  test('the cached offset equals the uncached one', () => {
    const property = fc.property(timeArbitrary, timezoneArbitrary, (time, timezone) => {
      expect(getOffsetMinutes(time, timezone)).toBe(tzOffset(timezone, new Date(time)));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('an instant is an occurrence of its own local date and time', () => {
    const property = fc.property(timeArbitrary, timezoneArbitrary, (time, timezone) => {
      expect(
        listOccurrences(toLocalDate(time, timezone), toLocalTime(time, timezone), timezone),
      ).toContain(time);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test.each(['Mars/Olympus', '+01:00', ''])('"%s" is not a time zone', (timezone) => {
    expect(isValidTimezone(timezone)).toBe(false);
  });
});
