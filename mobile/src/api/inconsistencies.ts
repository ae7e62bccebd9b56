import type { Resource } from '@shiftlark/domain/realtime';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  BulkArchive,
  Inconsistency,
  InconsistencyDetail,
  InconsistencyQuery,
  ListedInconsistency,
} from '@shiftlark/domain/schemas/inconsistencies';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

/** Findings are derived from clocks and shifts, and reporting lines decide which items show. */
const READ_TAGS: Resource[] = ['inconsistencies', 'clocks', 'shifts', 'members'];

export const {
  useListInconsistenciesInfiniteQuery,
  useGetInconsistencyQuery,
  useArchiveInconsistenciesMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInconsistencies: build.infiniteQuery<
      Page<ListedInconsistency>,
      Filter<InconsistencyQuery>,
      Cursor
    >({
      ...definePagedQuery('/inconsistencies'),
      providesTags: READ_TAGS,
    }),
    getInconsistency: build.query<InconsistencyDetail, string>({
      query: (id) => ({ path: `/inconsistencies/${encodeURIComponent(id)}` }),
      providesTags: READ_TAGS,
    }),
    archiveInconsistencies: build.mutation<Page<Inconsistency>, BulkArchive>({
      query: (body) => ({ method: 'POST', path: '/inconsistencies/archive', body }),
      invalidatesTags: ['inconsistencies'],
    }),
  }),
});
