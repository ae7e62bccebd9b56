import { formatDate, formatShortDuration } from '@shiftlark/domain/format';
import type { MemberWeek, RosterDay, RosterShift } from '@shiftlark/domain/schemas/roster-week';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, layoutStyles } from '../../../components/layout/Stack';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../hooks/useLanguage';
import { openScreen } from '../../../navigation/navigate';
import { sizes, spacing } from '../../../theme/metrics';
import type { ShiftTarget } from '../ShiftDialog';
import { gridStyles } from './grid-styles';
import { RosterCell } from './RosterCell';

interface RosterRowProps {
  week: MemberWeek;
  /** Puts the name beside the days instead of above them. */
  isWide: boolean;
  onEditShift: (target: ShiftTarget) => void;
}

export const RosterRow = memo(function RosterRow({
  week,
  isWide,
  onEditShift,
}: RosterRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { memberId, memberName, days } = week;
  const total = formatShortDuration(week.scheduledMinutes * 60);

  function renderCell(day: RosterDay, shift?: RosterShift): ReactNode {
    return (
      <RosterCell
        key={shift?.id}
        label={`${memberName}, ${formatDate(day.date, language, 'weekdayDayMonth')}`}
        day={day}
        shift={shift}
        isWide={isWide}
        onPress={() => onEditShift({ week, date: day.date, shift })}
      />
    );
  }

  return (
    <Card style={[styles.card, gridStyles.inset, isWide && gridStyles.columns]}>
      <Touchable
        onPress={() => openScreen('Schedule', { memberId, date: days[0]?.date })}
        style={[layoutStyles.row, styles.member, isWide && gridStyles.nameColumn]}
      >
        <Avatar name={memberName} size={30} tone="neutral" />
        <Column isFlexible style={!isWide && styles.inlineTotal}>
          <AppText variant="row" numberOfLines={1} style={styles.name}>
            {memberName}
          </AppText>
          <AppText variant="caption" color="muted" isTabular>
            {week.active ? total : `${t('schedule.roster.inactive')} · ${total}`}
          </AppText>
        </Column>
      </Touchable>
      <View style={[gridStyles.columns, isWide && layoutStyles.flexible]}>
        {days.map((day) => (
          <Column key={day.date} isFlexible>
            {day.shifts.length > 0
              ? day.shifts.map((shift) => renderCell(day, shift))
              : renderCell(day)}
          </Column>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  member: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, gap: spacing.sm },
  inlineTotal: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
