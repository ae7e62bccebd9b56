import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createLazyModuleHook } from '../../hooks/useLazyModule';
import { sizes } from '../../theme/metrics';
import { ErrorBanner } from '../Banner';
import { Column } from '../layout/Stack';
import type { RenderDay } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

const useGridModule = createLazyModuleHook(() => import('./MonthGrid'));

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (firstDate: LocalDate) => void;
  renderDay: RenderDay;
}

export function MonthCalendar({ month, onMonthChange, renderDay }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { moduleExports, failure, retryImport } = useGridModule();
  return (
    <Column gap="md">
      <MonthStepper month={month} onChange={onMonthChange} />
      <ErrorBanner error={failure} onRetry={retryImport} />
      {moduleExports && <moduleExports.MonthGrid month={month} renderDay={renderDay} />}
      {!moduleExports && !failure && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.placeholder}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 20 + 5 * (sizes.touchTarget + 2) },
});
