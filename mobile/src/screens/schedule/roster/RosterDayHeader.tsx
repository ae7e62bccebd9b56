import { formatDate } from '@shiftlark/domain/format';
import type { TeamWeek } from '@shiftlark/domain/schemas/roster-week';
import { getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridText } from '../../../components/calendar/GridText';
import { HolidayMark } from '../../../components/calendar/HolidayMark';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Stack';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useNow';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { gridStyles } from './grid-styles';

function DayHeading({ date, teamWeek }: { date: LocalDate; teamWeek?: TeamWeek }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isToday = useToday() === date;
  const { fill, text: color } = useTheme().tones[isToday ? 'info' : 'neutral'];
  const holiday = teamWeek?.holidays.find((item) => item.date === date);
  const workingCount = teamWeek?.days.find((day) => day.date === date)?.workingCount;
  const accessibleName = [
    formatDate(date, language, 'full'),
    holiday?.name,
    teamWeek && t('schedule.roster.working', { workingCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      style={[styles.day, isToday && { backgroundColor: fill }]}
    >
      <GridText style={[styles.weekday, { color }]}>
        {formatDate(date, language, 'weekday')}
      </GridText>
      <Row style={styles.line}>
        <GridText variant="cardTitle" style={isToday && { color }}>
          {formatDate(date, language, 'day')}
        </GridText>
        {holiday && <HolidayMark />}
      </Row>
      <Row style={styles.line}>
        <Icon name="person" size={10} color={color} />
        <GridText style={{ color }}>{workingCount ?? '–'}</GridText>
      </Row>
    </View>
  );
}

interface RosterDayHeaderProps {
  monday: LocalDate;
  /** Undefined while loading. */
  teamWeek?: TeamWeek;
  isWide: boolean;
}

/** The roster's column headings: each date, and how many people work on it. */
export const RosterDayHeader = memo(function RosterDayHeader({
  monday,
  teamWeek,
  isWide,
}: RosterDayHeaderProps): ReactNode {
  return (
    <View style={[gridStyles.columns, gridStyles.inset]}>
      {isWide && <View style={gridStyles.nameColumn} />}
      {listDates(getWeekRange(monday)).map((date, weekdayIndex) => (
        <DayHeading key={weekdayIndex} date={date} teamWeek={teamWeek} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.input },
  weekday: { textTransform: 'uppercase' },
  line: { gap: 2 },
});
