import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Row } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';
import { useField, type FieldProps } from './useField';

/** Free text, with chips that fill in a common value in one tap. */
export function PresetTextField<Values extends FieldValues, Output>({
  form,
  name,
  presets,
  placeholder,
  ...labelProps
}: FieldProps<Values, Output> & { presets: string[]; placeholder: string }): ReactNode {
  const { ref, value, onChange, error } = useField({ form, name });
  const text: string = value;

  function selectPreset(preset: string): void {
    const selectedPreset = presets.find((other) => text.startsWith(other));
    // Typed text is kept, after the preset.
    if (selectedPreset) onChange(preset + text.slice(selectedPreset.length));
    else onChange(text.trim() ? `${preset}. ${text}` : preset);
  }

  return (
    <FieldFrame {...labelProps} error={error}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={labelProps.label}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={text.startsWith(preset)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </Row>
      <TextBox
        ref={ref}
        aria-label={labelProps.label}
        placeholder={placeholder}
        multiline
        value={text}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
