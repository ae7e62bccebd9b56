import type { ReactNode } from 'react';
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
  return (
    <FieldFrame {...labelProps} error={error}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={labelProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
