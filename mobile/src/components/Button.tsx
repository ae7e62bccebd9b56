import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { HueName } from '../theme/hues';
import { radii, sizes, spacing } from '../theme/metrics';
import { useHue, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_HEIGHTS = { small: sizes.touchTarget, medium: 52, large: 60 };

/** A labelled command, for components that render their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: 'filled' | 'tinted' | 'neutral' | 'text';
  size?: keyof typeof MIN_HEIGHTS;
  hue?: HueName;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that repeats in a list. It must contain `label`. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  hue: hueName,
  icon,
  isBusy,
  isDisabled,
  accessibleName,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const hue = useHue(hueName);
  const { fill, text } = {
    filled: { fill: hue.gradient[0], text: colors.onGradient },
    tinted: hue,
    neutral: { fill: colors.sunken, text: colors.label },
    text: { fill: 'transparent', text: hue.text },
  }[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { minHeight: MIN_HEIGHTS[size], backgroundColor: fill }, style]}
    >
      {variant === 'filled' && <Gradient colors={hue.gradient} style={StyleSheet.absoluteFill} />}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={text} />}
        {!isBusy && icon && <Icon name={icon} color={text} size={size === 'large' ? 24 : 18} />}
        <AppText
          variant={size === 'small' ? 'row' : 'cardTitle'}
          isCentered
          style={[styles.label, { color: text }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
