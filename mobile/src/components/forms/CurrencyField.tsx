import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListCurrenciesQuery } from '../../api/currencies';
import { useLanguage } from '../../hooks/useLanguage';
import { SelectField } from './SelectField';
import type { FieldProps } from './useField';

export function CurrencyField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const selectedCode: string = useWatch({ control: props.form.control, name: props.name });
  const { data, error } = useListCurrenciesQuery(useLanguage());
  const nameByCode = new Map(data?.items.map(({ code, name }) => [code, name]));
  // The selected currency comes first, and needs no list, so that the form works while it loads.
  const codes = new Set([selectedCode, ...nameByCode.keys()]);
  const options = [...codes].map((code) => ({
    value: code,
    label: code,
    hint: nameByCode.get(code),
  }));
  return (
    <SelectField
      {...props}
      options={options}
      hint={error ? t('common.listUnavailable') : props.hint}
    />
  );
}
