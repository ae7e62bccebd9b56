import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser's tab and history entry while its screen is focused. For the web only. */
export function DocumentTitle({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return isFocused && <title>{`${title} · ${t('common.appName')}`}</title>;
}
