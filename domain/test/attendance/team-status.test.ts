import { expect, test } from 'vitest';
import { MEMBER_STATES, SHIFT_STATUSES } from '../../src/attendance/member-status';
import { applyClocks, sortByState } from '../../src/attendance/team-status';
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

test('overdue members sort first, and members in one state keep their order', () => {
  const statuses = [
    { name: 'Ana', state: 'not_yet_clocked', shiftStatus: 'day_off' },
    { name: 'Bia', state: 'in', shiftStatus: null },
    { name: 'Caio', state: 'not_yet_clocked', shiftStatus: 'overdue' },
    { name: 'Duda', state: 'in', shiftStatus: null },
  ];

  expect(sortByState(statuses).map(({ name }) => name)).toEqual(['Caio', 'Bia', 'Duda', 'Ana']);
});

test('sorting drops no state', () => {
  const statuses = [
    ...MEMBER_STATES.map((state) => ({ state })),
    ...SHIFT_STATUSES.map((shiftStatus) => ({ shiftStatus })),
  ];

  expect(sortByState(statuses)).toHaveLength(statuses.length);
});
