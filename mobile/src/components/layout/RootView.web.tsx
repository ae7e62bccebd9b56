// A browser has no navigation gestures to handle.
import type { ReactNode } from 'react';
import { Column } from './Stack';

export function RootView({ children }: { children: ReactNode }): ReactNode {
  return <Column isFlexible>{children}</Column>;
}
