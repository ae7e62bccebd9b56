import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';

export interface Selection<Item> {
  /** Whether the list is in selection mode. */
  isActive: boolean;
  selectedItems: Item[];
  startSelection: () => void;
  endSelection: () => void;
  selectAll: () => void;
  /** Keeps its identity, for memoized rows. */
  toggleItem: (id: string) => void;
}

/** Only what is in `listedItems` counts as selected, so a filter never hides a selected item. */
export function useSelection<Item extends { id: string }>(
  listedItems: readonly Item[],
): Selection<Item> {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  const toggleItem = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const newIds = new Set(currentIds);
      if (!newIds.delete(id)) newIds.add(id);
      return newIds;
    });
  }, []);

  const isActive = selectedIds !== undefined;
  const endSelection = (): void => setSelectedIds(undefined);
  const navigation = useNavigation();
  useAndroidBack(isActive, () => {
    if (!navigation.isFocused()) return false;
    endSelection();
    return true;
  });

  return {
    isActive,
    selectedItems: listedItems.filter(({ id }) => selectedIds?.has(id)),
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    selectAll: () => setSelectedIds(new Set(listedItems.map(({ id }) => id))),
    toggleItem,
  };
}
