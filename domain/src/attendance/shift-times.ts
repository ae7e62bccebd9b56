import type { Shift } from '../schemas/shift';
import { addDays } from '../time/dates';
import { MINUTE_MS, SECOND_MS, type EpochMs } from '../time/units';
import { resolveLocalTime } from '../time/zones';

export type ShiftTimes = Pick<Shift, 'date' | 'start' | 'end' | 'timezone'>;

export interface Interval {
  startTime: EpochMs;
  endTime: EpochMs;
}

export function isOvernight({ start, end }: Pick<Shift, 'start' | 'end'>): boolean {
  return end <= start;
}

export function getShiftInterval(shift: ShiftTimes): Interval {
  const endDate = isOvernight(shift) ? addDays(shift.date, 1) : shift.date;
  return {
    startTime: resolveLocalTime(shift.date, shift.start, shift.timezone),
    endTime: resolveLocalTime(endDate, shift.end, shift.timezone),
  };
}

/** The shift's elapsed length less its break. */
export function getScheduledSeconds(shift: ShiftTimes & Pick<Shift, 'breakMinutes'>): number {
  const { startTime, endTime } = getShiftInterval(shift);
  return Math.max(0, endTime - startTime - shift.breakMinutes * MINUTE_MS) / SECOND_MS;
}
