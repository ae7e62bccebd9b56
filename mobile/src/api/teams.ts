import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NewTeam, Team, TeamChange } from '@shiftlark/domain/schemas/teams';
import { baseApi } from './base';
import { ORGANIZATION_TAGS } from './company';

export const {
  useListTeamsQuery,
  useGetTeamQuery,
  useCreateTeamMutation,
  useChangeTeamMutation,
  useDeleteTeamMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTeams: build.query<Team[], void>({
      query: () => ({ path: '/teams', query: { limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Team>) => page.items,
      providesTags: ['teams', 'members'],
    }),
    getTeam: build.query<Team, string>({
      query: (id) => ({ path: `/teams/${id}` }),
      providesTags: ['teams', 'members'],
    }),
    createTeam: build.mutation<Team, NewTeam>({
      query: (body) => ({ method: 'POST', path: '/teams', body }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    changeTeam: build.mutation<Team, TeamChange & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/teams/${id}`, body }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
    deleteTeam: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/teams/${id}` }),
      invalidatesTags: ORGANIZATION_TAGS,
    }),
  }),
});
