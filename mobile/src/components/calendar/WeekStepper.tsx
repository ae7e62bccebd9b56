import { formatDateRange } from '@shiftlark/domain/format';
import { addDays, countDaysBetween, getWeekRange } from '@shiftlark/domain/time/dates';
import { DAYS_PER_WEEK } from '@shiftlark/domain/time/ranges';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { PeriodStepper } from '../PeriodStepper';

interface WeekStepperProps {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
}

export function WeekStepper({ monday, onChange }: WeekStepperProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentMonday = getWeekRange(useToday()).from;

  function describeOffset(date: LocalDate): string {
    const weekOffset = countDaysBetween(currentMonday, date) / DAYS_PER_WEEK;
    if (weekOffset === 0) return t('common.thisWeek');
    const count = Math.abs(weekOffset);
    return t(weekOffset > 0 ? 'schedule.week.future' : 'schedule.week.past', { count });
  }

  return (
    <PeriodStepper
      period={monday}
      getAdjacentPeriod={(date, direction) => addDays(date, direction * DAYS_PER_WEEK)}
      formatTitle={(date) => formatDateRange(getWeekRange(date), language)}
      formatHint={describeOffset}
      onChange={onChange}
    />
  );
}
