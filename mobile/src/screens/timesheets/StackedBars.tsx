import { formatDate, formatNumber, type DateStyle } from '@shiftlark/domain/format';
import type { HoursBucket } from '@shiftlark/domain/timesheets/periods';
import type { Hours } from '@shiftlark/domain/schemas/timesheets';
import { toDecimalHours } from '@shiftlark/domain/timesheets/totals';
import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';

interface StackedBarsProps {
  buckets: HoursBucket[];
  series: { yKey: keyof Hours; color: string }[];
  dateStyle: DateStyle;
  width: number;
  height: number;
  accessibilityLabel: string;
}

export function StackedBars({
  buckets,
  series,
  dateStyle,
  ...chartProps
}: StackedBarsProps): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const data = buckets.map((bucket): Record<string, string | number> => ({
    from: bucket.from,
    ...Object.fromEntries(series.map(({ yKey }) => [yKey, toDecimalHours(bucket[yKey])])),
  }));
  return (
    <BarChart
      {...chartProps}
      mode="stacked"
      data={data}
      xKey="from"
      series={series}
      barRadius={2}
      yTickCount={4}
      legend={false}
      formatXLabel={(date) => formatDate(String(date), language, dateStyle)}
      formatYLabel={(hours) => `${formatNumber(hours, language)} h`}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.border,
        mutedText: colors.muted,
        typography: {
          fontFamily: typography.hint.fontFamily,
          axisLabelSize: typography.tiny.fontSize,
        },
      }}
    />
  );
}
