import { buildTimeline, type Timeline } from '@shiftlark/domain/attendance/timeline';
import { expandRange } from '@shiftlark/domain/attendance/work-days';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import { addDays, getMonthRange, isDateInRange } from '@shiftlark/domain/time/dates';
import { extendToWholeWeeks } from '@shiftlark/domain/time/ranges';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectQueryState, type QueryState } from '../api/query-state';
import { useListWorkDaysQuery } from '../api/work-days';
import type { ClockEntry } from '../services/clocks/clock-entry';
import { mergeClocks } from '../services/clocks/merge';
import { selectClockQueue } from '../store/clock-queue/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { recentWorkDaysReceived, selectRecentWorkDays } from '../store/recent-work-days';
import { useMembership } from './useMembership';
import { useToday } from './useNow';

/** Home looks at least this far ahead for the next shift. */
export const LOOKAHEAD_DAY_COUNT = 21;

export interface Attendance {
  query: QueryState<WorkDayRecord[]>;
  /** Undefined until they are loaded, from the server or from the device. */
  days: WorkDayRecord[] | undefined;
  /** The clocks that `timeline` is built from. */
  clocks: ClockEntry[];
  parkedClocks: ClockEntry[];
  timeline: Timeline<ClockEntry>;
}

/**
 * A member's clocks and shifts in the whole weeks of the month that contains `date`. The viewer's
 * own include the clock queue, and their current month is also available offline.
 */
export function useAttendance(memberId: string, date: LocalDate): Attendance {
  const dispatch = useAppDispatch();
  const isOwn = useMembership().member.id === memberId;
  const month = getMonthRange(date);
  const isRecent = isDateInRange(useToday(), month) && isOwn;
  const range = expandRange(extendToWholeWeeks(month));
  const to = isRecent ? addDays(month.to, LOOKAHEAD_DAY_COUNT) : range.to;
  const query = useListWorkDaysQuery(
    { memberId, from: range.from, to },
    { selectFromResult: selectQueryState },
  );
  const fetchedDays = query.currentData;

  useEffect(() => {
    if (isRecent && fetchedDays) dispatch(recentWorkDaysReceived({ memberId, days: fetchedDays }));
  }, [dispatch, isRecent, memberId, fetchedDays]);

  const latestDays = useAppSelector(
    (state) => fetchedDays ?? (isRecent ? selectRecentWorkDays(state, memberId) : undefined),
  );
  // Each sync reloads the queue, which is usually still empty.
  const queuedClocks = useAppSelector((state) => selectClockQueue(state).clocks, shallowEqual);
  const syncedClocks = useAppSelector(
    (state) => selectClockQueue(state).syncedClocks,
    shallowEqual,
  );
  const isLoaded = useAppSelector((state) => selectClockQueue(state).isLoaded);
  // Without the queue, the days alone could show the state before a pending clock.
  const days = isLoaded ? latestDays : undefined;
  const merged = useMemo(() => {
    const clocks = mergeClocks(days, isOwn ? { clocks: queuedClocks, syncedClocks } : undefined);
    return {
      clocks,
      parkedClocks: queuedClocks.filter(({ syncState }) => isOwn && syncState === 'parked'),
      timeline: buildTimeline(clocks, days?.flatMap((day) => day.shifts) ?? []),
    };
  }, [days, isOwn, queuedClocks, syncedClocks]);

  return { query, days, ...merged };
}
