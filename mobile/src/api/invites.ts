import type { Page } from '@shiftlark/domain/schemas/common';
import type { Invite, InviteQuery } from '@shiftlark/domain/schemas/invites';
import type { MemberInput } from '@shiftlark/domain/schemas/members';
import { baseApi } from './base';
import { ORGANIZATION_TAGS } from './company';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export const {
  useListInvitesInfiniteQuery,
  useFindInviteQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.infiniteQuery<Page<Invite>, Filter<InviteQuery>, Cursor>({
      ...definePagedQuery('/invites'),
      providesTags: ['invites'],
    }),
    findInvite: build.query<Invite | null, string>({
      query: (memberId) => ({ path: '/invites', query: { memberId } }),
      transformResponse: (page: Page<Invite>) => page.items[0] ?? null,
      providesTags: ['invites'],
    }),
    createInvite: build.mutation<Invite, MemberInput>({
      query: (body) => ({ method: 'POST', path: '/invites', body }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    resendInvite: build.mutation<Invite, string>({
      query: (memberId) => ({ method: 'POST', path: `/invites/${memberId}/resend` }),
      invalidatesTags: ['invites'],
    }),
    revokeInvite: build.mutation<null, string>({
      query: (memberId) => ({ method: 'DELETE', path: `/invites/${memberId}` }),
      invalidatesTags: [...ORGANIZATION_TAGS, 'shifts'],
    }),
  }),
});
