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
  const weekOffset = countDaysBetween(getWeekRange(useToday()).from, monday) / DAYS_PER_WEEK;

  function describeOffset(): string {
    if (weekOffset === 0) return t('common.thisWeek');
    const count = Math.abs(weekOffset);
    return t(weekOffset > 0 ? 'schedule.week.future' : 'schedule.week.past', { count });
  }

  return (
    <PeriodStepper
      title={formatDateRange(getWeekRange(monday), language)}
      hint={describeOffset()}
      onStep={(direction) => onChange(addDays(monday, direction * DAYS_PER_WEEK))}
    />
  );
}
