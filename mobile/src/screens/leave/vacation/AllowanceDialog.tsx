import {
  memberAllowanceSchema,
  type MemberAllowance,
} from '@shiftlark/domain/schemas/vacation-balance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/forms/NumberField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { FormDialog } from '../../../components/overlays/FormDialog';
import { showToast } from '../../../services/feedback';

interface AllowanceDialogProps {
  /** The name of the company or member that the allowance belongs to. */
  ownerName: string;
  /** Says what an empty allowance means. */
  hint: string;
  days: number | null;
  onSave: (days: number | null) => Promise<unknown>;
  onClose: () => void;
}

export function AllowanceDialog({
  ownerName,
  hint,
  days,
  onSave,
  onClose,
}: AllowanceDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(memberAllowanceSchema, { days });

  async function saveAllowance(allowance: MemberAllowance): Promise<void> {
    await onSave(allowance.days);
    showToast(t('leave.allowance.saved'));
  }

  return (
    <FormDialog
      icon="airplane"
      title={t('leave.allowance.title')}
      message={ownerName}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveAllowance}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="days"
        label={t('leave.allowance.days')}
        hint={hint}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </FormDialog>
  );
}
