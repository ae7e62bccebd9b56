import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBadgeCounts } from '../../api/account';
import { useListRequestsInfiniteQuery } from '../../api/requests';
import { Screen } from '../../components/layout/Screen';
import { PagedList, usePagedItems } from '../../components/lists/PagedList';
import { OverlaySlot, useOverlaySlot } from '../../components/overlays/OverlaySlot';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listSelectionActions } from '../../components/selection/header-actions';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { useSelection } from '../../components/selection/useSelection';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useMembership } from '../../hooks/useMembership';
import { useParam } from '../../navigation/useParam';
import { ApprovalCard, SelectableApprovalCard } from './ApprovalCard';
import { ApprovalFilters } from './ApprovalFilters';
import { FailedApprovalsSheet } from './FailedApprovalsSheet';
import { RejectDialog } from './RejectDialog';
import { RequestRow } from './RequestRow';
import { useApprovalFilter } from './useApprovalFilter';
import { useBulkApproval } from './useBulkApproval';

const tabSchema = z.enum(['pending', 'decided']);

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const [tab = 'pending', setTab] = useParam('tab', tabSchema);
  const { filter, ...filterSetters } = useApprovalFilter();
  const [rejectDialogRef, openRejectDialog] = useOverlaySlot<RequestRecord>();
  const pendingCount = useBadgeCounts()?.pendingApprovals;
  const query = useListRequestsInfiniteQuery({
    ...filter,
    view: 'approvals',
    status: tab === 'pending' ? ['pending'] : ['approved', 'rejected'],
    type: filter.type ? [filter.type] : listEnabledRequestTypes(company),
  });
  const requests = usePagedItems(query) ?? [];
  const selection = useSelection(requests);
  const selectableCount = tab === 'pending' ? requests.length : 0;
  const bulkApproval = useBulkApproval(selection);

  function renderRequest(request: RequestRecord): ReactElement {
    if (tab === 'decided') return <RequestRow request={request} hasMemberName />;
    if (!selection.isActive) return <ApprovalCard request={request} onReject={openRejectDialog} />;
    return (
      <SelectableApprovalCard
        request={request}
        isSelected={selection.selectedItems.includes(request)}
        onToggle={selection.toggleItem}
      />
    );
  }

  return (
    <Screen
      title={t('navigation.destinations.Approvals')}
      subtitle={pendingCount ? t('requests.approvals.waiting', { count: pendingCount }) : undefined}
      actions={listSelectionActions(selection, selectableCount, t('requests.bulk.start'))}
      footer={
        selection.isActive && (
          <SelectionBar
            selection={selection}
            hue="schedule"
            label={t('requests.bulk.approve', { total: selection.selectedItems.length })}
            isBusy={bulkApproval.isApproving}
            onPress={bulkApproval.approveSelection}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl
              options={tabSchema.options.map((value) => ({
                value,
                label: t(`requests.approvals.${value}.tab`),
              }))}
              value={tab}
              onChange={(newTab) => {
                selection.endSelection();
                setTab(newTab);
              }}
            />
            <ApprovalFilters filter={filter} {...filterSetters} />
            <TimezoneNote />
          </>
        }
        renderItem={renderRequest}
        isFiltered={Object.values(filter).some(Boolean)}
        empty={{
          icon: 'checkmark-done',
          title: t(`requests.approvals.${tab}.empty`),
          hint: t(`requests.approvals.${tab}.emptyHint`),
        }}
      />
      <OverlaySlot ref={rejectDialogRef}>
        {(request, closeDialog) => <RejectDialog request={request} onClose={closeDialog} />}
      </OverlaySlot>
      {bulkApproval.failedApprovals.length > 0 && (
        <FailedApprovalsSheet
          failures={bulkApproval.failedApprovals}
          onClose={bulkApproval.clearFailedApprovals}
        />
      )}
    </Screen>
  );
}
