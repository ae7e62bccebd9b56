import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  Holiday,
  HolidayArea,
  HolidayChanges,
  HolidayFill,
  HolidayFillResult,
  NewHoliday,
} from '@shiftlark/domain/schemas/holidays';
import { baseApi } from './base';

export const {
  useListHolidaysQuery,
  useListHolidayCountriesQuery,
  useListHolidayRegionsQuery,
  useCreateHolidayMutation,
  useChangeHolidayMutation,
  useRemoveHolidayMutation,
  useFillHolidaysMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHolidays: build.query<Page<Holiday>, number>({
      query: (year) => ({ path: '/holidays', query: { year } }),
      providesTags: ['holidays'],
    }),
    listHolidayCountries: build.query<Page<HolidayArea>, void>({
      query: () => ({ path: '/holidays/countries' }),
    }),
    listHolidayRegions: build.query<Page<HolidayArea>, string>({
      query: (country) => ({ path: `/holidays/countries/${country}/regions` }),
    }),
    createHoliday: build.mutation<Holiday, NewHoliday>({
      query: (body) => ({ method: 'POST', path: '/holidays', body }),
      invalidatesTags: ['holidays'],
    }),
    changeHoliday: build.mutation<Holiday, HolidayChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/holidays/${id}`, body }),
      invalidatesTags: ['holidays'],
    }),
    removeHoliday: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/holidays/${id}` }),
      invalidatesTags: ['holidays'],
    }),
    fillHolidays: build.mutation<HolidayFillResult, HolidayFill>({
      query: (body) => ({ method: 'POST', path: '/holidays/fill', body }),
      invalidatesTags: ['holidays'],
    }),
  }),
});
