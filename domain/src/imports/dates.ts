import { LANGUAGES } from '../enums';
import { formatDate } from '../format';
import { normalizeSearchText } from '../search';
import { toInstant, type LocalDate } from '../time/units';
import { DATE_ORDERS, type DateOrder } from './fields';

/** A two-digit year farther than this from the current one is more likely a misplaced day. */
const MAX_SHORT_YEAR_DISTANCE = 5;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** A local time, or midnight with an offset. Another time with an offset may be on another local day. */
const TIME_SUFFIX_PATTERN =
  /[T ](00:00(:00(\.0+)?)? ?(z|utc|[+-]\d\d(:?\d\d)?)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/i;

/** The date that a text means in each order. An order in which it is no date is undefined. */
export type DateCandidates = Partial<Record<DateOrder, LocalDate>>;

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) => {
  const date = toInstant(Date.UTC(2000, monthIndex)).slice(0, 10);
  return LANGUAGES.map((language) => normalizeSearchText(formatDate(date, language, 'monthLong')));
});

/** The last match wins, because a weekday comes first and Spanish "mar" is also Tuesday. */
function findNamedMonth(text: string): number | undefined {
  const words = normalizeSearchText(text).match(/[a-z]{3,}/g) ?? [];
  return words
    .map(
      (word) => MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1,
    )
    .filter((month) => month > 0)
    .pop();
}

function parseYear(digits: string, currentYear: number): number | undefined {
  if (digits.length === 4) return Number(digits);
  const year = 2000 + Number(digits);
  return digits.length === 2 && Math.abs(year - currentYear) <= MAX_SHORT_YEAR_DISTANCE
    ? year
    : undefined;
}

function buildDate(year: number | undefined, month: number, day: number): LocalDate | undefined {
  if (year === undefined) return undefined;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** Reads "2027-04-03", "20270403", "3/4/27", "Sat, April 3rd 2027" and "3 de abril de 2027". */
export function parseDateCandidates(text: string, currentYear: number): DateCandidates {
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const numbers = COMPACT_DATE_PATTERN.exec(dateText)?.slice(1) ?? dateText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const isYearFirst = first.length === 4;

  if (numbers.length === 3 && !isYearFirst) {
    const year = parseYear(third, currentYear);
    return {
      day_first: buildDate(year, Number(second), Number(first)),
      month_first: buildDate(year, Number(first), Number(second)),
    };
  }

  let date: LocalDate | undefined;
  if (numbers.length === 3) {
    date = buildDate(Number(first), Number(second), Number(third));
  } else if (numbers.length === 2) {
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    const month = findNamedMonth(text);
    if (month) date = buildDate(parseYear(year, currentYear), month, Number(day));
  }
  return { day_first: date, month_first: date };
}

export function isAmbiguousDate(candidates: DateCandidates): boolean {
  return (
    DATE_ORDERS.every((order) => candidates[order]) &&
    candidates.day_first !== candidates.month_first
  );
}

/** The order that some date requires and no date contradicts. */
export function inferDateOrder(dates: readonly DateCandidates[]): DateOrder | undefined {
  const requiresDayFirst = dates.some((date) => date.day_first && !date.month_first);
  const requiresMonthFirst = dates.some((date) => date.month_first && !date.day_first);
  if (requiresDayFirst === requiresMonthFirst) return undefined;
  return requiresDayFirst ? 'day_first' : 'month_first';
}
