import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ErrorBanner } from '../Banner';
import { useFormSubmit, type SubmitProps } from '../forms/useFormSubmit';
import { Dialog, type DialogProps } from './Dialog';

/** A dialog around a few fields. Closes when `onSubmit` resolves. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  onSubmit,
  children,
  ...dialogProps
}: DialogProps & SubmitProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isBusy, failure } = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    dialogProps.onClose();
  });

  return (
    // Once something is typed, only Cancel discards it.
    <Dialog
      {...dialogProps}
      isBusy={isBusy}
      onConfirm={submitForm}
      onDismiss={isDirty ? Keyboard.dismiss : undefined}
    >
      {children}
      <ErrorBanner error={failure} onRetry={submitForm} />
    </Dialog>
  );
}
