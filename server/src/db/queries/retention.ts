import type { Instant } from '@shiftlark/domain/time/units';
import { and, eq, isNotNull, lt, or } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { clockEvents } from '../tables/clock-events';

/** Removes the coordinates and photo paths of older clocks. Returns each changed clock's former path. */
export async function eraseClockEvidence(
  db: Database,
  memberIds: readonly string[],
  before: Instant,
): Promise<{ photoPath: string | null }[]> {
  const expiredClocks = db
    .select({ id: clockEvents.id, photoPath: clockEvents.photoPath })
    .from(clockEvents)
    .where(
      and(
        equalsAny(clockEvents.memberId, memberIds),
        lt(clockEvents.at, before),
        or(isNotNull(clockEvents.lat), isNotNull(clockEvents.photoPath)),
      ),
    )
    .as('expired_clocks');

  return db
    .update(clockEvents)
    .set({ lat: null, lng: null, accuracyM: null, photoPath: null })
    .from(expiredClocks)
    .where(eq(clockEvents.id, expiredClocks.id))
    .returning({ photoPath: expiredClocks.photoPath });
}
