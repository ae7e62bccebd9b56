import { yearSchema } from '@shiftlark/domain/schemas/common';
import type { VacationBalanceDetail } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear } from '@shiftlark/domain/time/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetVacationBalanceQuery,
  useSetMemberAllowanceMutation,
} from '../../../api/vacation-balances';
import { Button } from '../../../components/Button';
import { YearStepper } from '../../../components/calendar/YearStepper';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBody } from '../../../components/layout/QueryBody';
import { Screen } from '../../../components/layout/Screen';
import { Toolbar } from '../../../components/layout/Toolbar';
import { ListRow } from '../../../components/ListRow';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { openScreen } from '../../../navigation/navigate';
import type { ScreenComponentProps } from '../../../navigation/screen-definition';
import { useParam } from '../../../navigation/useParam';
import { AdjustmentSection } from './AdjustmentSection';
import { AllowanceDialog } from './AllowanceDialog';
import { BalanceCard } from './BalanceCard';
import { HolidaysRow } from './HolidaysRow';

function BalanceDetails({ balance }: { balance: VacationBalanceDetail }): ReactNode {
  const { t } = useTranslation();
  const [setAllowance] = useSetMemberAllowanceMutation();
  const [isEditing, setIsEditing] = useState(false);
  const { memberId, memberName, memberAllowanceDays, totals, canEdit } = balance;
  const editAction = canEdit
    ? { label: t('leave.allowance.set'), onPress: () => setIsEditing(true) }
    : undefined;
  const source = t(
    memberAllowanceDays === null ? 'leave.allowance.fromCompany' : 'leave.allowance.individual',
  );

  return (
    <>
      {totals ? (
        <>
          <BalanceCard totals={totals} />
          <RowGroup>
            <ListRow
              icon="calendar-number"
              title={t('leave.allowance.title')}
              hint={`${t('common.dayCount', { count: totals.allowanceDays })} · ${source}`}
              onPress={editAction?.onPress}
            />
            <HolidaysRow />
          </RowGroup>
          <AdjustmentSection balance={balance} />
        </>
      ) : (
        <EmptyState
          icon="airplane"
          title={t('leave.allowance.none')}
          hint={t('leave.balance.emptyHint')}
          action={editAction}
        />
      )}
      {isEditing && (
        <AllowanceDialog
          ownerName={memberName}
          hint={t('leave.allowance.memberHint')}
          days={memberAllowanceDays}
          onSave={(days) => setAllowance({ memberId, days }).unwrap()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function VacationBalanceScreen({
  route,
}: ScreenComponentProps<'VacationBalance'>): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const currentYear = getYear(useToday());
  const [year = currentYear, setYear] = useParam('year', yearSchema);
  const memberId = route.params?.memberId ?? member.id;
  const query = useGetVacationBalanceQuery({ memberId, year });

  return (
    <Screen
      title={t('leave.balance.title')}
      subtitle={query.data?.memberName}
      footer={
        memberId === member.id && (
          <Button
            icon="paper-plane"
            label={t('leave.balance.request')}
            onPress={() => openScreen('NewRequest', { type: 'vacation' })}
          />
        )
      }
    >
      <Toolbar>
        <YearStepper year={year} onChange={setYear} />
      </Toolbar>
      <QueryBody query={query}>{(balance) => <BalanceDetails balance={balance} />}</QueryBody>
    </Screen>
  );
}
