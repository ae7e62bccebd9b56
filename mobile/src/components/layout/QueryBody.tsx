import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { QueryState } from '../../api/query-state';
import { isNotFound } from '../../services/failure';
import { ErrorBanner } from '../Banner';
import { Skeleton } from '../Skeleton';
import { ScrollBody } from './ScrollBody';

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
  const data = isNotFound(query.error) ? undefined : query.currentData;
  return (
    <ScrollBody ref={ref} onRefresh={query.refetch}>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {data === undefined ? !query.error && <Skeleton /> : children(data)}
    </ScrollBody>
  );
}
