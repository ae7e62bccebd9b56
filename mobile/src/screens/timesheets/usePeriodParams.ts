import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { timesheetPeriodSchema } from '@shiftlark/domain/schemas/timesheets';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useNow';

/** The period in the screen's address, or the current month if that is missing or invalid. */
export function usePeriodParams(
  params: Partial<DateRange> | undefined,
): [period: DateRange, setPeriod: (period: DateRange) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useToday();
  const period = useMemo(
    () => timesheetPeriodSchema.safeParse(params).data ?? getMonthRange(today),
    [params, today],
  );
  return [period, navigation.setParams];
}
