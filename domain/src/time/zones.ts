import { tzOffset } from '@date-fns/tz';
import {
  DAY_MS,
  MINUTE_MS,
  toInstant,
  type EpochMs,
  type LocalDate,
  type LocalTime,
} from './units';

const MAX_CACHED_DAYS_PER_ZONE = 5000;
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();

/** Cached because each `tzOffset` call formats a date through Intl, which dominates bulk work. */
function getDayStartOffset(utcDayIndex: number, timezone: string): number {
  let offsets = dayStartOffsetsByZone.get(timezone);
  if (!offsets || offsets.size > MAX_CACHED_DAYS_PER_ZONE) {
    offsets = new Map();
    dayStartOffsetsByZone.set(timezone, offsets);
  }
  let offset = offsets.get(utcDayIndex);
  if (offset === undefined) {
    offset = tzOffset(timezone, new Date(utcDayIndex * DAY_MS));
    offsets.set(utcDayIndex, offset);
  }
  return offset;
}

/** The UTC offset of `timezone` at `time`, in minutes east of UTC. */
export function getOffsetMinutes(time: EpochMs, timezone: string): number {
  const utcDayIndex = Math.floor(time / DAY_MS);
  const offset = getDayStartOffset(utcDayIndex, timezone);
  const isTransitionDay = offset !== getDayStartOffset(utcDayIndex + 1, timezone);
  return isTransitionDay ? tzOffset(timezone, new Date(time)) : offset;
}

function toWallClockText(time: EpochMs, timezone: string): string {
  return toInstant(time + getOffsetMinutes(time, timezone) * MINUTE_MS);
}

export function toLocalDate(time: EpochMs, timezone: string): LocalDate {
  return toWallClockText(time, timezone).slice(0, 10);
}

export function toLocalTime(time: EpochMs, timezone: string): LocalTime {
  return toWallClockText(time, timezone).slice(11, 16);
}

/** ISO 8601 to the second with the offset of `timezone`, such as "2026-10-24T22:00:00+01:00". */
export function toOffsetTimestamp(time: EpochMs, timezone: string): string {
  const offset = getOffsetMinutes(time, timezone);
  const hours = String(Math.trunc(Math.abs(offset) / 60)).padStart(2, '0');
  const minutes = String(Math.trunc(Math.abs(offset) % 60)).padStart(2, '0');
  return `${toWallClockText(time, timezone).slice(0, 19)}${offset < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** The wall-clock time read with the offset in force before, then after, a nearby transition. */
function getCandidateTimes(date: LocalDate, time: LocalTime, timezone: string): [EpochMs, EpochMs] {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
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
