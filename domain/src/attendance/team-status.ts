import { groupBy } from '../collections';
import type { RealtimePayloads } from '../realtime';
import type { TeamStatusItem } from '../schemas/team-status';
import {
  getLatestClock,
  type MemberState,
  type MemberStatus,
  type ShiftStatus,
} from './member-status';

/** A state, with `not_yet_clocked` divided by the status of the awaited shift. */
export type DetailedState = MemberState | ShiftStatus;

const DASHBOARD_ORDER: DetailedState[] = [
  'overdue',
  'in',
  'due',
  'out',
  'absent',
  'not_yet_clocked',
  'day_off',
];

/** An item that `clocks` do not change keeps its identity, so that its row is not rendered again. */
export function applyClocks(
  items: readonly TeamStatusItem[],
  clocks: readonly RealtimePayloads['clocks'][],
): TeamStatusItem[] {
  const clocksByMember = groupBy(clocks, (clock) => clock.memberId);
  return items.map((item) => {
    let { lastClock } = item;
    for (const { type, at, timezone } of clocksByMember.get(item.memberId) ?? []) {
      lastClock = getLatestClock(lastClock, { type, at, timezone });
    }
    return lastClock === item.lastClock ? item : { ...item, lastClock };
  });
}

export function isOverdue(status: MemberStatus): boolean {
  return status.shiftStatus === 'overdue';
}

export function getDetailedState(status: MemberStatus): DetailedState {
  return status.shiftStatus ?? status.state;
}

/** Overdue members come first and those with a day off last. Members in one state keep their order. */
export function sortByState<Status extends MemberStatus>(statuses: readonly Status[]): Status[] {
  const statusesByState = groupBy(statuses, getDetailedState);
  return DASHBOARD_ORDER.flatMap((state) => statusesByState.get(state) ?? []);
}
