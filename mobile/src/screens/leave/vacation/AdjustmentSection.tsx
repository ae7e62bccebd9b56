import type {
  VacationAdjustment,
  VacationBalanceDetail,
} from '@shiftlark/domain/schemas/vacation-balance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveVacationAdjustmentMutation } from '../../../api/vacation-balances';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Section } from '../../../components/Section';
import { useCompanyTime } from '../../../hooks/useCompanyTime';
import { showToast } from '../../../services/feedback';
import { AdjustmentDialog } from './AdjustmentDialog';

function AdjustmentRow({
  adjustment,
  canRemove,
}: {
  adjustment: VacationAdjustment;
  canRemove: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCompanyDateTime } = useCompanyTime();
  const [removeAdjustment] = useRemoveVacationAdjustmentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, days, reason, createdByName, createdAt } = adjustment;
  const isAddition = days > 0;
  const title = `${isAddition ? '+' : '−'}${t('common.dayCount', { count: Math.abs(days) })} · ${reason}`;

  async function handleRemove(): Promise<void> {
    await removeAdjustment(id).unwrap();
    showToast(t('leave.adjustments.removed'));
  }

  return (
    <>
      <ListRow
        icon={isAddition ? 'arrow-up' : 'arrow-down'}
        tone={isAddition ? 'success' : 'danger'}
        title={title}
        hint={`${createdByName} · ${formatCompanyDateTime(createdAt)}`}
        trailing={
          canRemove && (
            <IconButton
              icon="trash-outline"
              label={`${t('common.remove')}: ${title}`}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash"
          title={t('leave.adjustments.removeQuestion')}
          message={title}
          confirmLabel={t('common.remove')}
          onConfirm={handleRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AdjustmentSection({ balance }: { balance: VacationBalanceDetail }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { adjustments, canEdit } = balance;
  if (adjustments.length === 0 && !canEdit) return null;

  return (
    <Section
      title={t('leave.adjustments.title')}
      action={
        canEdit
          ? { label: t('leave.adjustments.add'), onPress: () => setIsAdding(true) }
          : undefined
      }
    >
      {adjustments.length === 0 ? (
        <AppText color="muted">{t('leave.adjustments.emptyHint')}</AppText>
      ) : (
        <RowGroup>
          {adjustments.map((adjustment) => (
            <AdjustmentRow key={adjustment.id} adjustment={adjustment} canRemove={canEdit} />
          ))}
        </RowGroup>
      )}
      {isAdding && <AdjustmentDialog balance={balance} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
