import { sumBy } from '@shiftlark/domain/collections';
import {
  formatDifference,
  formatMoney,
  formatShiftTimes,
  formatShortDuration,
  formatTime,
} from '@shiftlark/domain/format';
import type { TimesheetDayRecord } from '@shiftlark/domain/schemas/timesheets';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateBlock } from '../../components/DateBlock';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { useLanguage } from '../../hooks/useLanguage';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import { spacing } from '../../theme/metrics';
import { getDifferenceColor } from './useFigures';

interface TimesheetDayCardProps {
  memberId: string;
  day: TimesheetDayRecord;
  isToday: boolean;
}

function formatSpan({ firstIn, lastOut }: TimesheetDayRecord): string {
  return [firstIn, lastOut]
    .map((clock) => (clock ? formatTime(clock.at, clock.timezone) : '…'))
    .join('–');
}

function DayPills({ day }: { day: TimesheetDayRecord }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { leaveType, inconsistencies, payments } = day;
  if (!leaveType && inconsistencies.length + payments.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {leaveType ? <Pill tone="info" label={t(`terms.requestTypes.${leaveType}`)} /> : null}
      {inconsistencies.map(({ id, kind, status }) => (
        <Pill
          key={id}
          tone={status === 'open' ? 'warning' : 'neutral'}
          icon={status === 'open' ? 'warning' : 'archive'}
          label={t(`terms.inconsistencyKinds.${kind}`)}
        />
      ))}
      {payments.map(({ requestId, type, amount, currency }) => (
        <Pill
          key={requestId}
          hue="requests"
          label={`${t(`terms.requestTypes.${type}`)} ${formatMoney(amount, currency, language)}`}
        />
      ))}
    </Row>
  );
}

/** A day's hours against its shifts. It opens that day's clocks. */
export const TimesheetDayCard = memo(function TimesheetDayCard({
  memberId,
  day,
  isToday,
}: TimesheetDayCardProps): ReactNode {
  const { t } = useTranslation();
  const canOpenScreen = useCanOpenScreen();
  const { date, shifts, firstIn, lastOut, workedSeconds, differenceSeconds, upcomingSeconds } = day;
  const hasClocks = Boolean(firstIn ?? lastOut) || workedSeconds > 0;
  const placeholder = t(upcomingSeconds > 0 ? 'timesheets.upcoming' : 'clocks.noClocks');
  const breakSeconds = sumBy(shifts, (shift) => shift.breakMinutes * 60);
  const openClocks = (): void => openScreen('MemberClocks', { memberId, date });

  return (
    <Card onPress={canOpenScreen('MemberClocks') ? openClocks : undefined} style={styles.card}>
      <Row>
        <DateBlock date={date} isToday={isToday} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" isWrapping style={styles.line}>
            <AppText variant="row" color={hasClocks ? 'strong' : 'muted'} isTabular>
              {hasClocks ? formatSpan(day) : placeholder}
            </AppText>
            {workedSeconds > 0 && (
              <AppText variant="cardTitle" isTabular>
                {formatShortDuration(workedSeconds)}
              </AppText>
            )}
          </Row>
          {shifts.length > 0 && (
            <Row gap="sm">
              <AppText variant="hint" color="muted" style={layoutStyles.flexible}>
                {t('clocks.shift', { times: shifts.map(formatShiftTimes).join(', ') })}
                {breakSeconds > 0 &&
                  ` · ${t('schedule.breakDuration', { duration: formatShortDuration(breakSeconds) })}`}
              </AppText>
              {Math.round(differenceSeconds / 60) !== 0 && (
                <AppText
                  variant="caption"
                  color={getDifferenceColor(differenceSeconds) ?? 'muted'}
                  isTabular
                >
                  {formatDifference(differenceSeconds, formatShortDuration)}
                </AppText>
              )}
            </Row>
          )}
          <DayPills day={day} />
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.lg },
  line: { justifyContent: 'space-between' },
});
