import { idSchema } from '@shiftlark/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetTimesheetSummaryQuery, useListTimesheetsInfiniteQuery } from '../../api/timesheets';
import { Banner, ErrorBanner } from '../../components/Banner';
import { SearchBox } from '../../components/forms/SearchBox';
import { Column } from '../../components/layout/Stack';
import { PagedList } from '../../components/lists/PagedList';
import { TeamFilter, useTeamOptions } from '../../components/people/TeamFilter';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useParam } from '../../navigation/useParam';
import { PayrollWarnings } from './PayrollWarnings';
import { PeriodBar } from './PeriodBar';
import { TimesheetCard } from './TimesheetCard';
import { TimesheetFrame } from './TimesheetFrame';
import { TimesheetTableHeader, TimesheetTableRow } from './TimesheetTable';
import { TotalsCard } from './TotalsCard';
import { usePeriodParams } from './usePeriodParams';

export function TimesheetsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const [period, setPeriod] = usePeriodParams();
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const [search, setSearch] = useState('');
  const teamName = useTeamOptions().find(({ value }) => value === teamId)?.label;
  // The search narrows only the list, so that a forgotten one cannot leave people out of payroll.
  const filter = { ...period, teamId };
  const summaryQuery = useGetTimesheetSummaryQuery(filter);
  const listQuery = useListTimesheetsInfiniteQuery({
    ...filter,
    search: useDebouncedValue(search),
  });
  const summary = summaryQuery.currentData;
  const refetch = (): unknown => Promise.all([summaryQuery.refetch(), listQuery.refetch()]);
  const Item = isWide ? TimesheetTableRow : TimesheetCard;

  function renderSummary(): ReactNode {
    if (!summary) return !summaryQuery.error && <Skeleton rowCount={3} />;
    const { totals, days, warnings, warningCount } = summary;
    const isSideBySide = isWide && warningCount > 0;
    return (
      <Column gap="md" style={isSideBySide && styles.columns}>
        {warningCount > 0 && (
          <Column isFlexible={isSideBySide}>
            <PayrollWarnings warnings={warnings} warningCount={warningCount} hasMemberNames />
          </Column>
        )}
        {warningCount === 0 && totals.workedSeconds > 0 && (
          <Banner tone="success" message={t('timesheets.warnings.none')} />
        )}
        <Column isFlexible={isSideBySide}>
          <TotalsCard totals={totals} days={days} period={period} />
        </Column>
      </Column>
    );
  }

  return (
    <TimesheetFrame
      isWide={isWide}
      title={t('navigation.destinations.Timesheets')}
      subjectName={teamName ?? t(teamId ? 'common.team' : 'common.everyone')}
      filter={filter}
      summary={summary}
    >
      <PagedList
        query={{ ...listQuery, refetch }}
        tableHeader={isWide ? <TimesheetTableHeader /> : undefined}
        header={
          <>
            {!listQuery.error && <ErrorBanner error={summaryQuery.error} onRetry={refetch} />}
            <PeriodBar period={period} onChange={setPeriod}>
              <TeamFilter teamId={teamId} onChange={setTeamId} />
            </PeriodBar>
            {renderSummary()}
            <Section title={t('timesheets.people')}>
              <SearchBox value={search} onChange={setSearch} />
            </Section>
          </>
        }
        getKey={({ memberId }) => memberId}
        renderItem={(timesheet) => <Item timesheet={timesheet} period={period} />}
        isFiltered={search !== ''}
        empty={{
          icon: 'people',
          title: t('timesheets.emptyTitle'),
          hint: t('timesheets.emptyHint'),
        }}
      />
    </TimesheetFrame>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
