import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ErrorBanner } from '../Banner';
import { useFormSubmit, type SubmitProps } from '../forms/useFormSubmit';
import { Dialog, type DialogProps } from './Dialog';

/** The question before a form's record is removed. Its `onClose` returns to the form. */
interface Removal extends Pick<DialogProps, 'title' | 'message' | 'onClose'> {
  onConfirm: () => Promise<unknown>;
}

interface FormDialogProps<Values extends FieldValues, Output>
  extends DialogProps, SubmitProps<Values, Output> {
  /** Shown in place of the form, because a nested dialog cannot close together with this one. */
  removal?: Removal;
}

/** A dialog around a few fields. Closes when `onSubmit` resolves. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  onSubmit,
  removal,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isBusy, failure } = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    dialogProps.onClose();
  });
  const removalAction = useAsyncAction(async () => {
    await removal?.onConfirm();
    dialogProps.onClose();
  });

  if (removal) {
    const { runAction, isBusy: isRemoving, error } = removalAction;
    return (
      <Dialog
        {...removal}
        isDestructive
        icon="trash"
        confirmLabel={t('common.remove')}
        isBusy={isRemoving}
        onConfirm={runAction}
      >
        {error ? <ErrorBanner error={error} onRetry={runAction} /> : null}
      </Dialog>
    );
  }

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
