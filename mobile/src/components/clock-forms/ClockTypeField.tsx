import { CLOCK_TYPES } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_CLOCK_TYPE } from '../clocks/clock-appearance';
import { ChipField } from '../forms/ChipField';
import type { FieldBinding } from '../forms/useField';

export function ClockTypeField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipField
      {...binding}
      label={t('team.form.type')}
      options={CLOCK_TYPES.map((type) => ({
        value: type,
        label: t(`terms.clockTypes.${type}`),
        icon: APPEARANCE_BY_CLOCK_TYPE[type].icon,
      }))}
    />
  );
}
