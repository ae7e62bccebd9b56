import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Team } from '@shiftlark/domain/schemas/teams';
import { baseApi } from './base';

export const { useListTeamsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTeams: build.query<Team[], void>({
      query: () => ({ path: '/teams', query: { limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Team>) => page.items,
      providesTags: ['teams', 'members'],
    }),
  }),
});
