import type { Page } from '@shiftlark/domain/schemas/common';
import type { Shift, ShiftQuery } from '@shiftlark/domain/schemas/shift';
import { baseApi } from './base';

export const { useListShiftsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listShifts: build.query<Shift[], ShiftQuery>({
      query: (query) => ({ path: '/shifts', query }),
      transformResponse: (page: Page<Shift>) => page.items,
      providesTags: ['shifts'],
    }),
  }),
});
