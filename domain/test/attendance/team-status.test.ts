import { expect, test } from 'vitest';
import { applyClocks, sortOverdueFirst } from '../../src/attendance/team-status';
import { buildClock } from './builders';

const ITEMS = [
  { memberId: 'eva', lastClock: buildClock('in', '06 09:00') },
  { memberId: 'caio', lastClock: null },
];

test('a batch gives a member its latest clock, in any order', () => {
  const clocks = [
    buildClock('out', '06 18:00', { memberId: 'caio' }),
    buildClock('in', '06 09:00', { memberId: 'caio' }),
  ];

  expect(applyClocks(ITEMS, clocks)[1].lastClock).toEqual(buildClock('out', '06 18:00'));
});

test.each([
  ['an older clock', buildClock('out', '05 18:00', { memberId: 'eva' })],
  ["another member's clock", buildClock('in', '06 10:00', { memberId: 'caio' })],
])('%s leaves an item identical', (_description, clock) => {
  expect(applyClocks(ITEMS, [clock])[0]).toBe(ITEMS[0]);
});

test('overdue members move to the front and the rest keep their order', () => {
  const statuses = ['due', null, 'overdue', 'day_off'].map((shiftStatus) => ({ shiftStatus }));

  expect(sortOverdueFirst(statuses).map((status) => status.shiftStatus)).toEqual([
    'overdue',
    'due',
    null,
    'day_off',
  ]);
});
