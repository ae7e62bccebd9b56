import { getClockState } from '@shiftlark/domain/attendance/clock-state';
import { listWorkDays } from '@shiftlark/domain/attendance/work-days';
import { sumBy } from '@shiftlark/domain/collections';
import { formatShortDuration } from '@shiftlark/domain/format';
import { getMonthRange, getWeekRange } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useTranslation } from 'react-i18next';
import type { Stat } from '../components/layout/StatStrip';
import type { Attendance } from './useAttendance';
import { useMembership } from './useMembership';
import { useNow, useToday } from './useNow';

/**
 * Header figures for the time worked. `day` is the clock card's running total. `week` and `month`
 * count pairs only, as payroll does.
 */
export function useHourStats({
  days,
  timeline,
}: Attendance): Record<'day' | 'week' | 'month', Stat> {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const { openClock, workedSeconds } = getClockState(
    timeline,
    now,
    useMembership().company.timezone,
  );
  const formatTotal = (range: DateRange): string | undefined =>
    days && formatShortDuration(sumBy(listWorkDays(timeline, range), (day) => day.workedSeconds));

  return {
    day: {
      label: t(openClock ? 'clocks.todaySoFar' : 'common.today'),
      value: days && formatShortDuration(workedSeconds),
    },
    week: { label: t('common.thisWeek'), value: formatTotal(getWeekRange(today)) },
    month: { label: t('common.thisMonth'), value: formatTotal(getMonthRange(today)) },
  };
}
