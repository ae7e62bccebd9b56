import type { Allocation } from '@shiftlark/domain/schemas/allocations';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  DocumentQuery,
  DocumentSummary,
  EmployeeDocument,
} from '@shiftlark/domain/schemas/documents';
import type { MemberQuery } from '@shiftlark/domain/schemas/members';
import type { Policy } from '@shiftlark/domain/schemas/policies';
import type { MemberRecord, RecordQuery } from '@shiftlark/domain/schemas/records';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export type RecordResource = 'documents' | 'policies' | 'allocations';

export interface RecordKey {
  resource: RecordResource;
  id: string;
}

/** A record carries its member's name, and an expiry status that depends on the company's lead days. */
const RELATED_TAGS = ['members', 'company'] as const;

export const {
  useListDocumentsInfiniteQuery,
  useListDocumentSummariesInfiniteQuery,
  useListPoliciesInfiniteQuery,
  useListAllocationsInfiniteQuery,
  useGetDocumentQuery,
  useGetPolicyQuery,
  useGetAllocationQuery,
  useCreateRecordMutation,
  useChangeRecordMutation,
  useDeleteRecordMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.infiniteQuery<Page<EmployeeDocument>, Filter<DocumentQuery>, Cursor>({
      ...definePagedQuery('/documents'),
      providesTags: ['documents', ...RELATED_TAGS],
    }),
    listDocumentSummaries: build.infiniteQuery<Page<DocumentSummary>, Filter<MemberQuery>, Cursor>({
      ...definePagedQuery('/documents/summaries'),
      providesTags: ['documents', 'teams', ...RELATED_TAGS],
    }),
    listPolicies: build.infiniteQuery<Page<Policy>, Filter<RecordQuery>, Cursor>({
      ...definePagedQuery('/policies'),
      providesTags: ['policies', ...RELATED_TAGS],
    }),
    listAllocations: build.infiniteQuery<Page<Allocation>, Filter<RecordQuery>, Cursor>({
      ...definePagedQuery('/allocations'),
      providesTags: ['allocations', ...RELATED_TAGS],
    }),
    getDocument: build.query<EmployeeDocument, string>({
      query: (id) => ({ path: `/documents/${id}` }),
      providesTags: ['documents', ...RELATED_TAGS],
    }),
    getPolicy: build.query<Policy, string>({
      query: (id) => ({ path: `/policies/${id}` }),
      providesTags: ['policies', ...RELATED_TAGS],
    }),
    getAllocation: build.query<Allocation, string>({
      query: (id) => ({ path: `/allocations/${id}` }),
      providesTags: ['allocations', ...RELATED_TAGS],
    }),
    createRecord: build.mutation<MemberRecord, { resource: RecordResource; body: object }>({
      query: ({ resource, body }) => ({ method: 'POST', path: `/${resource}`, body }),
      invalidatesTags: (_record, _error, { resource }) => [resource],
    }),
    changeRecord: build.mutation<MemberRecord, RecordKey & { body: object }>({
      query: ({ resource, id, body }) => ({ method: 'PATCH', path: `/${resource}/${id}`, body }),
      invalidatesTags: (_record, _error, { resource }) => [resource],
    }),
    deleteRecord: build.mutation<null, RecordKey>({
      query: ({ resource, id }) => ({ method: 'DELETE', path: `/${resource}/${id}` }),
      invalidatesTags: (_result, _error, { resource }) => [resource],
    }),
  }),
});
