import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sign-out';
import { UnsentClocksWarning } from './UnsentClocksWarning';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsentClocks = useAppSelector(({ clockQueue }) => clockQueue.clocks.length > 0);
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
          {hasUnsentClocks && <UnsentClocksWarning />}
        </ConfirmDialog>
      )}
    </>
  );
}
