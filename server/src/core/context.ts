import type { Company } from '@shiftlark/domain/schemas/company';
import {
  toInstant,
  type EpochMs,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../db/connection';
import type { MemberRow } from '../db/tables/members';
import type { FileStore } from '../gateways/file-store';
import type { Mailer } from '../gateways/mailer';
import type { RateLimiter } from '../gateways/rate-limiter';
import type { RealtimeMessage } from '../gateways/realtime-messages';
import type { Settings } from './settings';

/** The only source of the current time, so that tests can replace it. */
export interface Clock {
  getTime(): EpochMs;
}

/** What every service receives. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  fileStore: FileStore;
  rateLimiter: RateLimiter;
  pool: pg.Pool;
  db: Database;
  isInTransaction: boolean;
  /** Inside a transaction, the message is sent only after the commit. */
  publishMessage(message: RealtimeMessage): void;
}

/** The active member on whose behalf a service runs. */
export interface Actor {
  member: MemberRow;
  company: Company;
}

export function getCurrentInstant(context: Context): Instant {
  return toInstant(context.clock.getTime());
}

export function getCurrentDate(context: Context, company: Company): LocalDate {
  return toLocalDate(context.clock.getTime(), company.timezone);
}
