import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

/** Asks before the screen is left while `hasUnsavedInput` is true. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  // In a browser, a reload or a closed tab also drops the form.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return undefined;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedInput]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      icon="trash"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
