import { expect, test } from 'vitest';
import {
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatShortDuration,
} from '../src/format';
import { matchesSearch } from '../src/search';

test.each([
  [0, '0 h'],
  [1500, '25 min'],
  [3599, '1 h'],
  [29040, '8 h 04 min'],
  [-5400, '−1 h 30 min'],
])('%i seconds formats as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [1500, '25 min'],
  [28800, '8 h'],
  [547440, '152 h 04'],
])('%i seconds formats in short as "%s"', (seconds, expected) => {
  expect(formatShortDuration(seconds)).toBe(expected);
});

test.each([
  ['2026-06-08', '2026-06-08', '8 Jun 2026'],
  ['2026-06-08', '2026-06-14', '8–14 Jun 2026'],
  ['2026-06-29', '2026-07-05', '29 Jun – 5 Jul 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the range %s to %s formats as "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to }, 'en')).toBe(expected);
});

test('an instant is dated in the given time zone', () => {
  expect(formatDateTime('2026-10-06T23:30:00.000Z', 'Europe/Lisbon', 'pt')).toBe(
    '7 out 2026, 00:30',
  );
});

test('money keeps its cents in a currency without minor units', () => {
  expect(formatMoney('42.50', 'JPY', 'en')).toBe('¥42.50');
});

test('search ignores case and diacritics', () => {
  expect(matchesSearch('Inês Brandão', 'INES  brandao')).toBe(true);
});
