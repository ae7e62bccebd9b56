import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/privacy';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { showToast } from '../../services/feedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session';
import { leaveSession } from '../../store/sign-out';
import { useUnsentClocksWarning } from '../profile/useUnsentClocksWarning';

/** Works without a membership too. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const companyName = useAppSelector(selectProfile)?.company?.name;
  const [deleteAccount] = useDeleteAccountMutation();
  const unsentClocksWarning = useUnsentClocksWarning('privacy.deletion.unsentClocks');

  async function handleConfirm(): Promise<void> {
    await deleteAccount().unwrap();
    dispatch(leaveSession);
    showToast(t('privacy.deletion.done'));
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash"
      title={t('privacy.deletion.title')}
      message={
        companyName
          ? t('privacy.deletion.message', { company: companyName })
          : t('privacy.deletion.messageWithoutCompany')
      }
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {unsentClocksWarning}
    </ConfirmDialog>
  );
}
