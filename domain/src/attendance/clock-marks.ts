import type { ClockSource } from '../enums';
import { MINUTE_MS, type Instant } from '../time/units';
import type { ClockTimes, Period } from './timeline';

const TOLERANCE_MS = 2 * MINUTE_MS;

export const CLOCK_MARKS = ['synced_later', 'clock_skew', 'future_dated', 'past_deadline'] as const;
export type ClockMark = (typeof CLOCK_MARKS)[number];
export type PayrollWarning = Exclude<ClockMark, 'synced_later'>;

export interface ReceivedClock extends ClockTimes {
  source: ClockSource;
  /** The phone's time of sending. */
  sentAt: Instant | null;
  /** The server's time of receipt. */
  createdAt: Instant;
  confirmedAt: Instant | null;
}

/** `period` is the one that holds `clock`; a voided clock has none. Manual clocks have no marks. */
export function listClockMarks(clock: ReceivedClock, period: Period | undefined): ClockMark[] {
  if (clock.source === 'manual') return [];
  const time = Date.parse(clock.at);
  const receiptTime = Date.parse(clock.createdAt);
  const skewMs = clock.sentAt ? Math.abs(Date.parse(clock.sentAt) - receiptTime) : 0;

  const marks: ClockMark[] = [];
  if (receiptTime - time > TOLERANCE_MS) marks.push('synced_later');
  if (skewMs > TOLERANCE_MS) marks.push('clock_skew');
  if (time - receiptTime > TOLERANCE_MS) marks.push('future_dated');
  if (period && time > period.deadline) marks.push('past_deadline');
  return marks;
}

/** The marks that stay warnings until a manager confirms or voids `clock`. */
export function listPayrollWarnings(
  clock: ReceivedClock,
  period: Period | undefined,
): PayrollWarning[] {
  if (clock.confirmedAt || clock.voidedAt) return [];
  return listClockMarks(clock, period).filter((mark) => mark !== 'synced_later');
}
