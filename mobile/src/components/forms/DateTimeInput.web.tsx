import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import type { DateTimeInputProps } from './date-time-input';
import { useInputStyles } from './input-styles';

/** The browser's picker, whose values already have the API's formats. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: DateTimeInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...typography.input,
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.strong,
        }}
      />
    </View>
  );
}
