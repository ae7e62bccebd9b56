import { sumBy } from '@shiftlark/domain/collections';
import { formatDateRange, formatDuration, formatShortDuration } from '@shiftlark/domain/format';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { MonthStepper } from '../../components/calendar/MonthStepper';
import type { IconAction } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { QueryList } from '../../components/lists/QueryList';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useAttendance } from '../../hooks/useAttendance';
import { useHourStats } from '../../hooks/useHourStats';
import { useLanguage } from '../../hooks/useLanguage';
import { useMemberName } from '../../hooks/useMemberName';
import { useMembership } from '../../hooks/useMembership';
import { useNow, useToday } from '../../hooks/useNow';
import { openScreen } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useParam } from '../../navigation/useParam';
import { listClockWeeks, type ClockDay, type ClockWeek } from './clock-days';
import { DayCard } from './DayCard';
import { FixClocksButton } from './FixClocksButton';

interface ClocksScreenProps {
  memberId: string;
  title: string;
  /** A day to show first, above its month. */
  linkedDate?: LocalDate;
}

function ClocksScreen({ memberId, title, linkedDate }: ClocksScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useParam('month', dateSchema);
  const month = getMonthRange(chosenMonth ?? linkedDate ?? today);
  const hourStats = useHourStats(useAttendance(memberId, today));
  const attendance = useAttendance(memberId, month.from);
  const weeks = listClockWeeks(attendance, month, useNow());
  const [latestDay, ...earlierDays] = weeks.flatMap((week) => week.days);
  const linkedDay = earlierDays.find((day) => day.date === linkedDate);
  const duration = formatDuration(sumBy(weeks, (week) => week.workedSeconds));
  const timesheetAction: IconAction = {
    icon: 'document-text-outline',
    label: t('timesheets.memberTitle'),
    onPress: () => openScreen('MemberTimesheet', { memberId, ...month }),
  };

  function renderDay(day: ClockDay, isExpanded: boolean): ReactElement {
    return (
      <DayCard
        key={day.date}
        memberId={memberId}
        day={day}
        isToday={day.date === today}
        isExpandedByDefault={isExpanded}
      />
    );
  }

  function renderWeek({ range, days, workedSeconds }: ClockWeek): ReactElement {
    return (
      <Column gap="sm">
        <Row accessible>
          <AppText variant="row" color="muted" style={layoutStyles.flexible}>
            {formatDateRange(range, language)}
          </AppText>
          <AppText variant="row" color="label" isTabular>
            {formatShortDuration(workedSeconds)}
          </AppText>
        </Row>
        {days.map((day) => renderDay(day, day === latestDay && !linkedDay))}
      </Column>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={t('clocks.subtitle')}
      stats={[hourStats.day, hourStats.week, hourStats.month]}
      actions={[timesheetAction]}
    >
      <QueryList
        query={attendance.query}
        // Queued clocks are listed even when the month cannot be loaded.
        items={attendance.days || attendance.query.error ? weeks : undefined}
        getKey={(week) => week.range.from}
        renderItem={renderWeek}
        initialNumToRender={1}
        empty={{ icon: 'time', title: t('clocks.emptyTitle'), hint: t('clocks.emptyHint') }}
        ListFooterComponent={
          attendance.days && <FixClocksButton memberId={memberId} clocks={attendance.clocks} />
        }
        header={
          <>
            {linkedDay && renderDay(linkedDay, true)}
            <MonthStepper
              month={month.from}
              formatHint={(shownMonth) =>
                attendance.days && shownMonth === month.from
                  ? t('clocks.worked', { duration })
                  : '–'
              }
              onChange={setChosenMonth}
            />
            <TimezoneNote />
          </>
        }
      />
    </Screen>
  );
}

export function MyClocksScreen(): ReactNode {
  const { t } = useTranslation();
  return <ClocksScreen memberId={useMembership().member.id} title={t('clocks.myTitle')} />;
}

export function MemberClocksScreen({ route }: ScreenComponentProps<'MemberClocks'>): ReactNode {
  const { memberId } = route.params;
  const [linkedDate] = useParam('date', dateSchema);
  return (
    <ClocksScreen
      memberId={memberId}
      title={useMemberName(memberId) ?? ''}
      linkedDate={linkedDate}
    />
  );
}
