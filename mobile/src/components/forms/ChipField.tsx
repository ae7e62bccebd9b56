import { startTransition, useOptimistic, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Row } from '../layout/Stack';
import type { Option } from '../option';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChipFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option[];
  /** The chip is drawn first, and the fields that the choice replaces follow in a transition. */
  replacesFields?: boolean;
}

/** One choice among a few, all visible, in one tap. */
export function ChipField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  replacesFields,
  ...labelProps
}: ChipFieldProps<Values, Output>): ReactNode {
  const { value, onChange, error } = useField({ form, name });
  const [shownValue, setShownValue] = useOptimistic<string>(value);

  function selectOption(option: Option): void {
    if (!replacesFields) return onChange(option.value);
    startTransition(() => {
      setShownValue(option.value);
      onChange(option.value);
    });
  }

  return (
    <FieldFrame {...labelProps} error={error}>
      <Row
        gap="sm"
        isWrapping
        role="radiogroup"
        aria-busy={shownValue !== value}
        aria-label={labelProps.label}
      >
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
