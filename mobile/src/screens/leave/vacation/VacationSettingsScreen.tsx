import type { VacationBalance } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear } from '@shiftlark/domain/time/dates';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListVacationBalancesInfiniteQuery } from '../../../api/vacation-balances';
import { Avatar } from '../../../components/Avatar';
import { YearStepper } from '../../../components/calendar/YearStepper';
import { RowGroup } from '../../../components/Card';
import { SearchBox } from '../../../components/forms/SearchBox';
import { Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/lists/PagedList';
import { TeamFilter } from '../../../components/people/TeamFilter';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useToday } from '../../../hooks/useNow';
import { openScreen } from '../../../navigation/navigate';
import { describeLeftDays } from './BalanceCard';
import { VacationPolicy } from './VacationPolicy';

const BalanceRow = memo(function BalanceRow({ balance }: { balance: VacationBalance }): ReactNode {
  const { t } = useTranslation();
  const { memberId, memberName, year, totals } = balance;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={memberName} size={40} />}
        title={memberName}
        hint={
          totals
            ? t('leave.balance.usage', {
                usedDays: totals.takenDays + totals.bookedDays + totals.pendingDays,
                totalDays: totals.allowanceDays + totals.adjustmentDays,
              })
            : t('leave.allowance.none')
        }
        trailing={
          totals && (
            <Pill
              tone={totals.leftDays < 0 ? 'danger' : undefined}
              label={describeLeftDays(totals, t)}
            />
          )
        }
        onPress={() => openScreen('VacationBalance', { memberId, year: String(year) })}
      />
    </RowGroup>
  );
});

export function VacationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [year, setYear] = useState(getYear(useToday()));
  const [search, setSearch] = useState('');
  const [teamId, setTeamId] = useState<string>();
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
              <Row gap="sm">
                <Column isFlexible>
                  <SearchBox value={search} onChange={setSearch} />
                </Column>
                <TeamFilter teamId={teamId} onChange={setTeamId} />
              </Row>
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
