import type { Member } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useFindInviteQuery,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../api/invites';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { showErrorToast, showToast } from '../../services/feedback';
import { InviteCode } from './InviteCode';

function RevokeButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeInviteMutation();

  async function handleConfirm(): Promise<void> {
    await revokeInvite(member.id).unwrap();
    showToast(t('company.invites.revoked'));
  }

  return (
    <ConfirmButton
      variant="tinted"
      hue="negative"
      size="small"
      label={t('company.invites.revoke')}
      dialog={{
        isDestructive: true,
        icon: 'close-circle',
        title: t('company.invites.revokeTitle'),
        message: t('company.invites.revokeMessage', { name: member.displayName }),
      }}
      onConfirm={handleConfirm}
      style={layoutStyles.flexible}
    >
      <Banner tone="warning" message={t('company.deactivation.shiftWarning')} />
    </ConfirmButton>
  );
}

/** For an active member without an account. One who deleted their account has no invite. */
export function InviteCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const query = useFindInviteQuery(member.id);
  const invite = query.currentData;
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();

  async function handleResend(): Promise<void> {
    const result = await resendInvite(member.id);
    if (result.error) showErrorToast(result.error);
    else showToast(t('company.invites.sent', { email: member.email }));
  }

  if (invite === undefined) return <QueryPlaceholder query={query} />;
  return (
    <Card>
      {invite && !invite.isExpired ? (
        <InviteCode invite={invite} />
      ) : (
        <Banner
          tone="warning"
          message={t(invite ? 'company.invites.expiredMessage' : 'company.invites.accountDeleted')}
        />
      )}
      <Row>
        <Button
          variant="tinted"
          size="small"
          label={t(invite ? 'company.invites.resend' : 'company.invites.send')}
          isBusy={isResending}
          onPress={handleResend}
          style={layoutStyles.flexible}
        />
        {invite && <RevokeButton member={member} />}
      </Row>
    </Card>
  );
}
