import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDownloadFileMutation } from '../../api/files';
import { useSignOutEverywhereMutation } from '../../api/privacy';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../services/feedback';
import { useAppDispatch } from '../../store/hooks';
import { sessionEnded } from '../../store/session';
import { useHue } from '../../theme/theme';
import { useUnsentClocksWarning } from '../profile/useUnsentClocksWarning';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hue = useHue();
  const unsentClocksWarning = useUnsentClocksWarning();
  const [downloadFile, { isLoading: isDownloading }] = useDownloadFileMutation();
  const [signOutEverywhere] = useSignOutEverywhereMutation();
  const [dialogName, setDialogName] = useState<'signOut' | 'delete'>();
  const closeDialog = (): void => setDialogName(undefined);

  function downloadData(): void {
    if (!isDownloading) downloadFile({ path: '/me/data' }).unwrap().catch(showErrorToast);
  }

  async function endAllSessions(): Promise<void> {
    await signOutEverywhere().unwrap();
    dispatch(sessionEnded());
  }

  return (
    <Section title={t('privacy.account')}>
      <RowGroup>
        <ListRow
          icon="download"
          title={t('privacy.download.action')}
          hint={t('privacy.download.hint')}
          trailing={
            isDownloading ? (
              <ActivityIndicator aria-label={t('common.loading')} color={hue.text} />
            ) : undefined
          }
          onPress={downloadData}
        />
        <ListRow
          icon="power"
          title={t('privacy.signOut.action')}
          hint={t('privacy.signOut.hint')}
          onPress={() => setDialogName('signOut')}
        />
        <ListRow
          icon="trash"
          hue="negative"
          title={t('privacy.deletion.action')}
          hint={t('privacy.deletion.hint')}
          onPress={() => setDialogName('delete')}
        />
      </RowGroup>
      {dialogName === 'signOut' && (
        <ConfirmDialog
          isDestructive
          icon="power"
          title={t('privacy.signOut.title')}
          message={t('privacy.signOut.message')}
          confirmLabel={t('profile.signOut')}
          onConfirm={endAllSessions}
          onClose={closeDialog}
        >
          {unsentClocksWarning}
        </ConfirmDialog>
      )}
      {dialogName === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </Section>
  );
}
