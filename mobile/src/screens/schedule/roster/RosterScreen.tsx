import { formatDate } from '@shiftlark/domain/format';
import { idSchema } from '@shiftlark/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTeamWeekInfiniteQuery } from '../../../api/roster';
import { DAY_MARKS } from '../../../components/calendar/day-marks';
import { WeekStepper } from '../../../components/calendar/WeekStepper';
import type { IconAction } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { Column, layoutStyles, Row } from '../../../components/layout/Stack';
import { Toolbar } from '../../../components/layout/Toolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { OverlaySlot, useOverlaySlot } from '../../../components/overlays/OverlaySlot';
import { PeopleSearch } from '../../../components/people/PeopleSearch';
import { Pill } from '../../../components/Pill';
import { TimezoneNote } from '../../../components/TimezoneNote';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';
import { useLanguage } from '../../../hooks/useLanguage';
import { useParam } from '../../../navigation/useParam';
import { ShiftDialog, type ShiftTarget } from '../ShiftDialog';
import { useWeekParam } from '../useWeekParam';
import { RosterDayHeader } from './RosterDayHeader';
import { RosterRow } from './RosterRow';
import { RosterTools } from './RosterTools';

export function RosterScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWideWindow();
  const { monday, setMonday, currentWeekAction } = useWeekParam();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const [shiftDialogRef, openShiftDialog] = useOverlaySlot<ShiftTarget>();
  const query = useGetTeamWeekInfiniteQuery({
    date: monday,
    teamId,
    search: useDebouncedValue(search),
  });
  const teamWeek = query.currentData?.pages[0];
  const holidays = teamWeek?.holidays ?? [];
  const isFiltered = Boolean(search || teamId);
  // A phone folds the filters away to leave its height to the roster.
  const isFilterVisible = isWide || isFilterOpen || isFiltered;

  function toggleFilter(): void {
    setIsFilterOpen(!isFilterVisible);
    setSearch('');
    setTeamId(undefined);
  }

  const filterAction: IconAction = isFilterVisible
    ? { icon: 'close', label: t('schedule.roster.closeFilter'), onPress: toggleFilter }
    : { icon: 'search', label: t('schedule.roster.openFilter'), onPress: toggleFilter };

  return (
    <Screen
      isWide={isWide}
      title={t('navigation.destinations.Roster')}
      subtitle={t('schedule.roster.subtitle')}
      actions={isWide ? [currentWeekAction] : [filterAction, currentWeekAction]}
      footer={<RosterTools monday={monday} isWide={isWide} />}
    >
      <Toolbar>
        <Column gap={isWide ? 'xxl' : 'sm'} style={isWide && layoutStyles.row}>
          {isFilterVisible && (
            <Column isFlexible={isWide}>
              <PeopleSearch
                search={search}
                teamId={teamId}
                onSearchChange={setSearch}
                onTeamChange={setTeamId}
              />
            </Column>
          )}
          <Column isFlexible={isWide}>
            <WeekStepper monday={monday} onChange={setMonday} />
          </Column>
        </Column>
        <TimezoneNote />
        <RosterDayHeader monday={monday} teamWeek={teamWeek} isWide={isWide} />
      </Toolbar>
      <PagedList
        query={query}
        isFiltered={isFiltered}
        header={
          holidays.length > 0 && (
            <Row gap="xs" isWrapping>
              {holidays.map(({ id, date, name }) => (
                <Pill
                  key={id}
                  {...DAY_MARKS.holiday}
                  label={`${formatDate(date, language, 'dayMonth')} · ${name}`}
                />
              ))}
            </Row>
          )
        }
        getKey={(week) => week.memberId}
        renderItem={(week) => (
          <RosterRow week={week} isWide={isWide} onEditShift={openShiftDialog} />
        )}
        empty={{
          icon: 'people',
          title: t('schedule.roster.empty'),
          hint: t('schedule.roster.emptyHint'),
        }}
      />
      <OverlaySlot ref={shiftDialogRef}>
        {(target, closeDialog) => <ShiftDialog target={target} onClose={closeDialog} />}
      </OverlaySlot>
    </Screen>
  );
}
