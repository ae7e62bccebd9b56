import {
  vacationAdjustmentDraftSchema,
  type NewVacationAdjustment,
  type VacationBalance,
} from '@shiftlark/domain/schemas/vacation-balance';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateVacationAdjustmentMutation } from '../../../api/vacation-balances';
import { ChipField } from '../../../components/forms/ChipField';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { FormDialog } from '../../../components/overlays/FormDialog';
import { showToast } from '../../../services/feedback';

export function AdjustmentDialog({
  balance: { memberId, memberName, year },
  onClose,
}: {
  balance: VacationBalance;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [createAdjustment] = useCreateVacationAdjustmentMutation();
  const [id] = useState(() => randomUUID());
  const form = useSchemaForm(vacationAdjustmentDraftSchema, {
    id,
    memberId,
    year,
    direction: 'add',
    days: null,
    reason: '',
  });

  async function saveAdjustment(adjustment: NewVacationAdjustment): Promise<void> {
    await createAdjustment(adjustment).unwrap();
    showToast(t('leave.adjustments.saved'));
  }

  return (
    <FormDialog
      icon="swap-vertical"
      title={t('leave.adjustments.dialogTitle')}
      message={`${memberName} · ${year}`}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveAdjustment}
      onClose={onClose}
    >
      <ChipField
        form={form}
        name="direction"
        label={t('leave.adjustments.direction')}
        options={[
          { value: 'add', icon: 'add', label: t('leave.adjustments.addDays') },
          { value: 'deduct', icon: 'remove', label: t('leave.adjustments.deductDays') },
        ]}
      />
      <NumberField
        form={form}
        name="days"
        label={t('leave.adjustments.days')}
        inputMode="decimal"
      />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('leave.adjustments.reasonHint', { year: year - 1 })}
      />
    </FormDialog>
  );
}
