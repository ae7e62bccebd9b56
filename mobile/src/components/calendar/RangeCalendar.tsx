import { formatDate } from '@shiftlark/domain/format';
import { isDateInRange } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { radii, sizes } from '../../theme/metrics';
import { useHue } from '../../theme/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { MonthCalendar } from './MonthCalendar';

interface DayProps {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  /** The first or last day of the range. */
  isBound: boolean;
  onSelect: (date: LocalDate) => void;
}

const Day = memo(function Day({
  date,
  isToday,
  isSelected,
  isBound,
  onSelect,
}: DayProps): ReactNode {
  const language = useLanguage();
  const hue = useHue();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatDate(date, language, 'full')}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isBound && { backgroundColor: hue.gradient[0] },
        isSelected && !isBound && { backgroundColor: hue.fill, borderRadius: 0 },
        isToday && { borderWidth: 1, borderColor: hue.text },
      ]}
    >
      <AppText
        variant={isSelected ? 'row' : 'body'}
        color={isBound ? 'onGradient' : 'strong'}
        isTabular
      >
        {formatDate(date, language, 'day')}
      </AppText>
    </Touchable>
  );
});

/** The first tap selects one day, and a second tap on a later day extends the range to it. */
export function RangeCalendar({
  range,
  onChange,
}: {
  range: DateRange | undefined;
  /** If it keeps its identity, a tap renders only the days that change. */
  onChange: (range: DateRange) => void;
}): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(range?.from ?? today);
  const anchorDateRef = useRef<LocalDate>(undefined);

  const selectDate = useCallback(
    (date: LocalDate) => {
      const anchorDate = anchorDateRef.current;
      const isRangeEnd = anchorDate !== undefined && date >= anchorDate;
      anchorDateRef.current = isRangeEnd ? undefined : date;
      onChange({ from: isRangeEnd ? anchorDate : date, to: date });
    },
    [onChange],
  );

  function renderDay(date: LocalDate): ReactNode {
    return (
      <Day
        date={date}
        isToday={date === today}
        isSelected={range !== undefined && isDateInRange(date, range)}
        isBound={date === range?.from || date === range?.to}
        onSelect={selectDate}
      />
    );
  }

  return <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
