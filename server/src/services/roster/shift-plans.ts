import { randomUUID } from 'node:crypto';
import { groupBy, removeDuplicates, splitIntoChunks } from '@shiftlark/domain/collections';
import {
  MAX_OVERLAP_DISTANCE_DAYS,
  planShifts,
  type RosterState,
  type ShiftOutcome,
} from '@shiftlark/domain/roster/shift-plan';
import type { NewShift, Shift } from '@shiftlark/domain/schemas/shift';
import { getEnclosingRange, padRange } from '@shiftlark/domain/time/ranges';
import type { Actor, Context } from '../../core/context';
import { getScopedMembers } from '../../core/scope';
import { selectShifts } from '../../db/queries/shifts';
import type { MemberRow } from '../../db/tables/members';
import { runWithCompanyLock } from '../organization/company-lock';
import { loadEditCutoff } from './edit-cutoff';
import { applyShiftWrites, type ShiftWrite } from './shift-writes';

/** Members are planned in chunks, so that other requests run in between. */
const MEMBER_CHUNK_SIZE = 25;

function listMemberIds(shifts: readonly NewShift[]): string[] {
  return removeDuplicates(shifts.map(({ memberId }) => memberId));
}

/** What `proposedShifts`, which belong to `members` and must not be empty, are checked against. */
export async function loadRosterState(
  context: Context,
  actor: Actor,
  members: readonly MemberRow[],
  proposedShifts: readonly NewShift[],
  timezone: string,
): Promise<RosterState> {
  const range = getEnclosingRange(proposedShifts.map(({ date }) => date));
  const memberIds = members.map(({ id }) => id);
  return {
    timezone,
    existingShifts: await selectShifts(
      context.db,
      memberIds,
      padRange(range, MAX_OVERLAP_DISTANCE_DAYS),
    ),
    leavingTimeByMemberId: new Map(
      members.flatMap(({ id, leftAt }) => (leftAt ? [[id, Date.parse(leftAt)]] : [])),
    ),
    editCutoff: await loadEditCutoff(context, actor, members),
  };
}

async function planMemberShifts<Proposed extends NewShift>(
  context: Context,
  actor: Actor,
  members: readonly MemberRow[],
  proposedShifts: readonly Proposed[],
): Promise<ShiftOutcome<Proposed>[]> {
  const shiftsByMemberId = groupBy(proposedShifts, ({ memberId }) => memberId);
  const plans: ShiftOutcome<Proposed>[][] = [];
  for (const chunk of splitIntoChunks(members, MEMBER_CHUNK_SIZE)) {
    const shifts = chunk.flatMap(({ id }) => shiftsByMemberId.get(id) ?? []);
    const state = await loadRosterState(context, actor, chunk, shifts, actor.company.timezone);
    plans.push(planShifts(shifts, state));
  }
  return plans.flat();
}

function listWrites(outcomes: readonly ShiftOutcome[], timezone: string): ShiftWrite[] {
  const writes: ShiftWrite[] = [];
  for (const outcome of outcomes) {
    const { memberId, date, start, end, breakMinutes } = outcome.shift;
    if (outcome.status === 'added') {
      const shift = { id: randomUUID(), memberId, date, start, end, breakMinutes, timezone };
      writes.push({ action: 'create', shift });
    } else if (outcome.status === 'break_changed') {
      const previousShift = outcome.existingShift;
      writes.push({ action: 'update', shift: { ...previousShift, breakMinutes }, previousShift });
    }
  }
  return writes;
}

/** What `saveShifts` would do, grouped by member. Takes no lock and saves nothing. */
export async function previewShifts<Proposed extends NewShift>(
  context: Context,
  actor: Actor,
  proposedShifts: readonly Proposed[],
): Promise<ShiftOutcome<Proposed>[]> {
  const members = await getScopedMembers(context, actor, listMemberIds(proposedShifts));
  return planMemberShifts(context, actor, members, proposedShifts);
}

/**
 * Plans `proposedShifts` under the company's lock, then saves the added shifts and changed breaks
 * and skips the rejected ones. To save nothing instead, throw from `assertOutcomes`.
 */
export async function saveShifts<Proposed extends NewShift>(
  context: Context,
  actor: Actor,
  proposedShifts: readonly Proposed[],
  assertOutcomes?: (outcomes: ShiftOutcome<Proposed>[]) => void,
): Promise<{ outcomes: ShiftOutcome<Proposed>[]; savedShifts: Shift[] }> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const members = await getScopedMembers(context, actor, listMemberIds(proposedShifts));
    const outcomes = await planMemberShifts(context, actor, members, proposedShifts);
    assertOutcomes?.(outcomes);
    const writes = listWrites(outcomes, actor.company.timezone);
    await applyShiftWrites(context, actor, members, writes);
    return { outcomes, savedShifts: writes.map(({ shift }) => shift) };
  });
}
