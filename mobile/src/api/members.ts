import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import { MAX_ROSTER_MEMBER_COUNT } from '@shiftlark/domain/roster/limits';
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
  useLazyListMemberIdsQuery,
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
    /** Stops paging once past `MAX_ROSTER_MEMBER_COUNT`, since validation refuses that selection. */
    listMemberIds: build.query<string[], Filter<MemberQuery>>({
      async queryFn(filter, _api, _options, sendQuery) {
        const memberIds: string[] = [];
        let cursor: Cursor = null;
        do {
          const query = { ...filter, cursor, limit: MAX_PAGE_SIZE };
          const { data, error } = await sendQuery({ path: '/members', query });
          if (error) return { error };
          const page = data as Page<Member>;
          memberIds.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        } while (cursor && memberIds.length <= MAX_ROSTER_MEMBER_COUNT);
        return { data: memberIds };
      },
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
