import { z } from 'zod';
import type { ErrorCode } from '../messages/catalog';
import {
  MINUTE_MS,
  toInstant,
  type EpochMs,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/units';
import { listOccurrences, toLocalDate, toLocalTime } from '../time/zones';
import { dateSchema, failWith, timeSchema } from './common';

/** The time of a manual or proposed clock, as a form holds it. */
export interface ClockTimeInput {
  date: LocalDate | null;
  time: LocalTime | null;
  /** Keeps the seconds, and selects one occurrence of a repeated time. Ignored unless it matches both. */
  instant: Instant | null;
}

type ClockTimeResult = { at: Instant; error?: undefined } | { error: ErrorCode; at?: undefined };

export function toClockTimeInput(instant: Instant, timezone: string): ClockTimeInput {
  const time = Date.parse(instant);
  return { date: toLocalDate(time, timezone), time: toLocalTime(time, timezone), instant };
}

export function createBlankClockTime(date: LocalDate): ClockTimeInput {
  return { date, time: null, instant: null };
}

/** None while the input is incomplete or inside a daylight-saving gap, and two in a repeated hour. */
export function listInputOccurrences(input: ClockTimeInput, timezone: string): EpochMs[] {
  const date = dateSchema.safeParse(input.date).data;
  const time = timeSchema.safeParse(input.time).data;
  return date && time ? listOccurrences(date, time, timezone) : [];
}

export function isSelectedOccurrence({ instant }: ClockTimeInput, occurrence: EpochMs): boolean {
  return instant !== null && Math.floor(Date.parse(instant) / MINUTE_MS) * MINUTE_MS === occurrence;
}

export function resolveClockTime(input: ClockTimeInput, timezone: string): ClockTimeResult {
  if (!dateSchema.safeParse(input.date).success) return { error: 'invalid_date' };
  if (!timeSchema.safeParse(input.time).success) return { error: 'invalid_time' };
  const occurrences = listInputOccurrences(input, timezone);
  if (input.instant && occurrences.some((occurrence) => isSelectedOccurrence(input, occurrence))) {
    return { at: input.instant };
  }
  const [first, second] = occurrences;
  if (first === undefined) return { error: 'clock_time_skipped' };
  return second === undefined ? { at: toInstant(first) } : { error: 'clock_time_repeated' };
}

/** Outputs the one past instant that a `ClockTimeInput` names in `timezone`. */
export function createClockTimeSchema(
  timezone: string,
  getTime: () => EpochMs,
): z.ZodType<Instant, ClockTimeInput> {
  return z.custom<ClockTimeInput>().transform((input, context) => {
    const { at, error } = resolveClockTime(input, timezone);
    if (at && Date.parse(at) <= getTime()) return at;
    context.addIssue({ code: 'custom', ...failWith(error ?? 'clock_in_future') });
    return z.NEVER;
  });
}
