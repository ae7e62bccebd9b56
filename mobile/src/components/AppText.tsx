import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { typography, type TextVariant } from '../theme/typography';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
  /** Gives digits equal widths, for times and amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'strong',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
