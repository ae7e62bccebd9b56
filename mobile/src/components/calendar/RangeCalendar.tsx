import { formatDate } from '@shiftlark/domain/format';
import { isDateInRange } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { radii, sizes } from '../../theme/metrics';
import { useHue } from '../../theme/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { MonthCalendar } from './MonthCalendar';

/** The first tap selects one day, and a second tap on a later day extends the range to it. */
export function RangeCalendar({
  range,
  onChange,
}: {
  range: DateRange | undefined;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const language = useLanguage();
  const hue = useHue();
  const today = useToday();
  const [month, setMonth] = useState(range?.from ?? today);
  const [anchorDate, setAnchorDate] = useState<LocalDate>();

  function selectDate(date: LocalDate): void {
    const isRangeEnd = anchorDate !== undefined && date >= anchorDate;
    setAnchorDate(isRangeEnd ? undefined : date);
    onChange({ from: isRangeEnd ? anchorDate : date, to: date });
  }

  function renderDay(date: LocalDate): ReactNode {
    const isSelected = range !== undefined && isDateInRange(date, range);
    const isBound = date === range?.from || date === range?.to;
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatDate(date, language, 'full')}
        onPress={() => selectDate(date)}
        style={[
          styles.day,
          isBound && { backgroundColor: hue.gradient[0] },
          isSelected && !isBound && { backgroundColor: hue.fill, borderRadius: 0 },
          date === today && { borderWidth: 1, borderColor: hue.text },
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
