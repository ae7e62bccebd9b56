import type { ClockDetail, ClockEvent, ManualClock } from '@shiftlark/domain/schemas/clock-events';
import { baseApi } from './base';

// Self clocks are posted by the clock queue, in store/clock-queue.
export const {
  useGetClockQuery,
  useAddManualClockMutation,
  useVoidClockMutation,
  useConfirmClockMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getClock: build.query<ClockDetail, string>({
      query: (id) => ({ path: `/clock-events/${id}` }),
      providesTags: ['clocks'],
    }),
    addManualClock: build.mutation<ClockEvent, ManualClock>({
      query: (clock) => ({
        method: 'POST',
        path: '/clock-events',
        body: { ...clock, source: 'manual' },
      }),
      invalidatesTags: ['clocks', 'inconsistencies'],
    }),
    voidClock: build.mutation<ClockDetail, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/clock-events/${id}/void`, body }),
      invalidatesTags: ['clocks', 'inconsistencies'],
    }),
    confirmClock: build.mutation<ClockDetail, string>({
      query: (id) => ({ method: 'POST', path: `/clock-events/${id}/confirm` }),
      invalidatesTags: ['clocks'],
    }),
  }),
});
