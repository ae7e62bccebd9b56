import { MEMBER_STATES } from '@shiftlark/domain/attendance/member-status';
import { isOverdue, sortByState } from '@shiftlark/domain/attendance/team-status';
import { memoize } from '@shiftlark/domain/memoize';
import { idSchema } from '@shiftlark/domain/schemas/common';
import { normalizeSearchText } from '@shiftlark/domain/search';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/layout/Screen';
import { QueryList } from '../../components/lists/QueryList';
import { PeopleSearch } from '../../components/people/PeopleSearch';
import { TimezoneNote } from '../../components/TimezoneNote';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import { useParam } from '../../navigation/useParam';
import { socket } from '../../services/socket';
import { MemberStatusRow } from './MemberStatusRow';
import { useLiveTeamStatus } from './useLiveTeamStatus';

const stateSchema = z.enum(MEMBER_STATES);

function useEmptyState(): EmptyStateProps {
  const { t } = useTranslation();
  const canInvite = useCanOpenScreen()('People');
  return {
    icon: 'people',
    title: t('team.empty.title'),
    hint: t(canInvite ? 'team.empty.adminHint' : 'team.empty.managerHint'),
    action: canInvite
      ? { label: t('team.empty.invite'), onPress: () => openScreen('People') }
      : undefined,
  };
}

export function TeamDashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, items, now, isSocketDown } = useLiveTeamStatus();
  const emptyState = useEmptyState();
  const [listedState, setListedState] = useParam('status', stateSchema);
  const [selectedState, selectState] = useOptimisticValue(listedState, setListedState);
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const [search, setSearch] = useState('');
  const [normalizeName] = useState(() => memoize(normalizeSearchText));

  // Deferred, so that a keystroke shows before the list's new rows are rendered.
  const searchText = useDeferredValue(normalizeSearchText(search));
  const teamItems = useMemo(
    () => items && sortByState(items.filter((item) => !teamId || item.teamId === teamId)),
    [items, teamId],
  );
  const visibleItems = useMemo(
    () =>
      teamItems
        ?.filter((item) => !listedState || item.state === listedState)
        .filter((item) => !searchText || normalizeName(item.displayName).includes(searchText)),
    [teamItems, listedState, searchText, normalizeName],
  );
  const isFiltered = Boolean(listedState || teamId || searchText);

  function getSummary(): string {
    if (!teamItems) return t('common.today');
    const peopleText = t('common.peopleCount', { count: teamItems.length });
    const count = teamItems.filter(isOverdue).length;
    return count > 0 ? `${peopleText} · ${t('team.overdueCount', { count })}` : peopleText;
  }

  function retryConnection(): void {
    // Disconnecting first cancels the socket's backoff.
    socket.disconnect().connect();
    query.refetch();
  }

  return (
    <Screen
      title={t('navigation.destinations.TeamDashboard')}
      subtitle={getSummary()}
      actions={[
        {
          icon: 'warning-outline',
          label: t('navigation.destinations.Inconsistencies'),
          onPress: () => openScreen('Inconsistencies'),
        },
        {
          icon: 'add',
          label: t('navigation.destinations.AddClock'),
          onPress: () => openScreen('AddClock'),
        },
      ]}
      stats={MEMBER_STATES.map((state) => ({
        label: t(`team.stateCounts.${state}`),
        value: teamItems?.filter((item) => item.state === state).length,
        isSelected: state === selectedState,
        onPress: () => selectState(state === selectedState ? undefined : state),
      }))}
    >
      <QueryList
        query={query}
        items={visibleItems}
        getKey={(item) => item.memberId}
        renderItem={(item) => <MemberStatusRow item={item} now={now} />}
        isFiltered={isFiltered}
        empty={emptyState}
        header={
          <>
            {isSocketDown && !query.error && (
              <Banner
                tone="warning"
                icon="cloud-offline"
                message={t('team.socketDown')}
                action={{ label: t('common.retry'), onPress: retryConnection }}
              />
            )}
            <PeopleSearch
              search={search}
              teamId={teamId}
              onSearchChange={setSearch}
              onTeamChange={setTeamId}
            />
            <TimezoneNote />
          </>
        }
        // The viewer is always listed, so one row means that nobody reports to them.
        ListFooterComponent={
          items?.length === 1 && !isFiltered ? <EmptyState {...emptyState} /> : null
        }
      />
    </Screen>
  );
}
