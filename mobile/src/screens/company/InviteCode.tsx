import type { Invite } from '@shiftlark/domain/schemas/invites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Stack';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { useMembership } from '../../hooks/useMembership';
import { API_URL } from '../../services/api-url';
import { showErrorToast, showToast } from '../../services/feedback';
import { copyText, hasShareSheet, shareText } from '../../services/share';
import { radii, spacing } from '../../theme/metrics';
import { useHue } from '../../theme/theme';

/** A valid invite's code, and the button that shares it with the steps to join. */
export function InviteCode({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const hue = useHue();
  const { company } = useMembership();
  const { formatCompanyDate } = useCompanyTime();
  const date = formatCompanyDate(invite.expiresAt);

  async function shareInvite(): Promise<void> {
    const message = t('company.invites.shareMessage', {
      companyName: company.name,
      appUrl: `${API_URL}/app`,
      email: invite.email,
      code: invite.code,
      date,
    });
    if (hasShareSheet) return shareText(message);
    await copyText(message);
    showToast(t('company.invites.copied'));
  }

  return (
    <>
      <Column gap="xs" style={[styles.code, { backgroundColor: hue.fill }]}>
        <AppText variant="caption" color="mutedOnFill" isCentered>
          {t('auth.inviteCode')}
        </AppText>
        <AppText
          variant="display"
          isCentered
          isTabular
          selectable
          style={[styles.characters, { color: hue.text }]}
        >
          {invite.code}
        </AppText>
        <AppText variant="hint" color="mutedOnFill" isCentered>
          {t('company.invites.validUntil', { date })}
        </AppText>
      </Column>
      <Button
        icon={hasShareSheet ? 'share-outline' : 'copy-outline'}
        label={t(hasShareSheet ? 'company.invites.share' : 'company.invites.copy')}
        onPress={() => shareInvite().catch(showErrorToast)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { padding: spacing.lg, borderRadius: radii.input },
  characters: { letterSpacing: 2 },
});
