import { describe, expect, test } from 'vitest';
import { listClockMarks, listPayrollWarnings } from '../../src/attendance/clock-marks';
import { previewManualClock, suggestClocks } from '../../src/attendance/manual-clocks';
import { buildTimeline, isPair } from '../../src/attendance/timeline';
import { buildClock, buildShift, parseInstant, parseTime } from './builders';

const MORNING_IN = buildClock('in', '06 09:00');
const DAY = buildShift('06', '09:00', '18:00');
const LATER = parseTime('09 12:00');

test('an out and an in at the same instant end one pair and start the next', () => {
  const clocks = [
    MORNING_IN,
    buildClock('in', '06 14:00'),
    buildClock('out', '06 14:00'),
    buildClock('out', '06 18:00'),
  ];

  expect(buildTimeline(clocks, []).periods.map(isPair)).toEqual([true, true]);
});

describe('marks', () => {
  function buildReceivedOut(at, sentAt, createdAt) {
    const clock = buildClock('out', at, {
      source: 'self',
      sentAt: parseInstant(sentAt),
      createdAt: parseInstant(createdAt),
      confirmedAt: null,
    });
    return { clock, period: buildTimeline([MORNING_IN, clock], [DAY]).periods.at(-1) };
  }

  test.each([
    ['06 18:00', '06 18:00', '06 18:02', []],
    ['06 18:00', '06 18:02', '06 18:02:01', ['synced_later']],
    ['06 18:00', '06 18:00', '06 18:30', ['synced_later', 'clock_skew']],
    ['06 18:00', '06 18:00', '06 17:30', ['clock_skew', 'future_dated']],
    ['07 00:00', '07 00:00', '07 00:00', []],
    ['07 00:01', '07 00:01', '07 00:01', ['past_deadline']],
    ['08 18:00', '08 18:00', '08 18:00', []],
  ])('an out at %s, sent at %s and received at %s has %j', (at, sentAt, createdAt, marks) => {
    const { clock, period } = buildReceivedOut(at, sentAt, createdAt);

    expect(listClockMarks(clock, period)).toEqual(marks);
  });

  test.each([
    [{}, ['clock_skew']],
    [{ confirmedAt: parseInstant('07 09:00') }, []],
    [{ voidedAt: parseInstant('07 09:00') }, []],
    [{ source: 'manual' }, []],
  ])('a late, skewed clock with %j warns payroll of %j', (values, warnings) => {
    const { clock, period } = buildReceivedOut('06 18:00', '06 18:00', '06 18:30');

    expect(listPayrollWarnings({ ...clock, ...values }, period)).toEqual(warnings);
  });
});

test.each([
  ['out', '06 18:00', 9, undefined],
  ['out', '07 01:00', 16, undefined],
  ['out', '07 02:00', 17, 'long_pair'],
  ['out', '07 09:01', 0, 'unpaired'],
  ['out', '06 08:00', 0, 'unpaired'],
  ['in', '06 08:00', 0, 'unpaired'],
  ['in', '09 11:00', 0, undefined],
])(
  'beside an in at 09:00, a manual %s at %s pairs %i h with the warning %s',
  (type, at, hours, warning) => {
    const preview = previewManualClock(
      buildTimeline([MORNING_IN], [DAY]),
      buildClock(type, at),
      LATER,
    );

    expect(preview).toMatchObject({ pairSeconds: hours * 3600, warning });
  },
);

test.each([
  ["the shift's end", [MORNING_IN], [DAY], 'out', '06 18:00'],
  ['8 h after an unrostered in', [MORNING_IN], [], 'out', '06 17:00'],
  ["the shift's start", [buildClock('out', '06 18:00')], [DAY], 'in', '06 09:00'],
  ['the start of a missed shift', [], [DAY], 'in', '06 09:00'],
  [
    'no time that would pair with another in',
    [MORNING_IN, buildClock('in', '06 14:00')],
    [DAY],
    'out',
    null,
  ],
])('the suggested clock takes %s', (_description, clocks, shifts, type, at) => {
  const [suggestion] = suggestClocks(buildTimeline(clocks, shifts), DAY.date, LATER);

  expect(suggestion).toEqual({ type, at: at && parseInstant(at), isEstimate: shifts.length === 0 });
});

test('no clock is suggested for a shift that has not started', () => {
  expect(suggestClocks(buildTimeline([], [DAY]), DAY.date, parseTime('06 08:00'))).toEqual([]);
});

test.each(['in', 'out'])('a manual %s inside a pair warns that it splits the pair', (type) => {
  const timeline = buildTimeline([MORNING_IN, buildClock('out', '06 18:00')], [DAY]);

  expect(previewManualClock(timeline, buildClock(type, '06 13:00'), LATER).warning).toBe(
    'splits_pair',
  );
});

test.each([
  ['06 17:59', false],
  ['06 18:01', true],
])('at %s, a manual in for the day shift has isOutMissing %s', (now, expected) => {
  expect(
    previewManualClock(buildTimeline([], [DAY]), MORNING_IN, parseTime(now)).isOutMissing,
  ).toBe(expected);
});
