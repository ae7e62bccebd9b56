import { dateSchema } from '@shiftlark/domain/schemas/common';
import { getWeekRange } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components/IconButton';
import { useToday } from '../../hooks/useNow';
import { useParam } from '../../navigation/useParam';

interface WeekParam {
  monday: LocalDate;
  /** The week, less the past days of the current one: the default range of a bulk change. */
  defaultRange: DateRange;
  setMonday: (monday: LocalDate) => void;
  /** The header action that returns to the current week. */
  currentWeekAction: IconAction;
}

/** The week of the screen's `date` param, or the current week if that is missing or invalid. */
export function useWeekParam(): WeekParam {
  const { t } = useTranslation();
  const [date, setMonday] = useParam('date', dateSchema);
  const today = useToday();
  const currentMonday = getWeekRange(today).from;
  const { from: monday, to: sunday } = getWeekRange(date ?? today);
  const isCurrentWeek = monday === currentMonday;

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
