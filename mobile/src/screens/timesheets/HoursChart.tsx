import { formatDateRange, formatDuration, type DateStyle } from '@shiftlark/domain/format';
import type { DayHours } from '@shiftlark/domain/schemas/timesheets';
import type { DateRange } from '@shiftlark/domain/time/units';
import {
  getBucketUnit,
  listHoursBuckets,
  type BucketUnit,
} from '@shiftlark/domain/timesheets/periods';
import { sumHours } from '@shiftlark/domain/timesheets/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { createLazyModuleHook } from '../../hooks/useLazyModule';
import { radii, spacing } from '../../theme/metrics';
import { useHue, useTheme } from '../../theme/theme';

const useChartModule = createLazyModuleHook(() => import('./StackedBars'));

const CHART_HEIGHT = 180;
const DATE_STYLE_BY_UNIT: Record<BucketUnit, DateStyle> = {
  day: 'day',
  week: 'dayMonth',
  month: 'month',
};

/** Stacks worked time, leave and time still to come. Renders nothing for a period without any. */
export function HoursChart({ days, period }: { days: DayHours[]; period: DateRange }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { moduleExports, failure, retryImport } = useChartModule();
  const [width, setWidth] = useState(0);
  const unit = getBucketUnit(period);
  const buckets = listHoursBuckets(days, period);
  const totals = sumHours(buckets);
  const allSeries = [
    { yKey: 'workedSeconds', label: t('timesheets.worked'), color: useHue().text },
    { yKey: 'leaveSeconds', label: t('timesheets.onLeave'), color: useHue('requests').text },
    { yKey: 'upcomingSeconds', label: t('timesheets.upcoming'), color: colors.inputBorder },
  ] as const;
  const series = allSeries.filter(({ yKey }) => totals[yKey] > 0);
  if (series.length === 0) return null;

  const workedTexts = buckets
    .filter(({ workedSeconds }) => workedSeconds > 0)
    .map(
      (bucket) => `${formatDateRange(bucket, language)}: ${formatDuration(bucket.workedSeconds)}`,
    );

  return (
    <>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
        <ErrorBanner error={failure} onRetry={retryImport} />
        {moduleExports && width > 0 ? (
          <moduleExports.StackedBars
            buckets={buckets}
            series={series}
            dateStyle={DATE_STYLE_BY_UNIT[unit]}
            width={width}
            height={CHART_HEIGHT}
            accessibilityLabel={[t(`timesheets.chartLabels.${unit}`), ...workedTexts].join('. ')}
          />
        ) : (
          !failure && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
        )}
      </View>
      <Row gap="xs" isWrapping>
        {series.map(({ yKey, label, color }) => (
          <Row key={yKey} gap="xs" style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText
              variant="hint"
              color="label"
            >{`${label} ${formatDuration(totals[yKey])}`}</AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, justifyContent: 'center', overflow: 'hidden' },
  legendItem: { flexShrink: 1, paddingRight: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
});
