import type { Resource } from '@shiftlark/domain/realtime';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NewRequest } from '@shiftlark/domain/schemas/new-request';
import type {
  BulkApprovalResult,
  RequestDetail,
  RequestQuery,
  RequestRecord,
} from '@shiftlark/domain/schemas/requests';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

/** Modules and reporting lines decide which requests show, and their `can*` flags. */
const READ_TAGS: Resource[] = ['requests', 'company', 'members', 'vacationBalances'];
const SUBMISSION_TAGS: Resource[] = ['requests', 'vacationBalances'];
/** An approval can also add or void a clock, and archive inconsistencies. */
const DECISION_TAGS: Resource[] = [...SUBMISSION_TAGS, 'alerts', 'clocks', 'inconsistencies'];

export const {
  useListRequestsInfiniteQuery,
  useGetRequestQuery,
  useCreateRequestMutation,
  useWithdrawRequestMutation,
  useApproveRequestMutation,
  useApproveRequestsMutation,
  useRejectRequestMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRequests: build.infiniteQuery<Page<RequestRecord>, Filter<RequestQuery>, Cursor>({
      ...definePagedQuery('/requests'),
      providesTags: READ_TAGS,
    }),
    getRequest: build.query<RequestDetail, string>({
      query: (id) => ({ path: `/requests/${encodeURIComponent(id)}` }),
      providesTags: READ_TAGS,
    }),
    createRequest: build.mutation<RequestRecord, NewRequest>({
      query: (body) => ({ method: 'POST', path: '/requests', body }),
      invalidatesTags: SUBMISSION_TAGS,
    }),
    withdrawRequest: build.mutation<RequestRecord, string>({
      query: (id) => ({ method: 'POST', path: `/requests/${id}/withdraw` }),
      invalidatesTags: SUBMISSION_TAGS,
    }),
    approveRequest: build.mutation<RequestRecord, string>({
      query: (id) => ({ method: 'POST', path: `/requests/${id}/approve` }),
      invalidatesTags: DECISION_TAGS,
    }),
    approveRequests: build.mutation<BulkApprovalResult, string[]>({
      query: (ids) => ({ method: 'POST', path: '/requests/approve', body: { ids } }),
      invalidatesTags: DECISION_TAGS,
    }),
    rejectRequest: build.mutation<RequestRecord, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/requests/${id}/reject`, body }),
      invalidatesTags: DECISION_TAGS,
    }),
  }),
});
