import { i18n } from '../../i18n/i18n';
import type { IconAction } from '../IconButton';
import type { Selection } from './useSelection';

/** The header button that ends selection mode, or starts it when there are several items. */
export function listSelectionActions(
  selection: Selection<unknown>,
  selectableCount: number,
  startLabel: string,
): IconAction[] {
  if (selection.isActive)
    return [
      { icon: 'close', label: i18n.t('common.cancelSelection'), onPress: selection.endSelection },
    ];
  if (selectableCount < 2) return [];
  return [{ icon: 'checkbox-outline', label: startLabel, onPress: selection.startSelection }];
}
