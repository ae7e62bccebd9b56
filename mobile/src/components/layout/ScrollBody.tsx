import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { toFailure } from '../../services/failure';
import { ErrorBanner } from '../Banner';
import { Skeleton } from '../Skeleton';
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

/** The part of an RTK Query hook's result that these components read. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

/** The body of a screen that shows one query, with its loading and error states. */
export function QueryBody<Data>({
  ref,
  query,
  children,
}: {
  ref?: Ref<ScrollView>;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  // Cached data stays visible through a network error, but not once its record is gone.
  const isGone = query.error !== undefined && toFailure(query.error).status === 404;
  const data = isGone ? undefined : query.currentData;
  return (
    <ScrollBody ref={ref} onRefresh={query.refetch}>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {data === undefined ? !query.error && <Skeleton /> : children(data)}
    </ScrollBody>
  );
}
