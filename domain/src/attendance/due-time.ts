import { addDays } from '../time/dates';
import type { EpochMs, LocalDate } from '../time/units';
import { resolveLocalTime, toLocalDate } from '../time/zones';
import { OVERTIME_MS, type Timeline } from './timeline';

const CUTOFF_TIME = '04:30';

function getCutoffTime(date: LocalDate, timezone: string): EpochMs {
  return resolveLocalTime(addDays(date, 1), CUTOFF_TIME, timezone);
}

/** The latest date that can be due for anyone at `now`. */
export function getLatestDueDate(now: EpochMs, timezone: string): LocalDate {
  const yesterday = addDays(toLocalDate(now, timezone), -1);
  return now >= getCutoffTime(yesterday, timezone) ? yesterday : addDays(yesterday, -1);
}

/** The time from which the member's work day `date` may be judged. */
export function getDueTime(timeline: Timeline, date: LocalDate, timezone: string): EpochMs {
  const times = [getCutoffTime(date, timezone)];
  for (const shift of timeline.shifts) {
    if (shift.date === date) times.push(shift.endTime + OVERTIME_MS);
  }
  const last = timeline.periods.at(-1);
  if (last?.date === date && !last.clockOut) times.push(last.deadline);
  return Math.max(...times);
}
