import type { Interval } from '@shiftlark/domain/attendance/shift-times';
import {
  buildTimeline,
  type ClockTimes,
  type Timeline,
} from '@shiftlark/domain/attendance/timeline';
import { expandRange } from '@shiftlark/domain/attendance/work-days';
import { groupBy } from '@shiftlark/domain/collections';
import { addDays } from '@shiftlark/domain/time/dates';
import { DAY_MS, HOUR_MS, type DateRange } from '@shiftlark/domain/time/units';
import type { Context } from '../../core/context';
import type { Database } from '../../db/connection';
import { selectShifts } from '../../db/queries/shifts';

// Each clock has its own zone, so a window covers its dates in every zone.
const MAX_EAST_OFFSET_MS = 14 * HOUR_MS;
const MAX_WEST_OFFSET_MS = 12 * HOUR_MS;

export type ClockSelector<Clock> = (
  db: Database,
  memberIds: readonly string[],
  window: Interval,
) => Promise<Clock[]>;

/**
 * Returns a function that builds the timeline of one of `memberIds`. A timeline extends past
 * `range`, but only its work days within `range` are complete.
 */
export async function loadTimelines<Clock extends ClockTimes & { memberId: string }>(
  context: Context,
  memberIds: readonly string[],
  range: DateRange,
  selectClocks: ClockSelector<Clock>,
): Promise<(memberId: string) => Timeline<Clock>> {
  const { from, to } = expandRange(range);
  const clocks = await selectClocks(context.db, memberIds, {
    startTime: Date.parse(from) - MAX_EAST_OFFSET_MS,
    endTime: Date.parse(to) + DAY_MS + MAX_WEST_OFFSET_MS,
  });
  // The earliest clocks may belong to the previous date's night shift.
  const shifts = await selectShifts(context.db, memberIds, { from: addDays(from, -1), to });

  const clocksByMember = groupBy(clocks, (clock) => clock.memberId);
  const shiftsByMember = groupBy(shifts, (shift) => shift.memberId);
  return (memberId) =>
    buildTimeline(clocksByMember.get(memberId) ?? [], shiftsByMember.get(memberId) ?? []);
}
