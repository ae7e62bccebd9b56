import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';

/** One line of filter chips, which scrolls sideways through the page's gutters. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps a chip's focus ring from being clipped.
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
