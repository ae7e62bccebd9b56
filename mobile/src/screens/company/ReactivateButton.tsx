import type { Member } from '@shiftlark/domain/schemas/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReactivateMemberMutation } from '../../api/members';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { showToast } from '../../services/feedback';

export function ReactivateButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [reactivateMember] = useReactivateMemberMutation();
  const [isOpen, setIsOpen] = useState(false);
  const name = member.displayName;

  async function handleConfirm(): Promise<void> {
    const { authUserId, email } = await reactivateMember(member.id).unwrap();
    showToast(
      authUserId ? t('company.reactivation.done', { name }) : t('company.invites.sent', { email }),
    );
  }

  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('company.reactivation.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog
          icon="person-add"
          title={t('company.reactivation.title', { name })}
          message={t('company.reactivation.message', { role: t(`terms.roles.${member.role}`) })}
          confirmLabel={t('company.reactivation.action')}
          onConfirm={handleConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
