import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAY_MARKS } from '../../../components/calendar/day-marks';
import { RowGroup } from '../../../components/Card';
import { useField, type FieldBinding } from '../../../components/forms/useField';
import { SwitchRow } from '../../../components/ListRow';

export function SkipHolidaysField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(binding);
  return (
    <RowGroup>
      <SwitchRow
        {...DAY_MARKS.holiday}
        title={t('schedule.skipHolidays')}
        hint={t('schedule.skipHolidaysHint')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
