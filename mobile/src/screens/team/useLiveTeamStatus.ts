import { useIsFocused } from '@react-navigation/native';
import { getMemberStatus } from '@shiftlark/domain/attendance/member-status';
import { memoize } from '@shiftlark/domain/memoize';
import type { TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import { MINUTE_MS, SECOND_MS, type EpochMs } from '@shiftlark/domain/time/units';
import { useEffect, useMemo } from 'react';
import type { QueryState } from '../../api/query-state';
import { subscribeToClocks, useGetTeamStatusQuery } from '../../api/team-status';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../store/hooks';
import { useIsSocketDown } from './useIsSocketDown';

const FALLBACK_POLLING_INTERVAL_MS = 5 * SECOND_MS;
/** A server loses events while it reconnects to its database, although its sockets stay open. */
const RESYNC_INTERVAL_MS = MINUTE_MS;

interface LiveTeamStatus {
  query: QueryState<unknown>;
  /** With their states at `now`. Undefined until loaded. */
  items: TeamStatusItem[] | undefined;
  now: EpochMs;
  isSocketDown: boolean;
}

/** Follows clocks and the time while the screen is focused, and otherwise keeps its last result. */
export function useLiveTeamStatus(): LiveTeamStatus {
  const dispatch = useAppDispatch();
  const { company } = useMembership();
  const isFocused = useIsFocused();
  const isSocketDown = useIsSocketDown();
  const query = useGetTeamStatusQuery(undefined, {
    skip: !isFocused,
    refetchOnMountOrArgChange: true,
    pollingInterval: isSocketDown ? FALLBACK_POLLING_INTERVAL_MS : RESYNC_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { data } = query;
  useEffect(() => (isFocused ? subscribeToClocks(dispatch) : undefined), [dispatch, isFocused]);

  const now = useNow(MINUTE_MS, { isPaused: !isFocused }) + (data?.serverOffsetMs ?? 0);
  // Memoized by item, so that a clock recomputes and renders one row.
  const updateStatus = useMemo(
    () => memoize((item: TeamStatusItem) => ({ ...item, ...getMemberStatus(item, company, now) })),
    [company, now],
  );
  const items = useMemo(() => data?.items.map(updateStatus), [data, updateStatus]);
  return { query, items, now, isSocketDown };
}
