import { INCONSISTENCY_KINDS, INCONSISTENCY_STATUSES } from '@shiftlark/domain/enums';
import { idSchema } from '@shiftlark/domain/schemas/common';
import type { ListedInconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBadgeCounts } from '../../api/account';
import { useListInconsistenciesInfiniteQuery } from '../../api/inconsistencies';
import { FilterChip } from '../../components/FilterChip';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { PagedList, usePagedItems } from '../../components/lists/PagedList';
import { OverlaySlot, useOverlaySlot } from '../../components/overlays/OverlaySlot';
import { MemberFilter } from '../../components/people/MemberFilter';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listSelectionActions } from '../../components/selection/header-actions';
import { SelectionBar } from '../../components/selection/SelectionBar';
import { useSelection } from '../../components/selection/useSelection';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useParam } from '../../navigation/useParam';
import { ArchiveDialog } from './ArchiveDialog';
import { InconsistencyCard, SelectableInconsistencyCard } from './InconsistencyCard';
import { ICON_BY_KIND } from './kinds';

const statusSchema = z.enum(INCONSISTENCY_STATUSES);
const kindSchema = z.enum(INCONSISTENCY_KINDS);

export function InconsistenciesScreen(): ReactNode {
  const { t } = useTranslation();
  const [status = 'open', setStatus] = useParam('status', statusSchema);
  const [memberId, setMemberId] = useParam('memberId', idSchema);
  const [kind, setKind] = useParam('kind', kindSchema);
  const [archiveDialogRef, openArchiveDialog] = useOverlaySlot<ListedInconsistency[]>();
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
      return <InconsistencyCard item={item} onArchive={openArchiveDialog} />;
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
            onPress={() => openArchiveDialog(selection.selectedItems)}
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
      <OverlaySlot ref={archiveDialogRef}>
        {(items, closeDialog) => (
          <ArchiveDialog items={items} onArchived={selection.endSelection} onClose={closeDialog} />
        )}
      </OverlaySlot>
    </Screen>
  );
}
