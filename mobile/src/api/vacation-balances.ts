import type { Resource } from '@shiftlark/domain/realtime';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  MemberAllowance,
  NewVacationAdjustment,
  VacationAdjustment,
  VacationBalance,
  VacationBalanceDetail,
  VacationBalanceQuery,
  VacationCost,
  VacationCostQuery,
} from '@shiftlark/domain/schemas/vacation-balance';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

/** Balances and costs are derived from these resources. */
const BALANCE_TAGS: Resource[] = ['vacationBalances', 'requests', 'holidays', 'company'];

export const {
  useGetVacationBalanceQuery,
  useListVacationBalancesInfiniteQuery,
  useGetVacationCostQuery,
  useSetMemberAllowanceMutation,
  useCreateVacationAdjustmentMutation,
  useRemoveVacationAdjustmentMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getVacationBalance: build.query<VacationBalanceDetail, { memberId: string; year?: number }>({
      query: ({ memberId, ...query }) => ({ path: `/members/${memberId}/vacation-balance`, query }),
      providesTags: BALANCE_TAGS,
    }),
    listVacationBalances: build.infiniteQuery<
      Page<VacationBalance>,
      Filter<VacationBalanceQuery>,
      Cursor
    >({
      ...definePagedQuery('/vacation-balances'),
      providesTags: [...BALANCE_TAGS, 'members'],
    }),
    getVacationCost: build.query<VacationCost, VacationCostQuery>({
      query: (query) => ({ path: '/vacation-cost', query }),
      providesTags: BALANCE_TAGS,
    }),
    setMemberAllowance: build.mutation<MemberAllowance, MemberAllowance & { memberId: string }>({
      query: ({ memberId, ...body }) => ({
        method: 'PUT',
        path: `/members/${memberId}/vacation-allowance`,
        body,
      }),
      invalidatesTags: ['vacationBalances'],
    }),
    createVacationAdjustment: build.mutation<VacationAdjustment, NewVacationAdjustment>({
      query: (body) => ({ method: 'POST', path: '/vacation-adjustments', body }),
      invalidatesTags: ['vacationBalances'],
    }),
    removeVacationAdjustment: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/vacation-adjustments/${id}` }),
      invalidatesTags: ['vacationBalances'],
    }),
  }),
});
