import type { ShiftTemplate } from '@shiftlark/domain/schemas/shift';
import { isOvernight } from '@shiftlark/domain/attendance/shift-times';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldRow';
import type { SchemaForm } from '../../components/forms/useSchemaForm';

export const DEFAULT_SHIFT: ShiftTemplate = { start: '09:00', end: '17:00', breakMinutes: 0 };

interface ShiftTimeFieldsProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

export function ShiftTimeFields<Values extends FieldValues, Output>({
  form,
  startName,
  endName,
}: ShiftTimeFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const start = useWatch({ control: form.control, name: startName });
  const end = useWatch({ control: form.control, name: endName });
  const endHint =
    start && end && isOvernight({ start, end }) ? t('schedule.endsNextDay') : undefined;
  return (
    <FieldRow>
      <DateTimeField form={form} name={startName} mode="time" label={t('schedule.shift.start')} />
      <DateTimeField
        form={form}
        name={endName}
        mode="time"
        label={t('schedule.shift.end')}
        hint={endHint}
      />
    </FieldRow>
  );
}
