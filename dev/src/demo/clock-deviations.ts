import type { ClockType } from '@shiftlark/domain/enums';
import type { PersonKey } from './people';
import type { DayOffset } from './simulation';

/** How the clocks of one work day differ from punctual ones. */
export interface ClockDeviation {
  person: PersonKey;
  day: DayOffset;
  /** Omitted when both types deviate. */
  type?: ClockType;
  /** Minutes after the scheduled time. */
  offsetMinutes?: number;
  isMissing?: boolean;
  isLocationMissing?: boolean;
  syncDelayMinutes?: number;
  /** How far the phone's clock runs ahead. */
  skewMinutes?: number;
  /** The manager voids the clock on the next day. */
  voidReason?: string;
  /** On the next day, the manager adds a clock at the scheduled time. */
  manualReason?: string;
}

export const CLOCK_DEVIATIONS: ClockDeviation[] = [
  { person: 'porter', day: -31, type: 'in', offsetMinutes: 24 },
  { person: 'receptionist', day: -28, type: 'out', offsetMinutes: -45 },
  { person: 'employee', day: -27, type: 'in', offsetMinutes: 17 },
  { person: 'leaver', day: -25, isMissing: true },
  { person: 'steward', day: -23, type: 'in', isLocationMissing: true },
  {
    person: 'baker',
    day: -22,
    type: 'out',
    isMissing: true,
    manualReason: 'Phone battery ran out during the night',
  },
  { person: 'otherEmployee', day: -20, type: 'in', offsetMinutes: 14 },
  {
    person: 'pastryChef',
    day: -18,
    type: 'in',
    isMissing: true,
    manualReason: 'Was receiving a delivery at the back door',
  },
  { person: 'porter', day: -17, type: 'in', offsetMinutes: 33 },
  { person: 'breakfastCook', day: -16, type: 'out', offsetMinutes: -70 },
  {
    person: 'employee',
    day: -14,
    type: 'out',
    isMissing: true,
    manualReason: 'Forgot to clock out after the stock count',
  },
  { person: 'dinnerCook', day: -12, type: 'out', isLocationMissing: true },
  { person: 'employee', day: -10, type: 'in', isMissing: true },
  { person: 'nightAuditor', day: -9, type: 'in', offsetMinutes: 21 },
  {
    person: 'employee',
    day: -7,
    type: 'out',
    offsetMinutes: -268,
    voidReason: 'Clocked out for lunch by mistake',
    manualReason: 'Worked until the end of the shift',
  },
  { person: 'employee', day: -6, type: 'in', skewMinutes: 7 },
  { person: 'employee', day: -3, type: 'out', syncDelayMinutes: 48 },
  { person: 'porter', day: -3, isMissing: true },
  { person: 'pastryChef', day: -3, type: 'in', isMissing: true },
  { person: 'otherEmployee', day: -3, type: 'out', syncDelayMinutes: 95 },
  { person: 'employee', day: -2, type: 'in', offsetMinutes: 26 },
  { person: 'breakfastCook', day: -2, type: 'out', isMissing: true },
  { person: 'pastryChef', day: -2, type: 'out', offsetMinutes: -52 },
  { person: 'otherEmployee', day: -2, type: 'in', offsetMinutes: 19 },
  { person: 'colleague', day: -1, type: 'in', isLocationMissing: true },
  // Left for the person who tries the demo.
  { person: 'employee', day: 0, isMissing: true },
  // These three keep one person out and one overdue at any hour of today.
  { person: 'steward', day: -1, type: 'out', offsetMinutes: 0 },
  { person: 'nightAuditor', day: -1, isMissing: true },
  { person: 'porter', day: 0, isMissing: true },
];
