import { capitalize } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout/Stack';

interface PeriodStepperProps<Period> {
  period: Period;
  getAdjacentPeriod: (period: Period, direction: -1 | 1) => Period;
  formatTitle: (period: Period) => string;
  formatHint?: (period: Period) => string;
  onChange: (period: Period) => void;
}

/** Steps through weeks, months or years. */
export function PeriodStepper<Period>({
  period,
  getAdjacentPeriod,
  formatTitle,
  formatHint,
  onChange,
}: PeriodStepperProps<Period>): ReactNode {
  const { t } = useTranslation();
  const [shownPeriod, changePeriod] = useOptimisticValue(period, onChange);
  return (
    <Row gap="sm">
      <IconButton
        variant="sunken"
        icon="chevron-back"
        label={t('common.previous')}
        onPress={() => changePeriod(getAdjacentPeriod(shownPeriod, -1))}
      />
      <Column isFlexible aria-live="polite">
        <AppText variant="cardTitle" isCentered>
          {capitalize(formatTitle(shownPeriod))}
        </AppText>
        {formatHint && (
          <AppText variant="hint" color="muted" isCentered>
            {formatHint(shownPeriod)}
          </AppText>
        )}
      </Column>
      <IconButton
        variant="sunken"
        icon="chevron-forward"
        label={t('common.next')}
        onPress={() => changePeriod(getAdjacentPeriod(shownPeriod, 1))}
      />
    </Row>
  );
}
