import type { Page } from '@shiftlark/domain/schemas/common';
import type { ApiRequest } from '../services/http';

export type Cursor = string | null;

/** A list route's query without its paging fields. */
export type Filter<Query> = Partial<Omit<Query, 'cursor' | 'limit'>>;

interface PagedQueryDefinition {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam(lastPage: Page<unknown>): Cursor;
  };
  query(input: { queryArg: object; pageParam: Cursor }): ApiRequest;
}

/** The shared part of a `build.infiniteQuery<Page<Item>, Filter, Cursor>` endpoint. */
export function definePagedQuery(path: string): PagedQueryDefinition {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({ path, query: { ...queryArg, cursor: pageParam } }),
  };
}
