import { skipToken } from '@reduxjs/toolkit/query';
import type { RequestType } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetVacationCostQuery } from '../../api/vacation-balances';
import { DateRangeField } from '../../components/forms/DateRangeField';
import { FieldRow } from '../../components/forms/FieldRow';
import { TextField } from '../../components/forms/TextField';
import { AbsenceField } from './AbsenceField';
import type { RequestForm } from './useRequestForm';
import { VacationCostNote } from './VacationCostNote';

const CURRENCY_CODE_LENGTH = 3;

function VacationCostPreview({ form }: { form: RequestForm }): ReactNode {
  const [from, to] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  // `data` keeps the previous range's cost while the next loads, which holds the layout still.
  const { data: cost, isError } = useGetVacationCostQuery(from && to ? { from, to } : skipToken);
  return !isError && <VacationCostNote cost={cost} />;
}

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
        <>
          <DateRangeField
            form={form}
            startName="startDate"
            endName="endDate"
            label={t('requests.form.dates')}
          />
          {type === 'vacation' && <VacationCostPreview form={form} />}
        </>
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
          <TextField
            form={form}
            name="currency"
            label={t('requests.form.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={CURRENCY_CODE_LENGTH}
            selectTextOnFocus
          />
        </FieldRow>
      );
    case 'justification':
      return <AbsenceField form={form} />;
    default:
      return null;
  }
}
