import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={[gap && gapStyles[gap], isFlexible && layoutStyles.flexible, style]}
      {...viewProps}
    />
  );
}

/** Centers its children vertically. */
export function Row({
  gap = 'md',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[layoutStyles.row, isWrapping && layoutStyles.wrapping, style]}
      {...stackProps}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
