import type { Page } from '@shiftlark/domain/schemas/common';
import type { Member, MemberQuery } from '@shiftlark/domain/schemas/members';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export const { useListMembersInfiniteQuery, useGetMemberQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.infiniteQuery<Page<Member>, Filter<MemberQuery>, Cursor>({
      ...definePagedQuery('/members'),
      providesTags: ['members', 'teams'],
    }),
    getMember: build.query<Member, string>({
      query: (memberId) => ({ path: `/members/${memberId}` }),
      providesTags: ['members', 'teams'],
    }),
  }),
});
