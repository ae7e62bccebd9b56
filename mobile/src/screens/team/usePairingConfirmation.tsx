import type { ManualClockPreview } from '@shiftlark/domain/attendance/manual-clocks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describePairing } from '../../components/clock-forms/PairingNote';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';

interface PendingConfirmation {
  preview: ManualClockPreview;
  resolve: (isConfirmed: boolean) => void;
}

interface PairingConfirmation {
  /** Resolves to whether the clock may be saved. It asks only if `preview` has a warning. */
  confirmPairing: (preview: ManualClockPreview | undefined) => Promise<boolean>;
  dialog: ReactNode;
}

export function usePairingConfirmation(): PairingConfirmation {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation>();

  async function confirmPairing(preview: ManualClockPreview | undefined): Promise<boolean> {
    if (!preview?.warning) return true;
    const isConfirmed = await new Promise<boolean>((resolve) => setPending({ preview, resolve }));
    setPending(undefined);
    return isConfirmed;
  }

  return {
    confirmPairing,
    dialog: pending && (
      <ConfirmDialog
        icon="warning"
        title={t('team.addClock.confirmTitle')}
        message={describePairing(pending.preview, t)}
        confirmLabel={t('team.addClock.confirm')}
        cancelLabel={t('team.addClock.cancel')}
        onConfirm={() => pending.resolve(true)}
        onClose={() => pending.resolve(false)}
      />
    ),
  };
}
