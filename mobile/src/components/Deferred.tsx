import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

interface DeferredProps {
  /** Drawn first. Defaults to an empty view that is marked as loading. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in an interruptible render, so that the current frame does not wait for them. */
export function Deferred({ fallback = <View aria-busy />, children }: DeferredProps): ReactNode {
  const shouldRenderChildren = useDeferredValue(true, false);
  return shouldRenderChildren ? children : fallback;
}
