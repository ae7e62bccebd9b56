import { idSchema, yearSchema } from '@shiftlark/domain/schemas/common';
import type { VacationBalance, VacationTotals } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear } from '@shiftlark/domain/time/dates';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVacationBalancesInfiniteQuery } from '../../../api/vacation-balances';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { YearStepper } from '../../../components/calendar/YearStepper';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { PagedList } from '../../../components/lists/PagedList';
import { PeopleSearch } from '../../../components/people/PeopleSearch';
import { Section } from '../../../components/Section';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useToday } from '../../../hooks/useNow';
import { openScreen } from '../../../navigation/navigate';
import { useParam } from '../../../navigation/useParam';
import { describeLeftDays } from './BalanceCard';
import { VacationPolicy } from './VacationPolicy';

function BalanceSummary({ totals }: { totals: VacationTotals }): ReactNode {
  const { t } = useTranslation();
  const totalDays = totals.allowanceDays + totals.adjustmentDays;
  const usedDays = totalDays - totals.leftDays;
  const isOverdrawn = totals.leftDays < 0;
  return (
    <AppText variant="hint" color="muted">
      <AppText variant="caption" color={isOverdrawn ? 'error' : 'label'}>
        {describeLeftDays(totals, t)}
      </AppText>
      {` · ${t('leave.balance.usage', { usedDays, totalDays })}`}
    </AppText>
  );
}

const BalanceRow = memo(function BalanceRow({ balance }: { balance: VacationBalance }): ReactNode {
  const { t } = useTranslation();
  const { memberId, memberName, year, totals } = balance;
  return (
    <Card onPress={() => openScreen('VacationBalance', { memberId, year: String(year) })}>
      <Row>
        <Avatar name={memberName} size={40} />
        <Column isFlexible>
          <AppText variant="row">{memberName}</AppText>
          {totals ? (
            <BalanceSummary totals={totals} />
          ) : (
            <AppText variant="hint" color="muted">
              {t('leave.allowance.none')}
            </AppText>
          )}
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
});

export function VacationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [year = getYear(today), setYear] = useParam('year', yearSchema);
  const [search, setSearch] = useState('');
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const query = useListVacationBalancesInfiniteQuery({
    year,
    teamId,
    search: useDebouncedValue(search),
  });

  return (
    <Screen title={t('terms.requestTypes.vacation')} subtitle={t('leave.settings.subtitle')}>
      <PagedList
        query={query}
        isFiltered={Boolean(search || teamId)}
        header={
          <>
            <VacationPolicy />
            <Section title={t('leave.settings.balances')}>
              <YearStepper year={year} onChange={setYear} />
              <PeopleSearch
                search={search}
                teamId={teamId}
                onSearchChange={setSearch}
                onTeamChange={setTeamId}
              />
            </Section>
          </>
        }
        getKey={(balance) => balance.memberId}
        renderItem={(balance) => <BalanceRow balance={balance} />}
        empty={{
          icon: 'people',
          title: t('leave.settings.empty'),
          hint: t('schedule.roster.emptyHint'),
        }}
      />
    </Screen>
  );
}
