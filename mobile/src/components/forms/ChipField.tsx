import { startTransition, useOptimistic, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Row } from '../layout/Stack';
import type { Option } from '../option';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** One choice among a few, all visible, in one tap. */
export function ChipField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  ...labelProps
}: FieldProps<Values, Output> & { options: Option[] }): ReactNode {
  const { value, onChange, error } = useField({ form, name });
  const [shownValue, setShownValue] = useOptimistic<string>(value);

  // The form has the value at once. Fields that depend on it render after the chip shows as selected.
  function selectOption(option: Option): void {
    startTransition(() => {
      setShownValue(option.value);
      onChange(option.value);
    });
  }

  return (
    <FieldFrame {...labelProps} error={error}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={labelProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === shownValue}
            onPress={() => selectOption(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
