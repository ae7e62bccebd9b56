import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useScrollContentStyle } from '../layout/content-width';

type SpacingProps = Pick<
  FlatListProps<unknown>,
  | 'contentContainerStyle'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponentStyle'
  | 'ListFooterComponentStyle'
>;

const Separator = memo(function Separator(): ReactNode {
  return <View style={styles.separator} />;
});

/**
 * A FlatList's gutters and the space between its rows. The list measures separators but not `gap`,
 * with which it misjudges the offsets of its rows.
 */
export function useListSpacing({ isTable = false } = {}): SpacingProps {
  const contentContainerStyle = { ...useScrollContentStyle(), gap: 0 };
  const tableProps = { contentContainerStyle, ListHeaderComponentStyle: styles.header };
  if (isTable) return tableProps;
  return {
    ...tableProps,
    ItemSeparatorComponent: Separator,
    ListFooterComponentStyle: styles.footer,
  };
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
