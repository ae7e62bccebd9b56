import type { ReactNode } from 'react';
import type { QueryState } from '../../api/query-state';
import { QueryBody } from './QueryBody';
import { Screen } from './Screen';

/** Shown in place of a screen that cannot render until `query` has loaded. */
export function LoadingScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}): ReactNode {
  return (
    <Screen title={title}>
      <QueryBody query={query}>{() => null}</QueryBody>
    </Screen>
  );
}
