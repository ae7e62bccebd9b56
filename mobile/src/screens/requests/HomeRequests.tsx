import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { RequestType } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetBadgeCountsQuery } from '../../api/account';
import { useListRequestsInfiniteQuery } from '../../api/requests';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePagedItems } from '../../components/lists/PagedList';
import { Section } from '../../components/Section';
import { WellButton } from '../../components/WellButton';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import { spacing } from '../../theme/metrics';
import { HueContext } from '../../theme/theme';
import { ICON_BY_REQUEST_TYPE } from './request-format';
import { RequestRow } from './RequestRow';

const QUICK_ACTION_TYPES = ['absence', 'justification', 'vacation', 'expense'] as const;
const MAX_ROW_COUNT = 3;

function PendingApprovalsLink(): ReactNode {
  const { t } = useTranslation();
  const count = useGetBadgeCountsQuery().data?.pendingApprovals;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        tone="warning"
        icon="checkmark-done-circle"
        title={t('requests.approvals.waiting', { count })}
        hint={t('requests.home.approvalsHint')}
        onPress={() => openScreen('Approvals')}
      />
    </RowGroup>
  );
}

function QuickActions({ enabledTypes }: { enabledTypes: RequestType[] }): ReactNode {
  const { t } = useTranslation();
  const sickDayParams = { date: useToday(), reason: t('requests.home.sickReason') };
  const types = QUICK_ACTION_TYPES.filter((type) => enabledTypes.includes(type));
  if (types.length === 0) return null;
  return (
    <Card style={styles.quickActions}>
      {types.map((type) => (
        <WellButton
          key={type}
          icon={ICON_BY_REQUEST_TYPE[type]}
          label={t(`requests.home.quickActions.${type}`)}
          onPress={() =>
            openScreen('NewRequest', { type, ...(type === 'absence' && sickDayParams) })
          }
        />
      ))}
    </Card>
  );
}

function PendingRequests({ enabledTypes }: { enabledTypes: RequestType[] }): ReactNode {
  const { t } = useTranslation();
  const canOpenList = useCanOpenScreen()('MyRequests');
  const requests = usePagedItems(
    useListRequestsInfiniteQuery({ view: 'own', status: ['pending'], type: enabledTypes }),
  );
  if (!requests?.length) return null;

  const seeAllAction = { label: t('common.seeAll'), onPress: () => openScreen('MyRequests') };
  return (
    <Section title={t('requests.home.pending')} action={canOpenList ? seeAllAction : undefined}>
      {requests.slice(0, MAX_ROW_COUNT).map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </Section>
  );
}

/** Home's waiting approvals, quick actions and pending requests, for the modules that are on. */
export function HomeRequests(): ReactNode {
  const enabledTypes = listEnabledRequestTypes(useMembership().company);
  if (enabledTypes.length === 0) return null;
  return (
    <HueContext value="requests">
      <PendingApprovalsLink />
      <QuickActions enabledTypes={enabledTypes} />
      <PendingRequests enabledTypes={enabledTypes} />
    </HueContext>
  );
}

const styles = StyleSheet.create({
  quickActions: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
