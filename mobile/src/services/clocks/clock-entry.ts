import type { ClockDetail } from '@shiftlark/domain/schemas/clock-events';
import type { EpochMs } from '@shiftlark/domain/time/units';
import type { Position } from '../location';

export type ClockSummary = Pick<
  ClockDetail,
  'id' | 'memberId' | 'type' | 'at' | 'timezone' | 'source'
>;

interface QueueFields {
  /** A parked clock was refused by the server, and is sent again only when its owner asks. */
  syncState: 'pending' | 'parked';
  /** The server's reason for refusing a parked clock. */
  refusalMessage?: string;
  hasLocalPhoto: boolean;
  /** The photo's path on the server, once it is uploaded. */
  uploadPath?: string;
  /** Set while the clock waits for an optional position. */
  locatingSince?: EpochMs;
}

export type QueuedClock = ClockSummary & Partial<Position> & QueueFields;

/** A clock from the server or from the queue, as the screens show it. */
export type ClockEntry = ClockSummary & Partial<ClockDetail> & Partial<QueueFields>;
