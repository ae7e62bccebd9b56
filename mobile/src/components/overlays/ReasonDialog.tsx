import { reasonSchema } from '@shiftlark/domain/schemas/common';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import type { DialogProps } from './Dialog';
import { FormDialog } from './FormDialog';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonDialogProps extends Omit<DialogProps, 'children'> {
  fieldLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks for a required reason or note. */
export function ReasonDialog({
  fieldLabel,
  onSubmit,
  ...dialogProps
}: ReasonDialogProps): ReactNode {
  const form = useSchemaForm(reasonFormSchema, { reason: '' });
  return (
    <FormDialog {...dialogProps} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <TextField form={form} name="reason" label={fieldLabel} multiline autoFocus />
    </FormDialog>
  );
}
