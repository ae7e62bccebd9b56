import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ErrorBanner } from '../Banner';
import { Dialog, type DialogProps } from './Dialog';

export interface ConfirmDialogProps extends DialogProps {
  onConfirm: () => unknown;
}

/** Closes when `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmDialog({
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { runAction, isBusy, error } = useAsyncAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });

  return (
    <Dialog {...dialogProps} isBusy={isBusy} onConfirm={runAction}>
      {error ? <ErrorBanner error={error} onRetry={runAction} /> : children}
    </Dialog>
  );
}
