import { getScheduledSeconds, isOvernight } from '@shiftlark/domain/attendance/shift-times';
import { formatDate, formatDuration, formatShiftTimes } from '@shiftlark/domain/format';
import type { RosterDay, RosterShift } from '@shiftlark/domain/schemas/roster-week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DAY_MARKS } from '../../components/calendar/day-marks';
import { DateBlock } from '../../components/DateBlock';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { formatTimezoneName } from '../../components/TimezoneNote';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { sizes, spacing } from '../../theme/metrics';
import { useHue } from '../../theme/theme';
import { getShiftAppearance } from './shift-appearance';

interface ShiftSummaryProps {
  shift: RosterShift;
  /** Approved leave covers the shift's date. */
  isExcused: boolean;
  onEdit: () => void;
}

function ShiftSummary({ shift, isExcused, onEdit }: ShiftSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const { hue, icon } = getShiftAppearance(shift);
  const iconColor = useHue(hue).text;
  const details = [
    formatDuration(getScheduledSeconds(shift)),
    shift.breakMinutes > 0 &&
      t('schedule.breakDuration', { duration: formatDuration(shift.breakMinutes * 60) }),
    isOvernight(shift) && t('schedule.endsNextDay'),
    shift.timezone !== company.timezone && formatTimezoneName(shift.timezone),
  ].filter(Boolean);

  const content = (
    <>
      <Row gap="sm" isWrapping>
        <AppText
          variant="cardTitle"
          color={isExcused ? 'muted' : 'strong'}
          isTabular
          style={isExcused && styles.excused}
        >
          {formatShiftTimes(shift)}
        </AppText>
        <Icon name={icon} size={16} color={iconColor} />
      </Row>
      <AppText variant="hint" color="muted">
        {details.join(' · ')}
      </AppText>
    </>
  );
  if (!shift.canEdit) return <View style={styles.shift}>{content}</View>;
  return (
    <Touchable onPress={onEdit} style={styles.shift}>
      {content}
    </Touchable>
  );
}

interface ScheduleDayRowProps {
  day: RosterDay;
  isToday: boolean;
  /** Called without a shift to add one. */
  onEditShift: (shift?: RosterShift) => void;
}

export function ScheduleDayRow({ day, isToday, onEditShift }: ScheduleDayRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnLeave = day.leave.length > 0;
  const hasPills = isToday || isOnLeave || day.holidayName !== null;

  return (
    <Row style={styles.row}>
      <DateBlock date={day.date} isToday={isToday} />
      <Column gap="xs" isFlexible>
        {hasPills && (
          <Row gap="xs" isWrapping>
            {isToday && <Pill tone="info" label={t('common.today')} />}
            {day.leave.map(({ id, type }) => (
              <Pill key={id} {...DAY_MARKS[type]} label={t(`terms.requestTypes.${type}`)} />
            ))}
            {day.holidayName !== null && <Pill {...DAY_MARKS.holiday} label={day.holidayName} />}
          </Row>
        )}
        {day.shifts.map((shift) => (
          <ShiftSummary
            key={shift.id}
            shift={shift}
            isExcused={isOnLeave}
            onEdit={() => onEditShift(shift)}
          />
        ))}
        {day.shifts.length === 0 && !isOnLeave && (
          <AppText color="muted">{t('schedule.noShift')}</AppText>
        )}
      </Column>
      {day.canAddShift && (
        <IconButton
          variant="sunken"
          icon="add"
          label={t('schedule.shift.addOn', {
            date: formatDate(day.date, language, 'weekdayDayMonth'),
          })}
          onPress={onEditShift}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  shift: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  excused: { textDecorationLine: 'line-through' },
});
