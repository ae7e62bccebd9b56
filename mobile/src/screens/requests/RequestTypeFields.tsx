import type { RequestType } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/forms/CurrencyField';
import { DateRangeField } from '../../components/forms/DateRangeField';
import { FieldRow } from '../../components/forms/FieldRow';
import { TextField } from '../../components/forms/TextField';
import { AbsenceField } from './AbsenceField';
import type { RequestForm } from './useRequestForm';

/** The fields that only some types of request have. */
export function RequestTypeFields({
  form,
  type,
}: {
  form: RequestForm;
  type: RequestType;
}): ReactNode {
  const { t } = useTranslation();
  switch (type) {
    case 'absence':
    case 'vacation':
      return (
        <DateRangeField
          form={form}
          startName="startDate"
          endName="endDate"
          label={t('common.dates')}
        />
      );
    case 'expense':
    case 'allowance':
      return (
        <FieldRow>
          <TextField
            form={form}
            name="amount"
            label={t('requests.form.amount')}
            inputMode="decimal"
          />
          <CurrencyField form={form} name="currency" label={t('requests.form.currency')} />
        </FieldRow>
      );
    case 'justification':
      return <AbsenceField form={form} />;
    default:
      return null;
  }
}
