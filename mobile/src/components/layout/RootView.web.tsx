import { useEffect, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { Column } from './Stack';

// Off by default in a browser, where the controls of inactive tabs would stay in the tab order.
enableScreens();

/** react-native-web handles Space for the button role only. */
function clickOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=checkbox], [role=radio], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** A browser has a keyboard to handle, and no navigation gestures. */
export function RootView({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    document.addEventListener('keydown', clickOnSpace);
    return () => document.removeEventListener('keydown', clickOnSpace);
  }, []);

  return <Column isFlexible>{children}</Column>;
}
