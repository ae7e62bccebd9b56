import type { ReceivedClock } from '@shiftlark/domain/attendance/clock-marks';
import type { JudgedClock } from '@shiftlark/domain/attendance/findings';
import type { Interval } from '@shiftlark/domain/attendance/shift-times';
import type { ClockDetail } from '@shiftlark/domain/schemas/clock-events';
import { toInstant } from '@shiftlark/domain/time/units';
import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { equalsAny, formatInstant } from '../sql';
import { clockEvents, type ClockEventRow } from '../tables/clock-events';
import { members } from '../tables/members';

// Each function selects the clocks of `memberIds` within `window`, with the columns of one use.
// The bulk ones bypass the query builder, whose row mapping costs more than the query.

type ClockKeys = Pick<ClockEventRow, 'id' | 'memberId'>;
export type PayrollClock = ReceivedClock & ClockKeys;
export type NamedClock = ClockEventRow &
  Pick<ClockDetail, 'createdByName' | 'voidedByName' | 'confirmedByName'>;

const creators = alias(members, 'creators');
const voiders = alias(members, 'voiders');
const confirmers = alias(members, 'confirmers');

const TIMELINE_COLUMNS = sql`id, member_id as "memberId", type, ${formatInstant(clockEvents.at)} as at, timezone`;

export function buildWindowCondition(
  memberIds: readonly string[],
  window: Interval,
): SQL | undefined {
  return and(
    equalsAny(clockEvents.memberId, memberIds),
    between(clockEvents.at, toInstant(window.startTime), toInstant(window.endTime)),
  );
}

export async function selectJudgedClocks(
  db: Database,
  memberIds: readonly string[],
  window: Interval,
): Promise<(JudgedClock & ClockKeys)[]> {
  const { rows } = await db.execute<JudgedClock & ClockKeys & Record<string, unknown>>(sql`
    select ${TIMELINE_COLUMNS}, is_location_missing as "isLocationMissing"
    from ${clockEvents}
    where ${buildWindowCondition(memberIds, window)} and voided_at is null`);
  return rows;
}

export async function selectPayrollClocks(
  db: Database,
  memberIds: readonly string[],
  window: Interval,
): Promise<PayrollClock[]> {
  const { rows } = await db.execute<PayrollClock & Record<string, unknown>>(sql`
    select
      ${TIMELINE_COLUMNS},
      source,
      ${formatInstant(clockEvents.sentAt)} as "sentAt",
      ${formatInstant(clockEvents.createdAt)} as "createdAt",
      ${formatInstant(clockEvents.voidedAt)} as "voidedAt",
      ${formatInstant(clockEvents.confirmedAt)} as "confirmedAt"
    from ${clockEvents}
    where ${buildWindowCondition(memberIds, window)}`);
  return rows;
}

export async function selectNamedClocks(
  db: Database,
  memberIds: readonly string[],
  window: Interval,
): Promise<NamedClock[]> {
  return db
    .select({
      ...getTableColumns(clockEvents),
      createdByName: creators.displayName,
      voidedByName: voiders.displayName,
      confirmedByName: confirmers.displayName,
    })
    .from(clockEvents)
    .innerJoin(creators, eq(creators.id, clockEvents.createdBy))
    .leftJoin(voiders, eq(voiders.id, clockEvents.voidedBy))
    .leftJoin(confirmers, eq(confirmers.id, clockEvents.confirmedBy))
    .where(buildWindowCondition(memberIds, window));
}
