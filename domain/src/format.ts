import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';
import { LOCALE_BY_LANGUAGE, type Language } from './enums';
import { memoize } from './memoize';
import { getYear } from './time/dates';
import type { DateRange, Instant, LocalDate, LocalTime } from './time/units';
import { toLocalDate, toLocalTime } from './time/zones';

const DATE_LOCALES = { en: enGB, pt, es };

const DATE_PATTERNS = {
  /** 6 Oct 2026 */
  medium: 'd MMM yyyy',
  /** 6 Oct */
  dayMonth: 'd MMM',
  /** Tue, 6 Oct */
  weekdayDayMonth: 'EEE, d MMM',
  /** Tuesday, 6 Oct */
  weekdayLongDayMonth: 'EEEE, d MMM',
  /** Tuesday, 6 October 2026 */
  full: 'PPPP',
  /** October 2026 */
  monthYear: 'LLLL yyyy',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  month: 'LLL',
  monthLong: 'LLLL',
  day: 'd',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

/** Cached because a grid formats the same dates for each of its rows. */
const getDateFormatter = memoize((language: Language) =>
  memoize((style: DateStyle) =>
    memoize((date: LocalDate) =>
      format(parseISO(date), DATE_PATTERNS[style], { locale: DATE_LOCALES[language] }),
    ),
  ),
);

export function formatDate(
  date: LocalDate,
  language: Language,
  style: DateStyle = 'medium',
): string {
  return getDateFormatter(language)(style)(date);
}

/** For the start of a line: Portuguese and Spanish write names such as months in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const end = formatDate(to, language);
  if (from === to) return end;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatDate(from, language, 'day')}–${end}`;
  const startStyle = getYear(from) === getYear(to) ? 'dayMonth' : 'medium';
  return `${formatDate(from, language, startStyle)} – ${end}`;
}

export function formatTime(instant: Instant, timezone: string): LocalTime {
  return toLocalTime(Date.parse(instant), timezone);
}

/** The date that `instant` falls on in `timezone`. */
export function formatInstantDate(
  instant: Instant,
  timezone: string,
  language: Language,
  style?: DateStyle,
): string {
  return formatDate(toLocalDate(Date.parse(instant), timezone), language, style);
}

export function formatDateTime(instant: Instant, timezone: string, language: Language): string {
  return `${formatInstantDate(instant, timezone, language)}, ${formatTime(instant, timezone)}`;
}

/** "22:00–08:00" in every language. */
export function formatShiftTimes({ start, end }: { start: LocalTime; end: LocalTime }): string {
  return `${start}–${end}`;
}

/** Rounds to the nearest minute: "8 h 04 min", "8 h" or "25 min" in every language. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.round(Math.abs(seconds) / 60);
  const sign = seconds < 0 && totalMinutes > 0 ? '−' : '';
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${sign}${hours} h`;
  if (hours === 0) return `${sign}${minutes} min`;
  return `${sign}${hours} h ${String(minutes).padStart(2, '0')} min`;
}

/** `formatDuration` for a narrow space: "152 h 04", "8 h" or "25 min". */
export function formatShortDuration(seconds: number): string {
  return formatDuration(seconds).replace(/(h \d+) min$/, '$1');
}

/** `formatDuration` with a plus sign on a surplus: "+25 min", "−1 h" or "0 h". */
export function formatDifference(seconds: number, formatSeconds = formatDuration): string {
  return (Math.round(seconds / 60) > 0 ? '+' : '') + formatSeconds(seconds);
}

// Cached because constructing a format takes far longer than using it.
const getNumberFormat = memoize(
  (language: Language) =>
    new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], { maximumFractionDigits: 2 }),
);
const getMoneyFormat = memoize((language: Language) =>
  memoize(
    (currency: string) =>
      new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
      }),
  ),
);

export function formatNumber(value: number, language: Language): string {
  return getNumberFormat(language).format(value);
}

/** Always shows two decimals, the precision of `amount`, so that no currency rounds it. */
export function formatMoney(amount: string, currency: string, language: Language): string {
  return getMoneyFormat(language)(currency).format(Number(amount));
}
