import { formatShortDuration } from '@shiftlark/domain/format';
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
  const { hours, others } = useFigures(sumTotals([]));
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <AppText variant="tiny" color="mutedOnFill" style={styles.nameCell}>{t('common.person')}</AppText>
      {[...hours, ...others].map(({ label }) => (
        <AppText key={label} variant="tiny" color="mutedOnFill" numberOfLines={1} style={[styles.cell, styles.value]}>{label}</AppText>
      ))}
    </View>
  );
}

export const TimesheetTableRow = memo(function TimesheetTableRow({ timesheet, period }: TimesheetItemProps): ReactNode {
  const styles = useStyles();
  const { memberId, memberName, totals } = timesheet;
  const { hours, others } = useFigures(totals, formatShortDuration);
  return (
    <Touchable onPress={() => openScreen('MemberTimesheet', { memberId, ...period })} style={styles.row}>
      <Column style={styles.nameCell}>
        <AppText variant="row">{memberName}</AppText>
        <AppText variant="hint" color="muted">{describeTimesheetMember(timesheet)}</AppText>
        <TimesheetPills timesheet={timesheet} />
      </Column>
      {[...hours, ...others].map(({ label, value, color }) => (
        // The row is one button, so each cell names its own column.
        <View key={label} role="group" aria-label={`${label} ${value || 0}`} style={styles.cell}>
          <AppText color={value ? color : 'muted'} isTabular style={styles.value}>{value || '–'}</AppText>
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
  header: { borderTopWidth: 1, borderTopLeftRadius: radii.input, borderTopRightRadius: radii.input, backgroundColor: colors.sunken },
  nameCell: { flex: 1.8, gap: 2 },
  cell: { flex: 1 },
  value: { textAlign: 'right' },
}));
