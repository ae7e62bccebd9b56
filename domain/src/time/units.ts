export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
  millisecondsInSecond as SECOND_MS,
} from 'date-fns/constants';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;
/** An instant in the format of `Date.toISOString()`. Sorts chronologically as text. */
export type Instant = string;
/** An instant in milliseconds since the Unix epoch. */
export type EpochMs = number;

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function toInstant(time: EpochMs): Instant {
  return new Date(time).toISOString();
}
