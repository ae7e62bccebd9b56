import { getClockState, sumWorkedSeconds } from '@shiftlark/domain/attendance/clock-state';
import { formatShortDuration } from '@shiftlark/domain/format';
import { getMonthRange, getWeekRange } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useTranslation } from 'react-i18next';
import type { Stat } from '../components/layout/StatStrip';
import type { Attendance } from './useAttendance';
import { useMembership } from './useMembership';
import { useNow, useToday } from './useNow';

/** Header figures for the time worked in the current work day, week and month. */
export function useHourStats({
  days,
  timeline,
}: Attendance): Record<'day' | 'week' | 'month', Stat> {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const workDate = getClockState(timeline, now, useMembership().company.timezone).date;
  const formatTotal = (range: DateRange): string | undefined =>
    days && formatShortDuration(sumWorkedSeconds(timeline, range, now));

  return {
    day: { label: t('common.today'), value: formatTotal({ from: workDate, to: workDate }) },
    week: { label: t('clocks.thisWeek'), value: formatTotal(getWeekRange(today)) },
    month: { label: t('clocks.thisMonth'), value: formatTotal(getMonthRange(today)) },
  };
}
