import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sign-out';
import { useUnsentClocksWarning } from './useUnsentClocksWarning';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentClocksWarning = useUnsentClocksWarning();

  return (
    <ConfirmButton
      variant="tinted"
      hue="negative"
      icon="power-outline"
      label={t('profile.signOut')}
      dialog={{
        isDestructive: true,
        icon: 'power',
        title: t('profile.signOutTitle'),
        message: t('profile.signOutMessage'),
      }}
      onConfirm={() => dispatch(signOut)}
    >
      {unsentClocksWarning}
    </ConfirmButton>
  );
}
