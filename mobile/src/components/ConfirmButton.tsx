import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmDialog, type ConfirmDialogProps } from './overlays/ConfirmDialog';

interface ConfirmButtonProps
  extends Omit<ButtonProps, 'onPress'>, Pick<ConfirmDialogProps, 'onConfirm' | 'children'> {
  dialog: Pick<ConfirmDialogProps, 'icon' | 'title' | 'message' | 'isDestructive'>;
}

/** Asks before it calls `onConfirm`. The dialog repeats `label`, and has `children` as its body. */
export function ConfirmButton({
  dialog,
  onConfirm,
  children,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          {...dialog}
          confirmLabel={buttonProps.label}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        >
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
