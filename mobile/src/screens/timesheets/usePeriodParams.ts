import { timesheetPeriodSchema } from '@shiftlark/domain/schemas/timesheets';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useNow';
import { useRangeParams } from '../../navigation/useRangeParams';

/** The period in the screen's address, or the current month if that is missing or invalid. */
export function usePeriodParams(): [period: DateRange, setPeriod: (period: DateRange) => void] {
  const [range, setRange] = useRangeParams();
  const today = useToday();
  const period = useMemo(
    () => (range && timesheetPeriodSchema.safeParse(range).data) ?? getMonthRange(today),
    [range, today],
  );
  return [period, setRange];
}
