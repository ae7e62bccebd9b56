import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../option';
import { OptionSheet } from '../overlays/OptionSheet';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface SelectOptions {
  options: Option[];
  /** Adds a first option with this label, which sets the field to null. */
  nullLabel?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  nullLabel,
  ...labelProps
}: FieldProps<Values, Output> & SelectOptions): ReactNode {
  const { value, onChange, error } = useField({ form, name });
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = nullLabel ? [{ value: '', label: nullLabel }, ...options] : options;
  const selectedOption = allOptions.find((option) => option.value === (value ?? ''));

  return (
    <FieldFrame {...labelProps} error={error}>
      <PickerBox
        label={labelProps.label}
        text={selectedOption?.label}
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={labelProps.label}
          options={allOptions}
          value={selectedOption?.value}
          onChange={(newValue) => onChange(newValue || null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
