import { isDuplicateClock } from '@shiftlark/domain/attendance/duplicates';
import { getCalendarRange } from '@shiftlark/domain/attendance/work-days';
import { listClockMarks } from '@shiftlark/domain/attendance/clock-marks';
import type { ClockEvent, NewClockEvent } from '@shiftlark/domain/schemas/clock-events';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError, createFieldError } from '../../core/errors';
import { publishChange, publishToScope } from '../../core/events';
import { findClock, insertClock } from '../../db/queries/clock-events';
import { lockMembers } from '../../db/queries/locks';
import type { MemberRow } from '../../db/tables/members';
import { reconcileAttendance } from '../inconsistencies/reconcile';
import { assertClockAllowed } from './requirements';

function buildClockEvent(context: Context, actor: Actor, input: NewClockEvent): ClockEvent {
  const capture = input.source === 'self' ? input : undefined;
  const hasPosition = typeof capture?.lat === 'number';
  return {
    id: input.id,
    memberId: input.memberId,
    type: input.type,
    at: input.at,
    timezone: actor.company.timezone,
    source: input.source,
    lat: capture?.lat ?? null,
    lng: capture?.lng ?? null,
    accuracyM: hasPosition ? (capture.accuracyM ?? null) : null,
    isLocationMissing: input.source === 'self' && !hasPosition,
    photoPath: capture?.photoPath ?? null,
    reason: input.source === 'manual' ? input.reason : null,
    sentAt: capture?.sentAt ?? null,
    createdBy: actor.member.id,
    createdAt: getCurrentInstant(context),
    voidedBy: null,
    voidedAt: null,
    voidReason: null,
    confirmedBy: null,
    confirmedAt: null,
  };
}

/** A manual clock with another type or time is an edit, which a 2xx answer would silently lose. */
function isReplayOf(stored: ClockEvent, input: NewClockEvent): boolean {
  if (stored.memberId !== input.memberId || stored.source !== input.source) return false;
  return input.source === 'self' || (stored.type === input.type && stored.at === input.at);
}

async function getReplayedClock(context: Context, input: NewClockEvent): Promise<ClockEvent> {
  const stored = await findClock(context.db, input.id);
  // Not a 409, which would make the phone's queue drop the clock.
  if (!stored || !isReplayOf(stored, input)) throw createFieldError('id', 'clock_id_taken');
  return stored;
}

function publishClock(context: Context, member: MemberRow, clock: ClockEvent): void {
  const { id, memberId, type, at, timezone } = clock;
  publishToScope(context, [member], 'clocks', { id, memberId, type, at, timezone });
  if (clock.source === 'manual' || listClockMarks(clock, undefined).includes('synced_later')) {
    publishChange(context, [member], 'clocks');
  }
}

/** Call it in a transaction. For an id that is already stored, it returns that clock unchanged. */
export async function storeClock(
  context: Context,
  actor: Actor,
  member: MemberRow,
  input: NewClockEvent,
): Promise<{ clock: ClockEvent; isReplay: boolean }> {
  const clock = buildClockEvent(context, actor, input);
  await lockMembers(context.db, [member.id]);
  // The insert precedes the checks, so that a replay succeeds although the company's requirements
  // changed since. A failed check rolls it back.
  const insertion = await insertClock(context.db, clock);
  if (!insertion) return { clock: await getReplayedClock(context, input), isReplay: true };
  assertClockAllowed(clock, actor.company);
  if (isDuplicateClock(clock, insertion.neighbors)) throw new ApiError(409, 'duplicate_clock');

  const cause = clock.source === 'manual' ? 'manual_clock' : 'synced_clock';
  await reconcileAttendance(
    context,
    actor.company,
    [{ member, range: getCalendarRange([clock]) }],
    cause,
  );
  publishClock(context, member, clock);
  return { clock, isReplay: false };
}
