import { addDays, getWeekRange } from './dates';
import type { DateRange, LocalDate } from './units';

export const DAYS_PER_WEEK = 7;

/** The shortest range that contains all of `dates`, which must not be empty. */
export function getEnclosingRange(dates: readonly LocalDate[]): DateRange {
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** Extends `range` by `dayCount` days at both ends. */
export function padRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

/** The dates that two overlapping ranges share. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    from: first.from > second.from ? first.from : second.from,
    to: first.to < second.to ? first.to : second.to,
  };
}

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Extends `range` back to a Monday and forward to a Sunday. */
export function extendToWholeWeeks({ from, to }: DateRange): DateRange {
  return { from: getWeekRange(from).from, to: getWeekRange(to).to };
}
