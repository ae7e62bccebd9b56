import type { LocalTime } from '../time/units';

const MERIDIEM_PATTERN = /([ap])\.?(m\.?)?$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:h.]?([0-5]\d)(?:[:.]00(?:\.0+)?)?)?(?:h|hs|hrs?|m|min)?$/;
/** "9.25" and "9.50" are as likely to be decimal hours (09:15, 09:30) as hours and minutes. */
const DECIMAL_HOURS_PATTERN = /^\d+\.(25|50)[a-z]*$/;
const MINUTES_PATTERN = /^(\d{1,4})(?:[.,]00?)?(m|mins?\.?|minutes?|minutos?|')?$/;
const HOURS_PATTERN = /^(\d{1,2})(?::|h|hrs?|hours?|horas?)(?:([0-5]\d)(?::00|m|min)?)?$/;
const NO_BREAK_PATTERN = /^[-–—]?$/;
/** A smaller number without a unit may mean hours. */
const MIN_UNITLESS_BREAK_MINUTES = 5;

function compactText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

/** Reads "9:00", "22:00:00", "8h00", "17h", "0930", "9.30", "5 PM" and "24:00". */
export function parseTime(text: string): LocalTime | undefined {
  const compact = compactText(text);
  if (DECIMAL_HOURS_PATTERN.test(compact)) return undefined;
  const meridiem = MERIDIEM_PATTERN.exec(compact)?.[1];
  const match = TIME_PATTERN.exec(compact.replace(MERIDIEM_PATTERN, ''));
  if (!match) return undefined;

  const [, hourDigits, minutes = '00'] = match;
  let hour = Number(hourDigits);
  if (meridiem) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  if (hour === 24 && minutes === '00') return '00:00';
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}` : undefined;
}

/** Reads "30", "30 min", "0:30" and "1h15". An empty text or a dash is no break. */
export function parseBreakMinutes(text: string): number | undefined {
  const compact = compactText(text);
  if (NO_BREAK_PATTERN.test(compact)) return 0;

  const hoursMatch = HOURS_PATTERN.exec(compact);
  if (hoursMatch) return Number(hoursMatch[1]) * 60 + Number(hoursMatch[2] ?? 0);

  const [, digits, unit] = MINUTES_PATTERN.exec(compact) ?? [];
  if (digits === undefined) return undefined;
  const minutes = Number(digits);
  return unit || minutes === 0 || minutes >= MIN_UNITLESS_BREAK_MINUTES ? minutes : undefined;
}
