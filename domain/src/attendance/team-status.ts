import { groupBy } from '../collections';
import type { RealtimePayloads } from '../realtime';
import type { TeamStatusItem } from '../schemas/team-status';
import { getLatestClock, type MemberStatus } from './member-status';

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

/** Both groups keep their order, so that other rows stay still while clocks arrive. */
export function sortOverdueFirst<Status extends MemberStatus>(
  statuses: readonly Status[],
): Status[] {
  return [...statuses.filter(isOverdue), ...statuses.filter((status) => !isOverdue(status))];
}
