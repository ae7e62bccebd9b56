import type { Interval } from '@shiftlark/domain/attendance/shift-times';
import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import type { Instant } from '@shiftlark/domain/time/units';
import { and, isNull, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { formatInstant } from '../sql';
import { clockEvents } from '../tables/clock-events';
import { buildWindowCondition } from './clock-windows';

/**
 * Only what hours depend on, for exports. It is sent as about two rows for each member, because
 * parsing a row for each clock costs more than the query.
 */
export async function selectClockTimes(
  db: Database,
  memberIds: readonly string[],
  window: Interval,
): Promise<(ClockTimes & { memberId: string })[]> {
  const groups = await db
    .select({
      memberId: clockEvents.memberId,
      type: clockEvents.type,
      timezone: clockEvents.timezone,
      instants: sql<Instant[]>`json_agg(${formatInstant(clockEvents.at)})`,
    })
    .from(clockEvents)
    .where(and(buildWindowCondition(memberIds, window), isNull(clockEvents.voidedAt)))
    .groupBy(clockEvents.memberId, clockEvents.type, clockEvents.timezone);

  return groups.flatMap(({ memberId, type, timezone, instants }) =>
    instants.map((at) => ({ memberId, type, timezone, at })),
  );
}
