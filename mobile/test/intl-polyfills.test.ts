import { formatMoney, formatTime } from '@shiftlark/domain/format';
import { getOffsetMinutes, listOccurrences } from '@shiftlark/domain/time/zones';
import timezones from '@vvo/tzdb/raw-time-zones.json';

let i18n;

// Reduces `Intl` to what Hermes implements, so that the polyfills install as they do on a phone.
beforeAll(() => {
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ]) {
    Reflect.deleteProperty(Intl, name);
  }
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatRange');
  ({ i18n } = jest.requireActual('../src/i18n/i18n'));
});

test.each(['DateTimeFormat', 'NumberFormat', 'PluralRules'])('Intl.%s is the polyfill', (name) => {
  expect(Intl[name].polyfilled).toBe(true);
});

test.each([
  ['2026-03-29T00:59:59Z', 'Europe/Lisbon', '00:59'],
  ['2026-03-29T01:00:00Z', 'Europe/Lisbon', '02:00'],
  ['2026-10-25T00:59:59Z', 'Europe/Lisbon', '01:59'],
  ['2026-10-25T01:00:00Z', 'Europe/Lisbon', '01:00'],
  ['2026-10-25T01:00:00Z', 'Atlantic/Azores', '00:00'],
  ['2040-07-01T12:00:00Z', 'Europe/Madrid', '14:00'],
  ['2026-03-08T06:59:59Z', 'America/New_York', '01:59'],
  ['2026-03-08T07:00:00Z', 'America/New_York', '03:00'],
  ['2026-01-15T12:00:00Z', 'America/St_Johns', '08:30'],
  ['2026-01-15T12:00:00Z', 'Asia/Calcutta', '17:30'],
  ['2026-10-03T15:30:00Z', 'Australia/Lord_Howe', '02:30'],
  ['2026-01-15T12:00:00Z', 'UTC', '12:00'],
])('%s in %s is %s', (instant, timezone, expectedTime) => {
  expect(formatTime(instant, timezone)).toBe(expectedTime);
});

test.each([
  ['2026-03-29', 0],
  ['2026-10-25', 2],
])('on %s Lisbon has 01:30 %i times', (date, expectedCount) => {
  expect(listOccurrences(date, '01:30', 'Europe/Lisbon')).toHaveLength(expectedCount);
});

test('every time zone that a company can choose has an offset', () => {
  const time = Date.parse('2026-07-01T12:00:00Z');
  const names = timezones.map(({ name }) => name);

  expect(names.filter((name) => Number.isNaN(getOffsetMinutes(time, name)))).toEqual([]);
});

test.each([
  ['en', 1, '1 day'],
  ['en', 1.5, '1.5 days'],
  ['pt-PT', 0, '0 dias'],
  ['pt-PT', 1, '1 dia'],
  ['pt-PT', 1.5, '1,5 dias'],
  ['es', 1, '1 día'],
  ['es', 22, '22 días'],
])('in %s a count of %d is "%s"', (lng, count, expectedText) => {
  expect(i18n.t('common.dayCount', { lng, count })).toBe(expectedText);
});

test.each([
  ['en', '100000.00', 'EUR', '€100,000.00'],
  ['en', '42.50', 'JPY', '¥42.50'],
  ['pt', '0.01', 'EUR', '0,01 €'],
  ['pt', '12345.67', 'EUR', '12 345,67 €'],
  ['es', '12345.67', 'EUR', '12.345,67 €'],
])('in %s %s %s is "%s"', (language, amount, currency, expectedText) => {
  expect(formatMoney(amount, currency, language).replace(/\s/g, ' ')).toBe(expectedText);
});
