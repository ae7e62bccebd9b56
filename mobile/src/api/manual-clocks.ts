import type { ClockEvent, ManualClock } from '@shiftlark/domain/schemas/clock-events';
import { baseApi } from './base';

export const { useAddManualClockMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    addManualClock: build.mutation<ClockEvent, ManualClock>({
      query: (clock) => ({
        method: 'POST',
        path: '/clock-events',
        body: { ...clock, source: 'manual' },
      }),
      invalidatesTags: ['clocks', 'inconsistencies'],
    }),
  }),
});
