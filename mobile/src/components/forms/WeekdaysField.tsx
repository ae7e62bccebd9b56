import { formatDate } from '@shiftlark/domain/format';
import { getIsoWeekday, getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { radii, sizes } from '../../theme/metrics';
import { useHue, useTheme } from '../../theme/theme';
import { GridText } from '../calendar/GridText';
import { layoutStyles } from '../layout/Stack';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** Holds ISO weekdays: 1 is Monday. */
export function WeekdaysField<Values extends FieldValues, Output>({
  form,
  name,
  ...labelProps
}: FieldProps<Values, Output>): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const [selectedColor] = useHue().gradient;
  const dates = listDates(getWeekRange(useToday()));
  const { value, onChange, error } = useField({ form, name });
  const weekdays: number[] = value;

  return (
    <FieldFrame {...labelProps} error={error}>
      <View role="group" aria-label={labelProps.label} style={[layoutStyles.row, styles.week]}>
        {dates.map((date) => {
          const weekday = getIsoWeekday(date);
          const isSelected = weekdays.includes(weekday);
          const otherWeekdays = weekdays.filter((other) => other !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatDate(date, language, 'weekdayLong')}
              onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday])}
              style={layoutStyles.flexible}
            >
              <View
                style={[
                  styles.day,
                  { backgroundColor: isSelected ? selectedColor : colors.sunken },
                ]}
              >
                <GridText variant="caption" color={isSelected ? 'onGradient' : 'mutedOnFill'}>
                  {formatDate(date, language, 'weekday')}
                </GridText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const DAY_MARGIN = 2;

const styles = StyleSheet.create({
  week: { marginHorizontal: -DAY_MARGIN },
  day: {
    minHeight: sizes.touchTarget,
    marginHorizontal: DAY_MARGIN,
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
