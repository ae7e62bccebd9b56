import { capitalize } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout/Stack';

interface PeriodStepperProps {
  title: string;
  hint?: string;
  onStep: (direction: -1 | 1) => void;
}

/** Steps through weeks, months or years. */
export function PeriodStepper({ title, hint, onStep }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton
        variant="sunken"
        icon="chevron-back"
        label={t('common.previous')}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible aria-live="polite">
        <AppText variant="cardTitle" isCentered>
          {capitalize(title)}
        </AppText>
        {hint ? (
          <AppText variant="hint" color="muted" isCentered>
            {hint}
          </AppText>
        ) : null}
      </Column>
      <IconButton
        variant="sunken"
        icon="chevron-forward"
        label={t('common.next')}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
