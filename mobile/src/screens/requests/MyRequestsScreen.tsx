import { isModuleEnabled, listEnabledRequestTypes } from '@shiftlark/domain/access';
import { REQUEST_STATUSES } from '@shiftlark/domain/enums';
import { formatNumber } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useListRequestsInfiniteQuery } from '../../api/requests';
import { useGetVacationBalanceQuery } from '../../api/vacation-balances';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { useParam } from '../../navigation/useParam';
import { ICON_BY_REQUEST_TYPE } from './request-format';
import { RequestRow } from './RequestRow';

const statusSchema = z.enum(REQUEST_STATUSES);

/** Renders nothing without an allowance. */
function VacationBalanceLink(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: balance } = useGetVacationBalanceQuery({ memberId: useMembership().member.id });
  if (!balance?.totals) return null;

  const { leftDays } = balance.totals;
  const count = Math.abs(leftDays);
  return (
    <RowGroup>
      <ListRow
        icon={ICON_BY_REQUEST_TYPE.vacation}
        tone={leftDays < 0 ? 'warning' : undefined}
        title={t(leftDays < 0 ? 'requests.balance.over' : 'requests.balance.left', {
          count,
          days: formatNumber(count, language),
        })}
        hint={t('requests.balance.hint', { year: balance.year })}
        onPress={() => openScreen('VacationBalance')}
      />
    </RowGroup>
  );
}

export function MyRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const [status = 'pending', setStatus] = useParam('status', statusSchema);
  const query = useListRequestsInfiniteQuery({
    view: 'own',
    status: [status],
    type: listEnabledRequestTypes(company),
  });

  function openNewRequest(): void {
    // The submitted request is then in view on return.
    if (status !== 'pending') setStatus(undefined);
    openScreen('NewRequest');
  }
  const newRequestAction = { label: t('requests.form.title'), onPress: openNewRequest };

  return (
    <Screen title={t('requests.own.title')} actions={[{ ...newRequestAction, icon: 'add' }]}>
      <PagedList
        query={query}
        header={
          <>
            {isModuleEnabled(company, 'requests') && <VacationBalanceLink />}
            <SegmentedControl
              options={REQUEST_STATUSES.map((value) => ({
                value,
                label: t(`terms.requestStatuses.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={(request) => <RequestRow request={request} />}
        empty={{
          icon: 'paper-plane',
          title: t(`requests.own.empty.${status}`),
          hint: t('requests.own.emptyHint'),
          action: newRequestAction,
        }}
      />
    </Screen>
  );
}
