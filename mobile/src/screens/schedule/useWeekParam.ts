import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import { getWeekRange } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components/IconButton';
import { useToday } from '../../hooks/useNow';

interface WeekParam {
  monday: LocalDate;
  setMonday: (monday: LocalDate) => void;
  /** The header action that returns to the current week. */
  currentWeekAction: IconAction;
}

/** The week of the screen's `date` param, or the current week if that is missing or invalid. */
export function useWeekParam(dateParam: string | undefined): WeekParam {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const currentMonday = getWeekRange(useToday()).from;
  const monday = getWeekRange(dateSchema.safeParse(dateParam).data ?? currentMonday).from;
  const setMonday = (date: LocalDate): void => navigation.setParams({ date });

  return {
    monday,
    setMonday,
    currentWeekAction: {
      icon: 'today-outline',
      label: t('schedule.week.showCurrent'),
      isDisabled: monday === currentMonday,
      onPress: () => setMonday(currentMonday),
    },
  };
}
