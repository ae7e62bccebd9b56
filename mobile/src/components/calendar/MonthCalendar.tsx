import { formatDate } from '@shiftlark/domain/format';
import { getMonthRange, getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { createContext, lazy, Suspense, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useLanguage } from '../../hooks/useLanguage';
import { sizes } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Column, layoutStyles } from '../layout/Stack';
import { PeriodStepper } from '../PeriodStepper';

// Loaded on first use, which keeps it out of the browser's first download.
const Calendar = lazy(async () => ({ default: (await import('react-native-calendars')).Calendar }));

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

type RenderDay = (date: LocalDate) => ReactNode;

// The library memoizes its days, so the current renderer reaches them through context.
const RenderDayContext = createContext<RenderDay>(() => null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = useContext(RenderDayContext);
  return date && renderDay(date.dateString);
}

function WeekdayHeader({ current }: { current: LocalDate }): ReactNode {
  const language = useLanguage();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(getWeekRange(current)).map((date) => (
        <AppText
          key={date}
          variant="tiny"
          color="muted"
          isCentered
          numberOfLines={1}
          style={layoutStyles.flexible}
        >
          {formatDate(date, language, 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (firstDate: LocalDate) => void;
  renderDay: RenderDay;
}

export function MonthCalendar({ month, onMonthChange, renderDay }: MonthCalendarProps): ReactNode {
  const language = useLanguage();
  return (
    <Column gap="md">
      <PeriodStepper
        title={formatDate(month, language, 'monthYear')}
        onStep={(direction) => onMonthChange(getMonthRange(month, direction).from)}
      />
      <RenderDayContext value={renderDay}>
        <Suspense fallback={<View style={styles.placeholder} />}>
          <Calendar
            key={month}
            current={month}
            firstDay={1}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </Suspense>
      </RenderDayContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', height: 20 },
  placeholder: { height: 20 + 5 * (sizes.touchTarget + 2) },
});
