import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  TimesheetDetail,
  TimesheetFilter,
  TimesheetRecord,
  TimesheetSummary,
} from '@shiftlark/domain/schemas/timesheets';
import type { DateRange } from '@shiftlark/domain/time/units';
import { baseApi } from './base';
import { definePagedQuery, type Cursor } from './paging';

/** What a timesheet is derived from, besides clocks. */
const SOURCE_TAGS = [
  'shifts',
  'inconsistencies',
  'requests',
  'holidays',
  'members',
  'teams',
  'company',
] as const;

export const { useListTimesheetsInfiniteQuery, useGetTimesheetSummaryQuery, useGetTimesheetQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listTimesheets: build.infiniteQuery<Page<TimesheetRecord>, TimesheetFilter, Cursor>({
        ...definePagedQuery('/timesheets'),
        providesTags: ['clocks', ...SOURCE_TAGS],
      }),
      getTimesheetSummary: build.query<TimesheetSummary, TimesheetFilter>({
        query: (query) => ({ path: '/timesheets/summary', query }),
        providesTags: ['clocks', ...SOURCE_TAGS],
      }),
      getTimesheet: build.query<TimesheetDetail, DateRange & { memberId: string }>({
        query: ({ memberId, ...query }) => ({ path: `/timesheets/${memberId}`, query }),
        providesTags: (_timesheet, _error, { memberId }) => [
          { type: 'clocks', id: memberId },
          ...SOURCE_TAGS,
        ],
      }),
    }),
  });
