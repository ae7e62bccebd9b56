import timezones from '@vvo/tzdb/raw-time-zones.json';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../option';
import { formatTimezoneName } from '../TimezoneNote';
import { SelectField } from './SelectField';
import type { FieldProps } from './useField';

// Hermes has no `Intl.supportedValuesOf`, and this list also lets people search by city.
const TIMEZONE_OPTIONS: Option[] = timezones.map(({ name, countryName, mainCities }) => ({
  value: name,
  label: formatTimezoneName(name),
  hint: `${countryName}: ${mainCities.join(', ')}`,
}));

export function TimezoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  // The device or the company can have an alias, such as Asia/Calcutta, that the list leaves out.
  const initialValue: string = props.form.getValues(props.name);
  const isListed = TIMEZONE_OPTIONS.some((option) => option.value === initialValue);
  const options = isListed
    ? TIMEZONE_OPTIONS
    : [{ value: initialValue, label: formatTimezoneName(initialValue) }, ...TIMEZONE_OPTIONS];
  return <SelectField {...props} options={options} />;
}
