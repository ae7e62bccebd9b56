import { formatDate } from '@shiftlark/domain/format';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { createLazyModuleHook } from '../../hooks/useLazyModule';
import { sizes } from '../../theme/metrics';
import { ErrorBanner } from '../Banner';
import { Column } from '../layout/Stack';
import { PeriodStepper } from '../PeriodStepper';
import type { RenderDay } from './MonthGrid';

const useGridModule = createLazyModuleHook(() => import('./MonthGrid'));

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (firstDate: LocalDate) => void;
  renderDay: RenderDay;
}

export function MonthCalendar({ month, onMonthChange, renderDay }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { moduleExports, failure, retryImport } = useGridModule();
  return (
    <Column gap="md">
      <PeriodStepper
        title={formatDate(month, language, 'monthYear')}
        onStep={(direction) => onMonthChange(getMonthRange(month, direction).from)}
      />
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
