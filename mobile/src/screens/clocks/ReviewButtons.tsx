import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmClockMutation, useVoidClockMutation } from '../../api/clock-events';
import { Button } from '../../components/Button';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { ReasonDialog } from '../../components/overlays/ReasonDialog';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { showErrorToast, showHapticToast } from '../../services/feedback';

/** Void and Confirm, for a viewer who supervises the clock's member. */
export function ReviewButtons({ clock: { id, canConfirm } }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const [voidClock] = useVoidClockMutation();
  const [confirmClock, { isLoading: isConfirming }] = useConfirmClockMutation();
  const [isVoiding, setIsVoiding] = useState(false);

  async function handleVoid(reason: string): Promise<void> {
    await voidClock({ id, reason }).unwrap();
    showHapticToast(t('clocks.detail.voided'));
  }

  async function handleConfirm(): Promise<void> {
    const { error } = await confirmClock(id);
    if (error) showErrorToast(error);
    else showHapticToast(t('clocks.detail.confirmed'));
  }

  return (
    <Row>
      <Button
        variant="tinted"
        hue="negative"
        icon="close-circle"
        label={t('clocks.detail.void')}
        onPress={() => setIsVoiding(true)}
        style={layoutStyles.flexible}
      />
      {canConfirm && (
        <Button
          hue="schedule"
          icon="checkmark-circle"
          label={t('clocks.detail.confirm')}
          isBusy={isConfirming}
          onPress={handleConfirm}
          style={layoutStyles.flexible}
        />
      )}
      {isVoiding && (
        <ReasonDialog
          isDestructive
          icon="close-circle"
          title={t('clocks.detail.voidTitle')}
          message={t('clocks.detail.voidMessage')}
          fieldLabel={t('common.reason')}
          confirmLabel={t('clocks.detail.void')}
          onSubmit={handleVoid}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Row>
  );
}
