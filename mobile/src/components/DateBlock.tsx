import { formatDate } from '@shiftlark/domain/format';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';

interface DateBlockProps {
  date: LocalDate;
  isToday?: boolean;
  /** What is shown under the day. */
  caption?: 'weekday' | 'month';
}

/** The date that begins a day's row. */
export function DateBlock({ date, isToday, caption = 'weekday' }: DateBlockProps): ReactNode {
  const language = useLanguage();
  const { fill, text } = useTheme().tones[isToday ? 'info' : 'neutral'];
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, language, 'full')}
      style={[styles.block, { backgroundColor: fill }]}
    >
      <AppText variant="section" isTabular style={isToday && { color: text }}>
        {formatDate(date, language, 'day')}
      </AppText>
      <AppText variant="tiny" style={[styles.caption, { color: text }]}>
        {formatDate(date, language, caption)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    minWidth: 48,
    minHeight: 48,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  caption: { textTransform: 'uppercase' },
});
