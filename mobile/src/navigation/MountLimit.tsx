import { usePreventRemoveContext, useRoute, type NavigationState } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

const MAX_MOUNTED_ROUTE_COUNT = 8;

export const StackRoutesContext = createContext<NavigationState['routes']>([]);

/**
 * Unmounts a screen that is deep in the stack, unless it has unsaved input. The side rail pushes
 * without limit, and every mounted screen keeps refetching its queries.
 */
export function MountLimit({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const isOverLimit = useContext(StackRoutesContext)
    .slice(0, -MAX_MOUNTED_ROUTE_COUNT)
    .some((route) => route.key === key || route.state?.routes.some((tab) => tab.key === key));
  const hasUnsavedInput = usePreventRemoveContext().preventedRoutes[key]?.preventRemove;
  return isOverLimit && !hasUnsavedInput ? null : children;
}
