import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useFigures } from './useFigures';

const MIN_CELL_WIDTH = 96;

/** The figures of `totals` that have a value, up to three across, below a card's heading. */
export function TotalsGrid({
  totals,
  hasDivider = true,
}: {
  totals: TimesheetTotals;
  hasDivider?: boolean;
}): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  const figures = useFigures(totals).filter(({ value }) => value !== '');
  return (
    <View style={[styles.grid, hasDivider && styles.divider]}>
      {figures.map(({ key, label, value, note, color }) => (
        <Column key={key} style={styles.cell}>
          <AppText variant="hint" color="muted" style={{ minWidth }}>
            {label}
          </AppText>
          <AppText variant="row" color={color} isTabular style={styles.value}>
            {value}
          </AppText>
          {note ? (
            <AppText variant="hint" color="muted" style={styles.value}>
              {note}
            </AppText>
          ) : null}
        </Column>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
  divider: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cell: { minWidth: '33.3%', maxWidth: '100%' },
  value: { paddingRight: spacing.sm },
}));
