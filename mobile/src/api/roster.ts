import type { Resource } from '@shiftlark/domain/realtime';
import type {
  RemovalSummary,
  RosterPattern,
  RosterRange,
  RosterSummary,
  WeekCopy,
} from '@shiftlark/domain/schemas/roster';
import type {
  MemberWeek,
  MemberWeekQuery,
  TeamWeek,
  TeamWeekQuery,
} from '@shiftlark/domain/schemas/roster-week';
import type { NewShift, Shift, ShiftChanges } from '@shiftlark/domain/schemas/shift';
import type { ApiRequest } from '../services/http';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

const WEEK_TAGS: Resource[] = ['shifts', 'requests', 'holidays', 'members'];
const SHIFT_WRITE_TAGS: Resource[] = ['shifts', 'vacationBalances'];

export interface BulkChange<Body> {
  body: Body;
  /** A preview gives the same summary and saves nothing. */
  isPreview: boolean;
}

interface BulkChangeDefinition {
  query(change: BulkChange<object>): ApiRequest;
  invalidatesTags(result: unknown, error: unknown, change: BulkChange<object>): Resource[];
}

function defineBulkChange(path: string): BulkChangeDefinition {
  return {
    query: ({ body, isPreview }) => ({
      method: 'POST',
      path: isPreview ? `${path}/preview` : path,
      body,
    }),
    invalidatesTags: (_result, _error, { isPreview }) => (isPreview ? [] : SHIFT_WRITE_TAGS),
  };
}

export const {
  useGetMemberWeekQuery,
  useGetTeamWeekInfiniteQuery,
  useCreateShiftMutation,
  useChangeShiftMutation,
  useRemoveShiftMutation,
  useApplyPatternMutation,
  useCopyWeekMutation,
  useClearRangeMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMemberWeek: build.query<MemberWeek, MemberWeekQuery>({
      query: (query) => ({ path: '/roster/week', query }),
      providesTags: WEEK_TAGS,
    }),
    getTeamWeek: build.infiniteQuery<TeamWeek, Filter<TeamWeekQuery>, Cursor>({
      ...definePagedQuery('/roster/team-week'),
      providesTags: WEEK_TAGS,
    }),
    createShift: build.mutation<Shift, NewShift>({
      query: (body) => ({ method: 'POST', path: '/shifts', body }),
      invalidatesTags: SHIFT_WRITE_TAGS,
    }),
    changeShift: build.mutation<Shift, ShiftChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/shifts/${id}`, body }),
      invalidatesTags: SHIFT_WRITE_TAGS,
    }),
    removeShift: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/shifts/${id}` }),
      invalidatesTags: SHIFT_WRITE_TAGS,
    }),
    applyPattern: build.mutation<RosterSummary, BulkChange<RosterPattern>>(
      defineBulkChange('/roster/pattern'),
    ),
    copyWeek: build.mutation<RosterSummary, BulkChange<WeekCopy>>(defineBulkChange('/roster/copy')),
    clearRange: build.mutation<RemovalSummary, BulkChange<RosterRange>>(
      defineBulkChange('/roster/clear'),
    ),
  }),
});
