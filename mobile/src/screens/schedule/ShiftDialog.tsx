import { formatDate, formatShiftTimes } from '@shiftlark/domain/format';
import type { MemberWeek } from '@shiftlark/domain/schemas/roster-week';
import { newShiftSchema, type NewShift, type Shift } from '@shiftlark/domain/schemas/shift';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useChangeShiftMutation,
  useCreateShiftMutation,
  useRemoveShiftMutation,
} from '../../api/roster';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldRow';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FormDialog } from '../../components/overlays/FormDialog';
import { RemoveButton } from '../../components/RemoveButton';
import { useLanguage } from '../../hooks/useLanguage';
import { showToast } from '../../services/feedback';
import { DEFAULT_SHIFT, ShiftTimeFields } from './ShiftTimeFields';

export interface ShiftTarget {
  week: MemberWeek;
  date: LocalDate;
  /** Undefined to add a shift. */
  shift?: Shift;
}

/** A new shift starts with the times of the member's last shift of the week. */
function getInitialValues({ week, date, shift }: ShiftTarget): NewShift {
  const lastShift = week.days.flatMap((day) => day.shifts).at(-1);
  const { start, end, breakMinutes } = shift ?? lastShift ?? DEFAULT_SHIFT;
  return { memberId: week.memberId, date, start, end, breakMinutes };
}

export function ShiftDialog({
  target,
  onClose,
}: {
  target: ShiftTarget;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [createShift] = useCreateShiftMutation();
  const [changeShift] = useChangeShiftMutation();
  const [removeShift] = useRemoveShiftMutation();
  const [shift, setShift] = useState(target.shift);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useSchemaForm(newShiftSchema, getInitialValues(target));
  const { isDirty } = useFormState({ control: form.control });
  const { memberName } = target.week;

  async function saveShift({ memberId, ...values }: NewShift): Promise<void> {
    if (shift) await changeShift({ id: shift.id, ...values }).unwrap();
    else await createShift({ memberId, ...values }).unwrap();
    showToast(t('schedule.shift.saved'));
  }

  async function handleRemove(shiftId: string): Promise<void> {
    await removeShift(shiftId).unwrap();
    showToast(t('schedule.shift.removed'));
  }

  function startAnotherShift(): void {
    setShift(undefined);
    form.reset({ ...getInitialValues(target), start: '', end: '', breakMinutes: 0 });
  }

  return (
    <FormDialog
      icon="calendar"
      title={t(shift ? 'schedule.shift.change' : 'schedule.shift.add')}
      message={memberName}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveShift}
      removal={
        shift && isRemoving
          ? {
              title: t('schedule.shift.removeQuestion'),
              message: `${memberName} · ${formatDate(shift.date, language)} · ${formatShiftTimes(shift)}`,
              onConfirm: () => handleRemove(shift.id),
              onClose: () => setIsRemoving(false),
            }
          : undefined
      }
      onClose={onClose}
    >
      <ShiftTimeFields form={form} startName="start" endName="end" />
      <FieldRow>
        <DateTimeField form={form} name="date" mode="date" label={t('common.date')} />
        <NumberField
          form={form}
          name="breakMinutes"
          label={t('schedule.shift.break')}
          selectTextOnFocus
        />
      </FieldRow>
      {shift && (
        <FieldRow>
          <RemoveButton label={t('common.remove')} onPress={() => setIsRemoving(true)} />
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label={t('schedule.shift.addAnother')}
            isDisabled={isDirty}
            onPress={startAnotherShift}
          />
        </FieldRow>
      )}
    </FormDialog>
  );
}
