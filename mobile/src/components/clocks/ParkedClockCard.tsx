import { formatDateTime } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { showErrorToast } from '../../services/feedback';
import { removeQueuedClock } from '../../store/clock-queue/entries';
import { retryParkedClock } from '../../store/clock-queue/sync';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmButton } from '../ConfirmButton';
import { IconWell } from '../IconWell';
import { Column, layoutStyles, Row } from '../layout/Stack';

const SECONDARY_BUTTON_PROPS = {
  variant: 'neutral',
  size: 'small',
  style: layoutStyles.flexible,
} as const;

interface ParkedClockCardProps {
  clock: ClockEntry;
  title: string;
  onDiscarded?: () => void;
}

/** A clock that the server refused, with the reason and what its owner can do about it. */
export function ParkedClockCard({ clock, title, onDiscarded }: ParkedClockCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const canOpenScreen = useCanOpenScreen();
  const { type, at, timezone, refusalMessage } = clock;

  async function discardClock(): Promise<void> {
    await dispatch(removeQueuedClock(clock));
    onDiscarded?.();
  }

  return (
    <Card>
      <Row>
        <IconWell icon="alert-circle" tone="danger" />
        <Column isFlexible>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="hint" color="muted">
            {`${t(`terms.clockTypes.${type}`)} · ${formatDateTime(at, timezone, language)}`}
          </AppText>
        </Column>
      </Row>
      <AppText color="label">{`${t('clocks.queue.notCounted')} ${refusalMessage}`}</AppText>
      {canOpenScreen('NewCorrection') && (
        <Button
          size="small"
          label={t('clocks.askCorrection')}
          onPress={() => openScreen('NewCorrection', { type, at })}
        />
      )}
      <Row>
        <Button
          {...SECONDARY_BUTTON_PROPS}
          label={t('common.retry')}
          onPress={() => dispatch(retryParkedClock(clock)).catch(showErrorToast)}
        />
        <ConfirmButton
          {...SECONDARY_BUTTON_PROPS}
          label={t('clocks.queue.discard')}
          dialog={{
            isDestructive: true,
            icon: 'trash',
            title: t('clocks.queue.discardTitle'),
            message: t('clocks.queue.discardMessage'),
          }}
          onConfirm={discardClock}
        />
      </Row>
    </Card>
  );
}
