import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  Deactivation,
  Member,
  MemberChange,
  MemberQuery,
} from '@shiftlark/domain/schemas/members';
import { baseApi } from './base';
import { ORGANIZATION_TAGS } from './company';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export const {
  useListMembersInfiniteQuery,
  useGetMemberQuery,
  useChangeMemberMutation,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.infiniteQuery<Page<Member>, Filter<MemberQuery>, Cursor>({
      ...definePagedQuery('/members'),
      providesTags: ['members', 'teams'],
    }),
    getMember: build.query<Member, string>({
      query: (memberId) => ({ path: `/members/${memberId}` }),
      providesTags: ['members', 'teams'],
    }),
    changeMember: build.mutation<Member, MemberChange & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/members/${id}`, body }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    deactivateMember: build.mutation<Member, Deactivation & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/members/${id}/deactivate`, body }),
      invalidatesTags: [...ORGANIZATION_TAGS, 'shifts'],
    }),
    reactivateMember: build.mutation<Member, string>({
      query: (id) => ({ method: 'POST', path: `/members/${id}/reactivate` }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
  }),
});
