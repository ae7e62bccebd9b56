import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '../Banner';
import { Dialog, type DialogProps } from './Dialog';

/** Closes when `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmDialog({
  onConfirm,
  children,
  ...dialogProps
}: DialogProps & { onConfirm: () => unknown }): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function handleConfirm(): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    try {
      await onConfirm();
      dialogProps.onClose();
    } catch (cause) {
      setError(cause);
      setIsBusy(false);
    }
  }

  return (
    <Dialog {...dialogProps} isBusy={isBusy} onConfirm={handleConfirm}>
      {error ? <ErrorBanner error={error} onRetry={handleConfirm} /> : children}
    </Dialog>
  );
}
