import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry while the calling screen is focused. */
export function useDocumentTitle(title: string): void {
  const appName = useTranslation().t('common.appName');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      const documentTitle = `${title} · ${appName}`;
      document.title = documentTitle;
      return () => {
        // A pushed screen sets its title before this one loses focus.
        if (document.title === documentTitle) document.title = appName;
      };
    }, [appName, title]),
  );
}
