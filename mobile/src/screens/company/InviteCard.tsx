import type { Member } from '@shiftlark/domain/schemas/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useFindInviteQuery,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../api/invites';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Skeleton } from '../../components/Skeleton';
import { showErrorToast, showToast } from '../../services/feedback';
import { InviteCode } from './InviteCode';

function RevokeButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function handleConfirm(): Promise<void> {
    await revokeInvite(member.id).unwrap();
    showToast(t('company.invites.revoked'));
  }

  return (
    <>
      <Button
        variant="tinted"
        hue="negative"
        size="small"
        label={t('company.invites.revoke')}
        onPress={() => setIsOpen(true)}
        style={layoutStyles.flexible}
      />
      {isOpen && (
        <ConfirmDialog
          isDestructive
          icon="close-circle"
          title={t('company.invites.revokeTitle')}
          message={t('company.invites.revokeMessage', { name: member.displayName })}
          confirmLabel={t('company.invites.revoke')}
          onConfirm={handleConfirm}
          onClose={() => setIsOpen(false)}
        >
          <Banner tone="warning" message={t('company.deactivation.shiftWarning')} />
        </ConfirmDialog>
      )}
    </>
  );
}

/** For an active member without an account. One who deleted their account has no invite. */
export function InviteCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { currentData: invite, error, refetch } = useFindInviteQuery(member.id);
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();

  async function handleResend(): Promise<void> {
    const result = await resendInvite(member.id);
    if (result.error) showErrorToast(result.error);
    else showToast(t('company.invites.sent', { email: member.email }));
  }

  if (invite === undefined)
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Skeleton rowCount={1} />;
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
