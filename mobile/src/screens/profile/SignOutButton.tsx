import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sign-out';
import { useUnsentClocksWarning } from './useUnsentClocksWarning';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentClocksWarning = useUnsentClocksWarning();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        hue="negative"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="log-out"
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.signOut')}
          onConfirm={() => dispatch(signOut)}
          onClose={() => setIsConfirming(false)}
        >
          {unsentClocksWarning}
        </ConfirmDialog>
      )}
    </>
  );
}
