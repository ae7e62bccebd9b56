import { applyClocks } from '@shiftlark/domain/attendance/team-status';
import type { RealtimePayloads } from '@shiftlark/domain/realtime';
import type { TeamStatus, TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import { MINUTE_MS } from '@shiftlark/domain/time/units';
import { current } from '@reduxjs/toolkit';
import { socket } from '../services/socket';
import type { AppDispatch } from '../store/store';
import { baseApi } from './base';
import { createEventThrottle } from './event-throttle';

const UPDATE_INTERVAL_MS = 500;

type PublishedClock = RealtimePayloads['clocks'];

interface CachedTeamStatus {
  items: TeamStatusItem[];
  /** The server's time minus the device's, in whole minutes so that latency does not change it. */
  serverOffsetMs: number;
}

/** Returns a function that removes the listener. */
function addClockListener(listener: (clocks: PublishedClock[]) => void): () => void {
  socket.on('clocks', listener);
  return () => void socket.off('clocks', listener);
}

const teamStatusApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTeamStatus: build.query<CachedTeamStatus, void>({
      async queryFn(_argument, _api, _options, baseQuery) {
        // The response can be older than a clock that is published while it is in flight.
        const concurrentClocks: PublishedClock[] = [];
        const removeListener = addClockListener((clocks) => concurrentClocks.push(...clocks));
        const { data, error } = await baseQuery({ path: '/team-status' });
        removeListener();
        if (error) return { error };

        const { items, asOf } = data as TeamStatus;
        const serverOffsetMs = Math.round((Date.parse(asOf) - Date.now()) / MINUTE_MS) * MINUTE_MS;
        return { data: { items: applyClocks(items, concurrentClocks), serverOffsetMs } };
      },
      providesTags: [
        'clocks',
        'shifts',
        'inconsistencies',
        'requests',
        'members',
        'teams',
        'company',
      ],
    }),
  }),
});

export const { useGetTeamStatusQuery } = teamStatusApi;

/** Applies published clocks to the cached team status, until the returned function is called. */
export function subscribeToClocks(dispatch: AppDispatch): () => void {
  function updateItems(clocks: PublishedClock[]): void {
    dispatch(
      teamStatusApi.util.updateQueryData('getTeamStatus', undefined, (draft) => {
        // `current` avoids creating a draft proxy for each of thousands of items.
        const items = current(draft.items);
        applyClocks(items, clocks).forEach((item, index) => {
          if (item !== items[index]) draft.items[index] = item;
        });
      }),
    );
  }
  const throttle = createEventThrottle(updateItems, { intervalMs: UPDATE_INTERVAL_MS });
  const removeListener = addClockListener(throttle.addPayloads);
  return () => {
    removeListener();
    throttle.cancelTimer();
  };
}
