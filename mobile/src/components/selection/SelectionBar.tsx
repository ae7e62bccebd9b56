import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HueName } from '../../theme/hues';
import { Button, type Action } from '../Button';
import { layoutStyles, Row } from '../layout/Stack';
import type { Selection } from './useSelection';

interface SelectionBarProps extends Action {
  selection: Selection<unknown>;
  hue?: HueName;
  isBusy?: boolean;
}

/** A screen's footer in selection mode: Select all, and the action on the selected items. */
export function SelectionBar({ selection, ...buttonProps }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        variant="neutral"
        label={t('common.selectAll')}
        onPress={selection.selectAll}
        style={layoutStyles.flexible}
      />
      <Button
        {...buttonProps}
        isDisabled={selection.selectedItems.length === 0}
        style={layoutStyles.flexible}
      />
    </Row>
  );
}
