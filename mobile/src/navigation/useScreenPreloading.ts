import { useDeferredValue, useEffect } from 'react';
import type { AvailableScreens } from './available-screens';

/** Evaluates the screens' modules after the first screen has rendered, one in each task, so that no tap has to. */
export function useScreenPreloading(screens: AvailableScreens): void {
  const deferredScreens = useDeferredValue<AvailableScreens>(screens, { tabs: [], stack: [] });

  useEffect(() => {
    const queue = [...deferredScreens.tabs, ...deferredScreens.stack];
    let timer = setTimeout(loadNextScreen);
    function loadNextScreen(): void {
      if (queue.shift()?.getComponent()) timer = setTimeout(loadNextScreen);
    }
    return () => clearTimeout(timer);
  }, [deferredScreens]);
}
