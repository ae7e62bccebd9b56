import { formatDate, formatDuration, formatTime } from '@shiftlark/domain/format';
import type { LastClock, TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import { MINUTE_MS, type EpochMs } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { getCurrentLanguage, i18n } from '../../i18n/i18n';

/** Why a member is neither in nor out, such as "Vacation", "Due 14:00" or "25 min overdue". */
export function describeState(
  item: TeamStatusItem,
  now: EpochMs,
  timezone: string,
): string | undefined {
  if (item.leaveType) return i18n.t(`terms.requestTypes.${item.leaveType}`);
  if (!item.hasJoined) return i18n.t('team.notJoined');
  if (item.shiftStatus === 'day_off') return i18n.t('team.dayOff');
  if (!item.dueAt) return undefined;
  if (item.shiftStatus === 'due')
    return i18n.t('team.due', { time: formatTime(item.dueAt, timezone) });
  const overdueMinutes = Math.max(1, Math.floor((now - Date.parse(item.dueAt)) / MINUTE_MS));
  return i18n.t('team.overdue', { duration: formatDuration(overdueMinutes * 60) });
}

/** "In at 08:58" for a clock of today, and otherwise "Out 5 Oct, 18:02". */
export function describeLastClock({ type, at, timezone }: LastClock, now: EpochMs): string {
  const time = formatTime(at, timezone);
  const date = toLocalDate(Date.parse(at), timezone);
  if (date === toLocalDate(now, timezone)) return i18n.t(`clocks.clockAt.${type}`, { time });
  return `${i18n.t(`terms.clockTypes.${type}`)} ${formatDate(date, getCurrentLanguage(), 'dayMonth')}, ${time}`;
}
