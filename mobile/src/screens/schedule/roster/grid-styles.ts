import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/metrics';

/** Aligns the columns of the roster's header and rows. */
export const gridStyles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  columns: { flexDirection: 'row' },
  nameColumn: { width: '22%' },
});
