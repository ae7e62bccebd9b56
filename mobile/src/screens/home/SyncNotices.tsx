import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api/query-state';
import { Banner, ErrorBanner } from '../../components/Banner';
import { ParkedClockCard } from '../../components/clocks/ParkedClockCard';
import { isRetryable, toFailure } from '../../services/failure';
import { selectClockQueue } from '../../store/clock-queue/slice';
import { syncClockQueue } from '../../store/clock-queue/sync';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

function ConnectionNotice({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error || !isRetryable(toFailure(query.error)))
    return <ErrorBanner error={query.error} />;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={t('home.noConnection')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/** The state of the clock queue. `workDayQuery` is absent while the clock module is off. */
export function SyncNotices({ workDayQuery }: { workDayQuery?: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clocks, hasUnreadableClocks, lastSync } = useAppSelector(selectClockQueue);
  const parkedClocks = clocks.filter(({ syncState }) => syncState === 'parked');
  const [firstParkedClock] = parkedClocks;
  const pendingCount = clocks.length - parkedClocks.length;
  // A clock that syncs at the first attempt must not flash a notice.
  const isSyncDelayed = pendingCount > 0 && lastSync.consecutiveFailureCount > 0;
  const startSync = (): Promise<void> => dispatch(syncClockQueue());

  return (
    <>
      {isSyncDelayed && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          message={t('clocks.queue.pending', { count: pendingCount })}
          action={{ label: t('clocks.queue.syncNow'), onPress: startSync }}
        />
      )}
      {!isSyncDelayed && workDayQuery && <ConnectionNotice query={workDayQuery} />}
      {hasUnreadableClocks && (
        <Banner
          tone="danger"
          message={t('clocks.queue.unreadable')}
          action={{ label: t('common.retry'), onPress: startSync }}
        />
      )}
      {firstParkedClock && (
        <ParkedClockCard
          key={firstParkedClock.id}
          clock={firstParkedClock}
          title={t('clocks.queue.parked', { count: parkedClocks.length })}
        />
      )}
    </>
  );
}
