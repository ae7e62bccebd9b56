import { formatDate } from '@shiftlark/domain/format';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../hooks/useLanguage';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';

/** The day and weekday that begin a day's row. */
export function DateBlock({ date, isToday }: { date: LocalDate; isToday?: boolean }): ReactNode {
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
      <AppText variant="tiny" style={[styles.weekday, { color: text }]}>
        {formatDate(date, language, 'weekday')}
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
  weekday: { textTransform: 'uppercase' },
});
