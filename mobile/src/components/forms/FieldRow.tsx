import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../layout/Stack';

const MIN_FIELD_WIDTH = 132;

/** Lays fields side by side, and stacks them when large text leaves no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={styles.row}>
      {Children.map(
        children,
        (field) =>
          field && (
            <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
