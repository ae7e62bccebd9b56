import { skipToken } from '@reduxjs/toolkit/query';
import {
  buildTimeline,
  type ClockTimes,
  type Timeline,
} from '@shiftlark/domain/attendance/timeline';
import { expandRange } from '@shiftlark/domain/attendance/work-days';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { QueryState } from '../../api/query-state';
import { useListWorkDaysQuery } from '../../api/work-days';

export interface WorkDaysQuery extends QueryState<WorkDayRecord[]> {
  isFetching: boolean;
  refetch: () => { unwrap: () => Promise<WorkDayRecord[]> };
}

/** The work days whose clocks can pair with one on `date`. */
export function useNearbyWorkDays(
  memberId: string | null,
  date: LocalDate | undefined,
): WorkDaysQuery {
  return useListWorkDaysQuery(
    memberId && date ? { memberId, ...expandRange({ from: date, to: date }) } : skipToken,
  );
}

/** Changes to the stored clocks that a preview treats as already made. */
export interface ProposedChanges {
  removedClockId?: string;
  addedClock?: ClockTimes;
}

export function buildWorkDaysTimeline(
  days: readonly WorkDayRecord[],
  { removedClockId, addedClock }: ProposedChanges = {},
): Timeline {
  const clocks = days.flatMap((day) => day.events).filter((clock) => clock.id !== removedClockId);
  return buildTimeline(
    addedClock ? [...clocks, addedClock] : clocks,
    days.flatMap((day) => day.shifts),
  );
}
