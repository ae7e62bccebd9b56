import { formatDate } from '@shiftlark/domain/format';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { PeriodStepper } from '../PeriodStepper';

interface MonthStepperProps {
  /** Any date in the month. */
  month: LocalDate;
  formatHint?: (month: LocalDate) => string;
  onChange: (firstDate: LocalDate) => void;
}

export function MonthStepper({ month, ...stepperProps }: MonthStepperProps): ReactNode {
  const language = useLanguage();
  return (
    <PeriodStepper
      period={month}
      getAdjacentPeriod={(date, direction) => getMonthRange(date, direction).from}
      formatTitle={(date) => formatDate(date, language, 'monthYear')}
      {...stepperProps}
    />
  );
}
