import type { ReactNode } from 'react';
import type { QueryState } from '../api/query-state';
import { ErrorBanner } from './Banner';
import { Skeleton } from './Skeleton';

/** Shown in place of a query's data until it has loaded: its error, or else a skeleton. */
export function QueryPlaceholder({
  query,
  rowCount = 1,
}: {
  query: QueryState<unknown>;
  rowCount?: number;
}): ReactNode {
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  return <Skeleton rowCount={rowCount} />;
}
