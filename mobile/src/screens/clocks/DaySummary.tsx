import type { Period } from '@shiftlark/domain/attendance/timeline';
import { formatShiftTimes, formatShortDuration, formatTime } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { ClockPills, type Status } from '../../components/clocks/ClockPills';
import { DateBlock } from '../../components/DateBlock';
import { Column, Row } from '../../components/layout/Stack';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { spacing } from '../../theme/metrics';
import type { ClockDay } from './clock-days';

interface DaySummaryProps {
  day: ClockDay;
  isToday: boolean;
  isExpanded: boolean;
}

function formatClock(clock: ClockEntry | undefined): string {
  return clock ? formatTime(clock.at, clock.timezone) : '?';
}

export function DaySummary({ day, isToday, isExpanded }: DaySummaryProps): ReactNode {
  const { t } = useTranslation();
  const shiftTimes = day.shifts.map(formatShiftTimes).join(', ');
  const statuses = day.inconsistencies
    .filter(({ status }) => status === 'open')
    .map(({ kind }): Status => ({
      label: t(`terms.inconsistencyKinds.${kind}`),
      tone: kind === 'no_show' ? 'danger' : 'warning',
    }));
  if (day.leaveType)
    statuses.push({ label: t(`terms.requestTypes.${day.leaveType}`), tone: 'info' });

  function formatPeriod(period: Period<ClockEntry>): string {
    const end = period === day.openPeriod ? t('clocks.now') : formatClock(period.clockOut);
    return `${formatClock(period.clockIn)}–${end}`;
  }

  return (
    <Row style={styles.summary}>
      <DateBlock date={day.date} isToday={isToday} />
      <Column gap="xs" isFlexible>
        <Row gap="sm">
          <Row gap="xs" isWrapping isFlexible style={styles.times}>
            <AppText variant="row" isTabular>
              {day.periods.map(formatPeriod).join('\n') || t('clocks.noClocks')}
            </AppText>
            {day.periods.some((period) => period !== day.openPeriod) && (
              <AppText variant="cardTitle" isTabular>
                {formatShortDuration(day.workedSeconds)}
              </AppText>
            )}
          </Row>
          <Chevron direction={isExpanded ? 'up' : 'down'} />
        </Row>
        {shiftTimes ? (
          <AppText variant="hint" color="muted">
            {t('clocks.shift', { times: shiftTimes })}
          </AppText>
        ) : null}
        <ClockPills clocks={isExpanded ? [] : day.events} otherStatuses={statuses} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md, paddingRight: spacing.lg },
  times: { justifyContent: 'space-between' },
});
