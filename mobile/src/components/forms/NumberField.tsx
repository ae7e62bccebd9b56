import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';
import { useField, type FieldProps } from './useField';

/** Null for empty text, and NaN, which every schema refuses, for text that is not a plain number. */
function parseNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  // Three digits after the separator could be thousands, so they are refused.
  return /^-?\d+([.,]\d{0,2})?$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Holds a number or null. Pass `inputMode="decimal"` for fractions. Money stays text: use `TextField`. */
export function NumberField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FieldProps<Values, Output> & TextBoxProps): ReactNode {
  const { ref, value, onChange, error } = useField({ form, name });
  const [typedText, setTypedText] = useState('');
  // Shows what was typed, such as "1,", unless the form has since set another value.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    onChange(parseNumber(newText));
  }

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <TextBox
        ref={ref}
        aria-label={label}
        inputMode="numeric"
        value={text}
        onChangeText={handleChangeText}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
