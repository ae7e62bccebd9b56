import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import { getWeekRange } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components/IconButton';
import { useToday } from '../../hooks/useNow';

interface WeekParam {
  monday: LocalDate;
  /** The week, less the past days of the current one: the default range of a bulk change. */
  defaultRange: DateRange;
  setMonday: (monday: LocalDate) => void;
  /** The header action that returns to the current week. */
  currentWeekAction: IconAction;
}

/** The week of the screen's `date` param, or the current week if that is missing or invalid. */
export function useWeekParam(dateParam: string | undefined): WeekParam {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useToday();
  const currentMonday = getWeekRange(today).from;
  const { from: monday, to: sunday } = getWeekRange(dateSchema.safeParse(dateParam).data ?? today);
  const isCurrentWeek = monday === currentMonday;
  const setMonday = (date: LocalDate): void => navigation.setParams({ date });

  return {
    monday,
    defaultRange: { from: isCurrentWeek ? today : monday, to: sunday },
    setMonday,
    currentWeekAction: {
      icon: 'today-outline',
      label: t('schedule.week.showCurrent'),
      isDisabled: isCurrentWeek,
      onPress: () => setMonday(currentMonday),
    },
  };
}
