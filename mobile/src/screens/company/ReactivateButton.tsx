import type { Member } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReactivateMemberMutation } from '../../api/members';
import { ConfirmButton } from '../../components/ConfirmButton';
import { showToast } from '../../services/feedback';

export function ReactivateButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [reactivateMember] = useReactivateMemberMutation();
  const name = member.displayName;

  async function handleConfirm(): Promise<void> {
    const { authUserId, email } = await reactivateMember(member.id).unwrap();
    showToast(
      authUserId ? t('company.reactivation.done', { name }) : t('company.invites.sent', { email }),
    );
  }

  return (
    <ConfirmButton
      icon="person-add-outline"
      label={t('company.reactivation.action')}
      dialog={{
        icon: 'person-add',
        title: t('company.reactivation.title', { name }),
        message: t('company.reactivation.message', { role: t(`terms.roles.${member.role}`) }),
      }}
      onConfirm={handleConfirm}
    />
  );
}
