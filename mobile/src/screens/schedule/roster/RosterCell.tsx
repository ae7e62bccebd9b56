import { formatShiftTimes } from '@shiftlark/domain/format';
import type { RosterDay, RosterShift } from '@shiftlark/domain/schemas/roster-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_MARKS } from '../../../components/calendar/day-marks';
import { GridText } from '../../../components/calendar/GridText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes } from '../../../theme/metrics';
import { useTheme, useTint } from '../../../theme/theme';
import { getShiftAppearance } from '../shift-appearance';

interface RosterCellProps {
  /** The member and the date, which begin the accessible name. */
  label: string;
  day: RosterDay;
  /** Undefined on a day without shifts. */
  shift?: RosterShift;
  isWide: boolean;
  onPress: () => void;
}

/** One shift, or a day without any. Approved leave is shown in place of a shift's times. */
export function RosterCell({ label, day, shift, isWide, onPress }: RosterCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const leaveType = day.leave[0]?.type;
  const appearance = leaveType ? DAY_MARKS[leaveType] : shift && getShiftAppearance(shift);
  const tint = useTint(appearance ?? {});
  const isEditable = shift ? shift.canEdit : day.canAddShift;
  const leaveLabel = leaveType && t(`terms.requestTypes.${leaveType}`);
  const shiftLabel = shift ? formatShiftTimes(shift) : t('schedule.noShift');
  const accessibleName = [label, shiftLabel, leaveLabel].filter(Boolean).join(', ');

  function renderContent(): ReactNode {
    if (leaveType) {
      return (
        <>
          <Icon name={DAY_MARKS[leaveType].icon} size={16} color={tint.text} />
          {isWide && (
            <GridText numberOfLines={1} style={{ color: tint.text }}>
              {leaveLabel}
            </GridText>
          )}
        </>
      );
    }
    if (!shift) return isEditable && <Icon name="add" size={16} color={colors.inputBorder} />;
    return (
      <GridText variant={isWide ? 'caption' : 'tiny'} style={{ color: tint.text }}>
        {isWide ? shiftLabel : `${shift.start}\n${shift.end}`}
      </GridText>
    );
  }

  const block = (
    <View style={[styles.block, { backgroundColor: appearance ? tint.fill : colors.page }]}>
      {renderContent()}
    </View>
  );
  if (!isEditable) {
    return (
      <View accessible role="img" aria-label={accessibleName} style={styles.cell}>
        {block}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.cell}>
      {block}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 1 },
  block: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tag },
});
