import { formatDate } from '@shiftlark/domain/format';
import type { TimesheetDayRecord } from '@shiftlark/domain/schemas/timesheets';
import { getMonthRange } from '@shiftlark/domain/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTimesheetQuery } from '../../api/timesheets';
import { AppText } from '../../components/AppText';
import { QueryList } from '../../components/lists/QueryList';
import { Section } from '../../components/Section';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useLanguage } from '../../hooks/useLanguage';
import { useMemberName } from '../../hooks/useMemberName';
import { useToday } from '../../hooks/useNow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { PayrollWarnings } from './PayrollWarnings';
import { PeriodBar } from './PeriodBar';
import { LeaverPill } from './TimesheetCard';
import { TimesheetDayCard } from './TimesheetDayCard';
import { TimesheetFrame } from './TimesheetFrame';
import { TotalsCard } from './TotalsCard';
import { usePeriodParams } from './usePeriodParams';

export function MemberTimesheetScreen({
  route,
}: ScreenComponentProps<'MemberTimesheet'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { memberId } = route.params;
  const memberName = useMemberName(memberId) ?? '';
  const [period, setPeriod] = usePeriodParams();
  const filter = { ...period, memberId };
  const query = useGetTimesheetQuery(filter);
  const timesheet = query.currentData;

  function renderDay(day: TimesheetDayRecord, index: number): ReactElement {
    const card = <TimesheetDayCard memberId={memberId} day={day} isToday={day.date === today} />;
    // A card shows no month, so each later month of the period gets a heading.
    const previousDate = timesheet?.days[index - 1]?.date ?? period.from;
    if (day.date <= getMonthRange(previousDate).to) return card;
    return <Section title={formatDate(day.date, language, 'monthYear')}>{card}</Section>;
  }

  return (
    <TimesheetFrame
      title={t('timesheets.memberTitle')}
      subjectName={memberName}
      filter={filter}
      summary={timesheet}
    >
      <QueryList
        query={query}
        items={timesheet?.days}
        header={
          <>
            <PeriodBar period={period} onChange={setPeriod}>
              {timesheet?.leftAt ? <LeaverPill leftAt={timesheet.leftAt} /> : null}
            </PeriodBar>
            {timesheet && (
              <PayrollWarnings
                warnings={timesheet.warnings}
                warningCount={timesheet.warningCount}
              />
            )}
            {timesheet && timesheet.days.length > 0 && (
              <>
                <TotalsCard totals={timesheet.totals} days={timesheet.days} period={period} />
                <Section title={t('timesheets.days')}>
                  <AppText variant="hint" color="muted">
                    {t('timesheets.secondsNote')}
                  </AppText>
                  <TimezoneNote />
                </Section>
              </>
            )}
          </>
        }
        getKey={({ date }) => date}
        renderItem={renderDay}
        empty={{
          icon: 'bar-chart',
          title: t('timesheets.memberEmptyTitle'),
          hint: t('timesheets.memberEmptyHint'),
        }}
      />
    </TimesheetFrame>
  );
}
