import { sumTotals } from '@shiftlark/domain/timesheets/totals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import { openScreen } from '../../navigation/navigate';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { describeTimesheetMember, TimesheetPills, type TimesheetItemProps } from './TimesheetCard';
import { useFigures } from './useFigures';

export function TimesheetTableHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const figures = useFigures(sumTotals([]));
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <AppText variant="tiny" color="mutedOnFill" style={styles.nameCell}>
        {t('common.person')}
      </AppText>
      {figures.map(({ key, label }) => (
        <AppText
          key={key}
          variant="tiny"
          color="mutedOnFill"
          style={[key === 'inconsistencies' ? styles.wideCell : styles.cell, styles.value]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

export const TimesheetTableRow = memo(function TimesheetTableRow({
  timesheet,
  period,
}: TimesheetItemProps): ReactNode {
  const styles = useStyles();
  const { memberId, memberName, totals } = timesheet;
  const figures = useFigures(totals);
  return (
    <Touchable
      onPress={() => openScreen('MemberTimesheet', { memberId, ...period })}
      style={styles.row}
    >
      <Column style={styles.nameCell}>
        <AppText variant="row">{memberName}</AppText>
        <AppText variant="hint" color="muted">
          {describeTimesheetMember(timesheet)}
        </AppText>
        <TimesheetPills timesheet={timesheet} />
      </Column>
      {figures.map(({ key, label, value, note, color }) => (
        // The row is one button, so each cell names its own column.
        <View
          key={key}
          role="group"
          aria-label={`${label} ${value || 0} ${note ?? ''}`}
          style={key === 'inconsistencies' ? styles.wideCell : styles.cell}
        >
          <AppText color={value ? color : 'muted'} isTabular style={styles.value}>
            {value || '–'}
          </AppText>
          {note ? (
            <AppText variant="hint" color="muted" style={styles.value}>
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
    backgroundColor: colors.sunken,
  },
  nameCell: { flex: 1.6, gap: 2 },
  cell: { flex: 1 },
  wideCell: { flex: 1.36 },
  value: { textAlign: 'right' },
}));
