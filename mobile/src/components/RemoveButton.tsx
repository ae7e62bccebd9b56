import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './overlays/ConfirmDialog';

interface RemoveButtonProps {
  label: string;
  /** The title of the confirmation. */
  question: string;
  message: string;
  onConfirm: () => Promise<unknown>;
}

/** Asks for confirmation before it removes a record. */
export function RemoveButton({
  label,
  question,
  message,
  onConfirm,
}: RemoveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        hue="negative"
        size="small"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash"
          title={question}
          message={message}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
