import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { openScreen } from '../../../navigation/navigate';

export function HolidaysRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="flag"
      title={t('leave.holidays.title')}
      hint={t('leave.holidays.costHint')}
      onPress={() => openScreen('Holidays')}
    />
  );
}
