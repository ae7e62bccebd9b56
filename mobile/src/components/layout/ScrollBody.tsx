import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useScrollContentStyle } from './content-width';
import { FormScrollView } from './FormScrollView';
import { useRefreshControl } from './useRefreshControl';

export function ScrollBody({
  ref,
  children,
  onRefresh,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  onRefresh?: () => unknown;
}): ReactNode {
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView
      ref={ref}
      tabIndex={0}

      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    >
      {children}
    </FormScrollView>
  );
}
