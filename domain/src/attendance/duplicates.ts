import type { ClockSource } from '../enums';
import { MINUTE_MS } from '../time/units';
import type { ClockTimes } from './timeline';

export const DUPLICATE_WINDOW_MS = MINUTE_MS;

export type ComparedClock = Omit<ClockTimes, 'timezone'> & { source: ClockSource };

/** Two self clocks are duplicates whatever their types, because a second tap is the other type. */
export function isDuplicateClock(
  candidate: ComparedClock,
  clocks: readonly ComparedClock[],
): boolean {
  const time = Date.parse(candidate.at);
  return clocks.some(
    (clock) =>
      !clock.voidedAt &&
      Math.abs(Date.parse(clock.at) - time) <= DUPLICATE_WINDOW_MS &&
      (clock.type === candidate.type || (clock.source === 'self' && candidate.source === 'self')),
  );
}
