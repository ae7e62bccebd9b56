import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { Icon, type IconName } from '../Icon';
import { useInputStyles } from './input-styles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  isInvalid?: boolean;
  /** Gives the box a chip's height and shape, for use among filters. */
  isCompact?: boolean;
  trailing?: ReactNode;
}

/** A text input that is not bound to a form. Give it an `aria-label`. */
export function TextBox({
  icon,
  isInvalid,
  isCompact,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        isCompact && styles.compactBox,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={colors.muted} />}
      <TextInput
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          typography.input,
          styles.input,
          isCompact && styles.compactInput,
          { color: colors.strong },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, so the input's own outline is removed.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactBox: { minHeight: sizes.touchTarget, paddingRight: spacing.xs, borderRadius: radii.full },
  // With the box's borders, this is a chip's height.
  compactInput: { minHeight: sizes.touchTarget - 2, paddingVertical: spacing.sm },
});
