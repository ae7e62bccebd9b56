import { countDaysBetween } from '../time/dates';
import type { LocalDate } from '../time/units';

export const EXPIRY_STATUSES = ['valid', 'expiring', 'expired'] as const;
export type ExpiryStatus = (typeof EXPIRY_STATUSES)[number];

export interface Expiry {
  status: ExpiryStatus;
  /** Zero on the expiry date, and negative after it. */
  daysLeft: number;
}

/** An item can still be used on its expiry date, so it is `expired` from the next day. */
export function getExpiry(expiresOn: LocalDate, today: LocalDate, alertLeadDays: number): Expiry {
  const daysLeft = countDaysBetween(today, expiresOn);
  if (daysLeft < 0) return { status: 'expired', daysLeft };
  return { status: daysLeft <= alertLeadDays ? 'expiring' : 'valid', daysLeft };
}
