import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import type { ClockEntry } from './clock-entry';
import type { StoredQueue } from './queue-storage';

/** The clocks of `days` plus this device's newer ones, each once. A parked clock does not count. */
export function mergeClocks(
  days: readonly WorkDayRecord[] = [],
  { clocks = [], syncedClocks = [] }: Partial<StoredQueue> = {},
): ClockEntry[] {
  // Of two copies of a clock, the later one in this list is the more complete.
  const copies: ClockEntry[] = [
    ...clocks.filter(({ syncState }) => syncState === 'pending'),
    ...syncedClocks,
    ...days.flatMap((day) => day.events),
  ];
  return [...new Map(copies.map((clock) => [clock.id, clock])).values()];
}
