import { formatDate } from '@shiftlark/domain/format';
import type { LeaveCalendar } from '@shiftlark/domain/schemas/leave-calendar';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GridText } from '../../../components/calendar/GridText';
import { HolidayMark } from '../../../components/calendar/HolidayMark';
import { Row } from '../../../components/layout/Stack';
import { Touchable } from '../../../components/Touchable';
import { useLanguage } from '../../../hooks/useLanguage';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { radii, sizes } from '../../../theme/metrics';
import { useHue, useTheme, useTint } from '../../../theme/theme';

const MARK_SIZE = 16;

/** A count of people. A pending one is also outlined, so that it differs by more than color. */
function CountMark({ count, isPending }: { count?: number; isPending?: boolean }): ReactNode {
  const { fill, text } = useTint({ tone: isPending ? 'warning' : 'info' });
  if (count === 0) return null;
  return (
    <View style={[styles.mark, { backgroundColor: fill, borderColor: isPending ? text : fill }]}>
      <GridText style={{ color: text }}>{count}</GridText>
    </View>
  );
}

interface LeaveDayProps {
  date: LocalDate;
  /** Undefined while loading. */
  calendar: LeaveCalendar | undefined;
  isToday: boolean;
  isSelected: boolean;
  /** Receives undefined when the selected day is tapped again. */
  onSelect: (date: LocalDate | undefined) => void;
}

export const LeaveDay = memo(function LeaveDay({
  date,
  calendar,
  isToday,
  isSelected,
  onSelect,
}: LeaveDayProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hue = useHue();
  const { colors } = useTheme();
  const [isChecked, setIsChecked] = useOptimisticValue(isSelected, (shouldSelect) =>
    onSelect(shouldSelect ? date : undefined),
  );
  const day = calendar?.days.find((item) => item.date === date);
  const holiday = calendar?.holidays.find((item) => item.date === date);
  const awayCount = day?.awayCount ?? 0;
  const pendingCount = day?.pendingCount ?? 0;
  const accessibleName = [
    formatDate(date, language, 'full'),
    holiday?.name,
    awayCount > 0 && `${t('leave.calendar.away')}: ${awayCount}`,
    pendingCount > 0 && `${t('terms.requestStatuses.pending')}: ${pendingCount}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={accessibleName}
      onPress={() => setIsChecked(!isChecked)}
      style={[
        styles.day,
        { backgroundColor: isToday ? hue.fill : colors.page },
        isChecked && { borderColor: hue.text },
      ]}
    >
      <Row style={styles.line}>
        <GridText
          variant={isToday || isChecked ? 'row' : 'body'}
          style={isToday && { color: hue.text }}
        >
          {formatDate(date, language, 'day')}
        </GridText>
        {holiday && <HolidayMark />}
      </Row>
      <Row style={styles.line}>
        <CountMark count={awayCount} />
        <CountMark count={pendingCount} isPending />
      </Row>
    </Touchable>
  );
});

export function LeaveLegend(): ReactNode {
  const { t } = useTranslation();
  const entries = [
    { mark: <CountMark />, label: t('leave.calendar.away') },
    { mark: <CountMark isPending />, label: t('terms.requestStatuses.pending') },
    { mark: <HolidayMark />, label: t('leave.calendar.holiday') },
  ];
  return (
    <Row gap="lg" isWrapping aria-hidden style={styles.legend}>
      {entries.map(({ mark, label }) => (
        <Row key={label} gap="xs">
          {mark}
          <AppText variant="hint" color="muted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    marginHorizontal: 1,
    paddingBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  line: { gap: 2, minHeight: MARK_SIZE },
  mark: {
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    paddingHorizontal: 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  legend: { justifyContent: 'center' },
});
