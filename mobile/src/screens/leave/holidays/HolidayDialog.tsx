import {
  newHolidaySchema,
  type Holiday,
  type NewHoliday,
} from '@shiftlark/domain/schemas/holidays';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeHolidayMutation,
  useCreateHolidayMutation,
  useRemoveHolidayMutation,
} from '../../../api/holidays';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { FormDialog } from '../../../components/overlays/FormDialog';
import { RemoveButton } from '../../../components/RemoveButton';
import { showToast } from '../../../services/feedback';

interface HolidayDialogProps {
  /** Undefined to add one. */
  holiday?: Holiday;
  onSave: (holiday: Holiday) => void;
  onClose: () => void;
}

export function HolidayDialog({ holiday, onSave, onClose }: HolidayDialogProps): ReactNode {
  const { t } = useTranslation();
  const [createHoliday] = useCreateHolidayMutation();
  const [changeHoliday] = useChangeHolidayMutation();
  const [removeHoliday] = useRemoveHolidayMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useSchemaForm(newHolidaySchema, {
    name: holiday?.name ?? '',
    date: holiday?.date ?? null,
  });

  async function saveHoliday(values: NewHoliday): Promise<void> {
    const request = holiday ? changeHoliday({ id: holiday.id, ...values }) : createHoliday(values);
    onSave(await request.unwrap());
    showToast(t('leave.holidays.saved'));
  }

  async function handleRemove(holidayId: string): Promise<void> {
    await removeHoliday(holidayId).unwrap();
    showToast(t('leave.holidays.removed'));
  }

  return (
    <FormDialog
      icon="flag"
      title={t(holiday ? 'leave.holidays.change' : 'leave.holidays.add')}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveHoliday}
      removal={
        holiday && isRemoving
          ? {
              title: t('leave.holidays.removeQuestion'),
              message: holiday.name,
              onConfirm: () => handleRemove(holiday.id),
              onClose: () => setIsRemoving(false),
            }
          : undefined
      }
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('leave.holidays.name')} />
      <DateTimeField form={form} name="date" mode="date" label={t('common.date')} />
      {holiday && <RemoveButton label={t('common.remove')} onPress={() => setIsRemoving(true)} />}
    </FormDialog>
  );
}
