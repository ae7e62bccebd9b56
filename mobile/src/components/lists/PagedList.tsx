import type { Page } from '@shiftlark/domain/schemas/common';
import { useMemo, type ReactNode } from 'react';
import type { QueryState } from '../../api/query-state';
import { Skeleton } from '../Skeleton';
import { QueryList, type ListProps } from './QueryList';

/** The part of an RTK Query infinite hook's result that `PagedList` reads. */
export interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The items of every loaded page, or undefined before the first. */
export function usePagedItems<Item>({ currentData }: PagedQueryState<Item>): Item[] | undefined {
  return useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
}

/** A `QueryList` that loads its next page near the end. */
export function PagedList<Item>({
  query,
  ...listProps
}: ListProps<Item> & { query: PagedQueryState<Item> }): ReactNode {
  const items = usePagedItems(query);
  const hasMoreItems = items !== undefined && query.hasNextPage && !query.error;
  return (
    <QueryList
      {...listProps}
      query={query}
      items={items}
      onEndReached={hasMoreItems ? () => query.fetchNextPage() : undefined}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
    />
  );
}
