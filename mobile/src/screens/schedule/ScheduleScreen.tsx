import { sumBy } from '@shiftlark/domain/collections';
import { formatShortDuration } from '@shiftlark/domain/format';
import type { MemberWeek } from '@shiftlark/domain/schemas/roster-week';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberWeekQuery } from '../../api/roster';
import { Banner } from '../../components/Banner';
import { WeekStepper } from '../../components/calendar/WeekStepper';
import { RowGroup } from '../../components/Card';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import type { Stat } from '../../components/layout/StatStrip';
import { Toolbar } from '../../components/layout/Toolbar';
import { OverlaySlot, useOverlaySlot } from '../../components/overlays/OverlaySlot';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useToday } from '../../hooks/useNow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ScheduleDayRow } from './ScheduleDayRow';
import { ShiftDialog, type ShiftTarget } from './ShiftDialog';
import { useWeekParam } from './useWeekParam';

function buildWeekStats(week: MemberWeek | undefined, t: TFunction): Stat[] {
  const leaveDays = week?.days.filter(({ leave }) => leave.length > 0) ?? [];
  const daysOff = week?.days.filter(({ shifts, leave }) => shifts.length + leave.length === 0);
  const stats = [
    {
      label: t('schedule.stats.scheduled'),
      value: week && formatShortDuration(week.scheduledMinutes * 60),
    },
    {
      label: t('schedule.stats.shifts'),
      value: week && sumBy(week.days, (day) => day.shifts.length),
    },
    { label: t('schedule.stats.daysOff'), value: daysOff?.length },
  ];
  if (leaveDays.length === 0) return stats;
  return [...stats, { label: t('schedule.stats.leaveDays'), value: leaveDays.length }];
}

export function ScheduleScreen({ route }: ScreenComponentProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const memberId = route.params?.memberId;
  const { monday, setMonday, currentWeekAction } = useWeekParam();
  const query = useGetMemberWeekQuery({ memberId, date: monday });
  const [shiftDialogRef, openShiftDialog] = useOverlaySlot<ShiftTarget>();
  const stats = buildWeekStats(query.currentData, t);

  return (
    <Screen
      title={t('navigation.destinations.Schedule')}
      subtitle={memberId ? query.data?.memberName : t('schedule.subtitle')}
      actions={[currentWeekAction]}
      stats={stats}
    >
      <Toolbar>
        <WeekStepper monday={monday} onChange={setMonday} />
      </Toolbar>
      <QueryBody query={query}>
        {(week) => (
          <>
            {week.scheduledMinutes === 0 && (
              <Banner
                tone="neutral"
                message={t(
                  week.days.some((day) => day.canAddShift)
                    ? 'schedule.emptyEditableWeek'
                    : 'schedule.emptyWeek',
                )}
              />
            )}
            <RowGroup>
              {week.days.map((day) => (
                <ScheduleDayRow
                  key={day.date}
                  day={day}
                  isToday={day.date === today}
                  onEditShift={(shift) => openShiftDialog({ week, date: day.date, shift })}
                />
              ))}
            </RowGroup>
            <TimezoneNote />
          </>
        )}
      </QueryBody>
      <OverlaySlot ref={shiftDialogRef}>
        {(target, closeDialog) => <ShiftDialog target={target} onClose={closeDialog} />}
      </OverlaySlot>
    </Screen>
  );
}
