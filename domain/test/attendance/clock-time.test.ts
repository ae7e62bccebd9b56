import { expect, test } from 'vitest';
import { createClockTimeSchema } from '../../src/schemas/clock-time';
import { validateInput } from '../../src/schemas/issues';
import { ZONE } from './builders';

const schema = createClockTimeSchema(ZONE, () => Date.parse('2026-11-02T12:00:00Z'));

test.each([
  ['an ordinary time', '2026-10-06', '18:00', null, '2026-10-06T17:00:00.000Z'],
  ['the current minute', '2026-11-02', '12:00', null, '2026-11-02T12:00:00.000Z'],
  [
    'a time with seconds',
    '2026-10-06',
    '18:00',
    '2026-10-06T17:00:42.000Z',
    '2026-10-06T17:00:42.000Z',
  ],
  ['an edited time', '2026-10-06', '18:05', '2026-10-06T17:00:42.000Z', '2026-10-06T17:05:00.000Z'],
  [
    'a second occurrence',
    '2026-10-25',
    '01:30',
    '2026-10-25T01:30:00.000Z',
    '2026-10-25T01:30:00.000Z',
  ],
])('%s resolves to its instant', (_description, date, time, instant, expected) => {
  expect(schema.parse({ date, time, instant })).toBe(expected);
});

test.each([
  [null, '18:00', 'invalid_date'],
  ['0002-10-06', '18:00', 'invalid_date'],
  ['2026-10-06', null, 'invalid_time'],
  ['2026-03-29', '01:30', 'clock_time_skipped'],
  ['2026-10-25', '01:30', 'clock_time_repeated'],
  ['2026-11-02', '12:01', 'clock_in_future'],
])('%s %s is refused with %s', (date, time, code) => {
  expect(validateInput(schema, { date, time, instant: null }).fieldErrors.root.code).toBe(code);
});
