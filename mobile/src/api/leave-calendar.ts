import type { LeaveCalendar, LeaveCalendarQuery } from '@shiftlark/domain/schemas/leave-calendar';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export const { useGetLeaveCalendarInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLeaveCalendar: build.infiniteQuery<LeaveCalendar, Filter<LeaveCalendarQuery>, Cursor>({
      ...definePagedQuery('/leave-calendar'),
      providesTags: ['requests', 'holidays', 'members'],
    }),
  }),
});
