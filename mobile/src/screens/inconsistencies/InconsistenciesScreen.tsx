import {
  INCONSISTENCY_KINDS,
  INCONSISTENCY_STATUSES,
  type InconsistencyKind,
  type InconsistencyStatus,
} from '@shiftlark/domain/enums';
import type { ListedInconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadgeCounts } from '../../api/account';
import { useListInconsistenciesInfiniteQuery } from '../../api/inconsistencies';
import { FilterChip } from '../../components/FilterChip';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { PagedList, usePagedItems } from '../../components/lists/PagedList';
import { MemberFilter } from '../../components/people/MemberFilter';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listSelectionActions } from '../../components/selection/header-actions';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { useSelection } from '../../components/selection/useSelection';
import { TimezoneNote } from '../../components/TimezoneNote';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ArchiveDialog } from './ArchiveDialog';
import { InconsistencyCard, SelectableInconsistencyCard } from './InconsistencyCard';
import { ICON_BY_KIND } from './kinds';

export function InconsistenciesScreen({
  route,
}: ScreenComponentProps<'Inconsistencies'>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InconsistencyStatus>('open');
  const [memberId, setMemberId] = useState(route.params?.memberId);
  const [kind, setKind] = useState<InconsistencyKind>();
  const [itemsToArchive, setItemsToArchive] = useState<ListedInconsistency[]>();
  const openCount = useBadgeCounts()?.openInconsistencies;
  // Viewers see their own items only when they filter by themselves.
  const query = useListInconsistenciesInfiniteQuery({
    status,
    memberId,
    kind,
    view: memberId ? 'all' : 'supervised',
  });
  const archivableItems = usePagedItems(query)?.filter((item) => item.canArchive) ?? [];
  const selection = useSelection(archivableItems);

  function renderItem(item: ListedInconsistency): ReactElement {
    if (!selection.isActive || !item.canArchive)
      return <InconsistencyCard item={item} onArchive={setItemsToArchive} />;
    return (
      <SelectableInconsistencyCard
        item={item}
        isSelected={selection.selectedItems.includes(item)}
        onToggle={selection.toggleItem}
      />
    );
  }

  return (
    <Screen
      title={t('navigation.destinations.Inconsistencies')}
      subtitle={openCount ? t('inconsistencies.openCount', { count: openCount }) : undefined}
      actions={listSelectionActions(
        selection,
        archivableItems.length,
        t('inconsistencies.archive.several'),
      )}
      footer={
        selection.isActive && (
          <SelectionBar
            selection={selection}
            label={t('inconsistencies.archive.selected', { count: selection.selectedItems.length })}
            onPress={() => setItemsToArchive(selection.selectedItems)}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl
              options={INCONSISTENCY_STATUSES.map((value) => ({
                value,
                label: t(`inconsistencies.${value}.tab`),
              }))}
              value={status}
              onChange={(newStatus) => {
                selection.endSelection();
                setStatus(newStatus);
              }}
            />
            <FilterBar>
              <FilterChip
                title={t('inconsistencies.kind')}
                allLabel={t('inconsistencies.allKinds')}
                options={INCONSISTENCY_KINDS.map((value) => ({
                  value,
                  label: t(`terms.inconsistencyKinds.${value}`),
                  icon: ICON_BY_KIND[value],
                }))}
                value={kind}
                onChange={setKind}
              />
              <MemberFilter memberId={memberId} onChange={setMemberId} />
            </FilterBar>
            <TimezoneNote />
          </>
        }
        renderItem={renderItem}
        isFiltered={Boolean(memberId || kind)}
        empty={{
          icon: status === 'open' ? 'checkmark-done' : 'archive',
          title: t(`inconsistencies.${status}.empty`),
          hint: t(`inconsistencies.${status}.emptyHint`),
        }}
      />
      {itemsToArchive && (
        <ArchiveDialog
          items={itemsToArchive}
          onArchived={selection.endSelection}
          onClose={() => setItemsToArchive(undefined)}
        />
      )}
    </Screen>
  );
}
