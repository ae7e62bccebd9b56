import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/feedback';
import type { AvailableScreens } from './available-screens';
import { navigationRef } from './navigate';

/** Says why the open screen closed when a change of role or modules removes it from `screens`. */
export function useRemovedScreenNotice({ tabs, stack }: AvailableScreens): void {
  const { t } = useTranslation();
  const openScreenName = useRef<string>(undefined);

  useEffect(() => {
    function recordOpenScreen(): void {
      if (navigationRef.isReady()) openScreenName.current = navigationRef.getCurrentRoute()?.name;
    }
    recordOpenScreen();
    return navigationRef.addListener('state', recordOpenScreen);
  }, []);

  // This runs before the navigator reports its state without the removed screen.
  useEffect(() => {
    const name = openScreenName.current;
    if (name && ![...tabs, ...stack].some((screen) => screen.name === name))
      showToast(t('navigation.screenRemoved'), 'info');
  }, [tabs, stack, t]);
}
