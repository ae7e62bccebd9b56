import { memoize } from '../memoize';
import { DAY_MS, toInstant, type DateRange, type LocalDate } from './units';

// `Date.parse` reads a LocalDate as UTC midnight, so the process's time zone affects nothing here.

/** Days since 1970-01-01. Cached, as is its inverse, because conversions dominate bulk work. */
export const toDayIndex = memoize((date: LocalDate) => Date.parse(date) / DAY_MS);
export const fromDayIndex = memoize((index: number): LocalDate =>
  toInstant(index * DAY_MS).slice(0, 10),
);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** `to` minus `from`, in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayIndex(to) - toDayIndex(from);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, 6) };
}

/** The month that is `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const year = getYear(date);
  const monthIndex = new Date(date).getUTCMonth() + monthOffset;
  return {
    from: toInstant(Date.UTC(year, monthIndex, 1)).slice(0, 10),
    to: toInstant(Date.UTC(year, monthIndex + 1, 0)).slice(0, 10),
  };
}
