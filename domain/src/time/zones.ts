import { tzOffset } from '@date-fns/tz';
import { memoize } from '../memoize';
import { fromDayIndex, toDayIndex } from './dates';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  type EpochMs,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './units';

/** The offset that holds throughout a UTC hour, or null if a transition falls within it. */
function findHourOffset(hourIndex: number, timezone: string): number | null {
  const offset = tzOffset(timezone, new Date(hourIndex * HOUR_MS));
  const endOffset = tzOffset(timezone, new Date((hourIndex + 1) * HOUR_MS - 1));
  return offset === endOffset ? offset : null;
}

/** Cached because each `tzOffset` call formats a date through Intl, which dominates bulk work. */
const getHourOffsetLookup = memoize((timezone: string) =>
  memoize((hourIndex: number) => findHourOffset(hourIndex, timezone)),
);

/** Converts a minute of the day to `HH:mm`. */
const formatMinuteIndex = memoize((index: number): LocalTime =>
  toInstant(index * MINUTE_MS).slice(11, 16),
);
const parseTimeOfDayMs = memoize((time: LocalTime) => Date.parse(`1970-01-01T${time}:00Z`));

/** The UTC offset of `timezone` at `time`, in minutes east of UTC. */
export function getOffsetMinutes(time: EpochMs, timezone: string): number {
  const hourOffset = getHourOffsetLookup(timezone)(Math.floor(time / HOUR_MS));
  return hourOffset ?? tzOffset(timezone, new Date(time));
}

function readWallClock(time: EpochMs, timezone: string): { dayIndex: number; timeOfDayMs: number } {
  const wallClock = time + getOffsetMinutes(time, timezone) * MINUTE_MS;
  const dayIndex = Math.floor(wallClock / DAY_MS);
  return { dayIndex, timeOfDayMs: wallClock - dayIndex * DAY_MS };
}

export function toLocalDate(time: EpochMs, timezone: string): LocalDate {
  return fromDayIndex(readWallClock(time, timezone).dayIndex);
}

export function toLocalTime(time: EpochMs, timezone: string): LocalTime {
  return formatMinuteIndex(Math.floor(readWallClock(time, timezone).timeOfDayMs / MINUTE_MS));
}

/** ISO 8601 to the second with the offset of `timezone`, such as "2026-10-24T22:00:00+01:00". */
export function toOffsetTimestamp(time: EpochMs, timezone: string): string {
  const { dayIndex, timeOfDayMs } = readWallClock(time, timezone);
  const localTime = formatMinuteIndex(Math.floor(timeOfDayMs / MINUTE_MS));
  const seconds = String(Math.floor((timeOfDayMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  const offset = getOffsetMinutes(time, timezone);
  const offsetText = (offset < 0 ? '-' : '+') + formatMinuteIndex(Math.abs(offset));
  return `${fromDayIndex(dayIndex)}T${localTime}:${seconds}${offsetText}`;
}

/** The wall-clock time read with the offset in force before, then after, a nearby transition. */
function getCandidateTimes(date: LocalDate, time: LocalTime, timezone: string): [EpochMs, EpochMs] {
  const wallClock = toDayIndex(date) * DAY_MS + parseTimeOfDayMs(time);
  return [
    wallClock - getOffsetMinutes(wallClock - DAY_MS, timezone) * MINUTE_MS,
    wallClock - getOffsetMinutes(wallClock + DAY_MS, timezone) * MINUTE_MS,
  ];
}

/**
 * Every instant at which clocks in `timezone` show `date` and `time`, ascending: none inside a
 * daylight-saving gap, and two inside a repeated hour.
 */
export function listOccurrences(date: LocalDate, time: LocalTime, timezone: string): EpochMs[] {
  const [before, after] = getCandidateTimes(date, time, timezone);
  if (before === after) return [before];
  return [before, after].filter((candidate) => toLocalTime(candidate, timezone) === time);
}

/** A repeated time resolves to its first occurrence; a skipped one moves forward by the gap. */
export function resolveLocalTime(date: LocalDate, time: LocalTime, timezone: string): EpochMs {
  return listOccurrences(date, time, timezone)[0] ?? getCandidateTimes(date, time, timezone)[0];
}

export function getDayStart(date: LocalDate, timezone: string): Instant {
  return toInstant(resolveLocalTime(date, '00:00', timezone));
}

export function isValidTimezone(timezone: string): boolean {
  // Intl also accepts fixed offsets such as "+01:00", which have no daylight saving.
  if (!/^[a-z]/i.test(timezone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}
