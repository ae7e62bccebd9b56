import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';
import { useField, type FieldProps } from './useField';

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FieldProps<Values, Output> & TextBoxProps): ReactNode {
  const { ref, value, onChange, error } = useField({ form, name });
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 180, verticalAlign: 'top' },
});
