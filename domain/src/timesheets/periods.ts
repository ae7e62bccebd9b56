import { groupBy } from '../collections';
import type { DayHours, Hours } from '../schemas/timesheets';
import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from '../time/dates';
import { getEnclosingRange } from '../time/ranges';
import type { DateRange, LocalDate } from '../time/units';
import { sumHours } from './totals';

const MAX_DAILY_DAY_COUNT = 35;
const MAX_WEEKLY_DAY_COUNT = 140;

export type BucketUnit = 'day' | 'week' | 'month';
export type HoursBucket = Hours & DateRange;

export function isWholeMonth({ from, to }: DateRange): boolean {
  const month = getMonthRange(from);
  return from === month.from && to === month.to;
}

/** The adjacent month of a whole month, and otherwise the adjacent range of the same length. */
export function getAdjacentPeriod(period: DateRange, direction: -1 | 1): DateRange {
  if (isWholeMonth(period)) return getMonthRange(period.from, direction);
  const dayOffset = (countDaysBetween(period.from, period.to) + 1) * direction;
  return { from: addDays(period.from, dayOffset), to: addDays(period.to, dayOffset) };
}

/** The smallest unit whose bars fit in a phone's chart of `period`. */
export function getBucketUnit({ from, to }: DateRange): BucketUnit {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function getBucketStart(date: LocalDate, unit: BucketUnit): LocalDate {
  if (unit === 'day') return date;
  return unit === 'week' ? getWeekRange(date).from : getMonthRange(date).from;
}

/** Sums `days` into consecutive buckets that cover `period` exactly. */
export function listHoursBuckets(days: readonly DayHours[], period: DateRange): HoursBucket[] {
  const unit = getBucketUnit(period);
  const datesByBucket = groupBy(listDates(period), (date) => getBucketStart(date, unit));
  return [...datesByBucket.values()].map((dates) => {
    const range = getEnclosingRange(dates);
    return { ...range, ...sumHours(days.filter(({ date }) => isDateInRange(date, range))) };
  });
}
