import { formatDate, formatDateRange } from '@shiftlark/domain/format';
import { getLeaveRange } from '@shiftlark/domain/leave/leave-days';
import { dateSchema, idSchema } from '@shiftlark/domain/schemas/common';
import type { CalendarLeave } from '@shiftlark/domain/schemas/leave-calendar';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetLeaveCalendarInfiniteQuery } from '../../../api/leave-calendar';
import { DAY_MARKS } from '../../../components/calendar/day-marks';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import { Card, RowGroup } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { PagedList } from '../../../components/lists/PagedList';
import { ListRow } from '../../../components/ListRow';
import { TeamFilter } from '../../../components/people/TeamFilter';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useNow';
import { openScreen } from '../../../navigation/navigate';
import { useParam } from '../../../navigation/useParam';
import { LeaveDay, LeaveLegend } from './LeaveDay';

const LeaveRow = memo(function LeaveRow({ leave }: { leave: CalendarLeave }): ReactNode {
  const { t } = useTranslation();
  const dates = formatDateRange(getLeaveRange(leave), useLanguage());
  return (
    <RowGroup>
      <ListRow
        {...DAY_MARKS[leave.type]}
        title={leave.memberName}
        hint={`${t(`terms.requestTypes.${leave.type}`)} · ${dates}`}
        trailing={
          leave.status === 'pending' ? (
            <Pill tone="warning" label={t('terms.requestStatuses.pending')} />
          ) : undefined
        }
        onPress={() => openScreen('RequestDetail', { id: leave.id })}
      />
    </RowGroup>
  );
});

export function LeaveCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [month = today, setMonth] = useParam('month', dateSchema);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const monthRange = getMonthRange(month);
  const listRange = selectedDate ? { from: selectedDate, to: selectedDate } : monthRange;
  const monthQuery = useGetLeaveCalendarInfiniteQuery({ ...monthRange, teamId });
  const listQuery = useGetLeaveCalendarInfiniteQuery({ ...listRange, teamId });
  const calendar = monthQuery.currentData?.pages[0];
  const selectedHoliday = calendar?.holidays.find(({ date }) => date === selectedDate);
  const showMonthAction = {
    label: t('leave.calendar.showMonth'),
    onPress: () => setSelectedDate(undefined),
  };

  function changeMonth(firstDate: LocalDate): void {
    setMonth(firstDate);
    setSelectedDate(undefined);
  }

  function renderDay(date: LocalDate): ReactNode {
    return (
      <LeaveDay
        date={date}
        calendar={calendar}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={setSelectedDate}
      />
    );
  }

  return (
    <Screen
      title={t('navigation.destinations.LeaveCalendar')}
      subtitle={t('leave.calendar.subtitle')}
      actions={[
        {
          icon: 'flag-outline',
          label: t('leave.holidays.title'),
          onPress: () => openScreen('Holidays'),
        },
      ]}
    >
      <PagedList
        query={listQuery}
        header={
          <>
            <Card>
              <MonthCalendar month={month} onMonthChange={changeMonth} renderDay={renderDay} />
              <LeaveLegend />
            </Card>
            <TeamFilter teamId={teamId} onChange={setTeamId} />
            {selectedDate ? (
              <Section title={formatDate(selectedDate, language)} action={showMonthAction}>
                {selectedHoliday && (
                  <Row>
                    <Pill {...DAY_MARKS.holiday} label={selectedHoliday.name} />
                  </Row>
                )}
              </Section>
            ) : (
              <Section
                title={t('leave.calendar.monthTitle', {
                  month: formatDate(month, language, 'monthLong'),
                })}
              />
            )}
          </>
        }
        renderItem={(leave) => <LeaveRow leave={leave} />}
        empty={{
          icon: 'people',
          title: t('leave.calendar.empty'),
          hint: t('leave.calendar.emptyHint'),
        }}
      />
    </Screen>
  );
}
