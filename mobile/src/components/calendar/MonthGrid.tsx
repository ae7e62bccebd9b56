import { formatDate } from '@shiftlark/domain/format';
import { getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { createContext, memo, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { layoutStyles } from '../layout/Stack';

const MemoizedCalendar = memo(Calendar);

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

export type RenderDay = (date: LocalDate) => ReactNode;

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

export function MonthGrid({
  month,
  renderDay,
}: {
  month: LocalDate;
  renderDay: RenderDay;
}): ReactNode {
  return (
    <RenderDayContext value={renderDay}>
      <MemoizedCalendar
        key={month}
        current={month}
        firstDay={1}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </RenderDayContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', height: 20 },
});
