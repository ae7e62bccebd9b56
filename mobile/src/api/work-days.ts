import type { Page } from '@shiftlark/domain/schemas/common';
import type { WorkDayQuery, WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import { baseApi } from './base';

export const { useListWorkDaysQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listWorkDays: build.query<WorkDayRecord[], Required<WorkDayQuery>>({
      query: (query) => ({ path: '/work-days', query }),
      transformResponse: (page: Page<WorkDayRecord>) => page.items,
      // The id lets a new clock refetch its own member's days and no one else's.
      providesTags: (_days, _error, { memberId }) => [
        { type: 'clocks', id: memberId },
        'shifts',
        'inconsistencies',
        'requests',
        'company',
      ],
    }),
  }),
});
