import { getShiftInterval, type Interval } from '../attendance/shift-times';
import type { NewShift, Shift } from '../schemas/shift';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time/units';
import { isShiftReadOnly, type EditCutoff } from './edit-cutoff';

/**
 * How far apart the dates of two overlapping shifts can be: a shift can end 48 h after its date
 * begins, and two time zones differ by up to 26 h.
 */
export const MAX_OVERLAP_DISTANCE_DAYS = 3;

type InvalidShiftCode =
  'shift_in_skipped_hour' | 'shift_break_too_long' | 'shift_after_leaving' | 'own_shift_started';

export type RejectedShift<Proposed extends NewShift = NewShift> =
  | { status: 'clash'; shift: Proposed; clashingShift: Shift | Proposed }
  | { status: 'invalid'; shift: Proposed; code: InvalidShiftCode };

/** What saving does with one proposed shift. `Proposed` can carry more, such as a line number. */
export type ShiftOutcome<Proposed extends NewShift = NewShift> =
  | { status: 'added'; shift: Proposed }
  | { status: 'unchanged' | 'break_changed'; shift: Proposed; existingShift: Shift }
  | RejectedShift<Proposed>;

export interface RosterState {
  /** The zone of the proposed shifts. */
  timezone: string;
  /** Must include every shift within `MAX_OVERLAP_DISTANCE_DAYS` of a proposed one. */
  existingShifts: readonly Shift[];
  leavingTimeByMemberId: ReadonlyMap<string, EpochMs>;
  editCutoff: EditCutoff | undefined;
}

/** Entries by member and date, so that planning takes linear time. */
class ShiftIndex<Entry extends { shift: NewShift }> {
  private readonly daysByMemberId = new Map<string, Map<number, Entry[]>>();

  add(entry: Entry): void {
    const { memberId, date } = entry.shift;
    const days = this.daysByMemberId.get(memberId) ?? new Map<number, Entry[]>();
    const dayIndex = Date.parse(date) / DAY_MS;
    days.set(dayIndex, [...(days.get(dayIndex) ?? []), entry]);
    this.daysByMemberId.set(memberId, days);
  }

  /** The same member's entries that are dated near enough to overlap `shift`. */
  listNeighbors({ memberId, date }: NewShift): Entry[] {
    const days = this.daysByMemberId.get(memberId);
    const dayIndex = Date.parse(date) / DAY_MS;
    const neighbors: Entry[] = [];
    for (let offset = -MAX_OVERLAP_DISTANCE_DAYS; offset <= MAX_OVERLAP_DISTANCE_DAYS; offset++) {
      neighbors.push(...(days?.get(dayIndex + offset) ?? []));
    }
    return neighbors;
  }
}

function hasSameTimes(first: NewShift, second: NewShift): boolean {
  return first.date === second.date && first.start === second.start && first.end === second.end;
}

function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startTime < second.endTime && second.startTime < first.endTime;
}

export function isRejected<Proposed extends NewShift>(
  outcome: ShiftOutcome<Proposed>,
): outcome is RejectedShift<Proposed> {
  return outcome.status === 'clash' || outcome.status === 'invalid';
}

/**
 * Returns an outcome for each of `proposedShifts`, in order. An existing shift takes precedence
 * over a proposed one, and an earlier proposed shift over a later one.
 */
export function planShifts<Proposed extends NewShift>(
  proposedShifts: readonly Proposed[],
  { timezone, existingShifts, leavingTimeByMemberId, editCutoff }: RosterState,
): ShiftOutcome<Proposed>[] {
  const existing = new ShiftIndex<{ shift: Shift; interval: Interval }>();
  const accepted = new ShiftIndex<{ shift: Proposed; interval: Interval }>();
  for (const shift of existingShifts) existing.add({ shift, interval: getShiftInterval(shift) });

  function getOutcome(shift: Proposed, interval: Interval): ShiftOutcome<Proposed> {
    const durationMs = interval.endTime - interval.startTime;
    if (durationMs <= 0) return { status: 'invalid', shift, code: 'shift_in_skipped_hour' };
    if (shift.breakMinutes * MINUTE_MS >= durationMs) {
      return { status: 'invalid', shift, code: 'shift_break_too_long' };
    }

    const isClash = (entry: { interval: Interval }): boolean =>
      isOverlapping(entry.interval, interval);
    const proposedClash = accepted.listNeighbors(shift).find(isClash);
    if (proposedClash) return { status: 'clash', shift, clashingShift: proposedClash.shift };

    const neighbors = existing.listNeighbors(shift);
    const existingShift = neighbors.find((entry) => hasSameTimes(entry.shift, shift))?.shift;
    if (existingShift?.breakMinutes === shift.breakMinutes) {
      return { status: 'unchanged', shift, existingShift };
    }
    if (isShiftReadOnly(existingShift ?? { ...shift, timezone }, editCutoff)) {
      return { status: 'invalid', shift, code: 'own_shift_started' };
    }
    if (existingShift) return { status: 'break_changed', shift, existingShift };

    const existingClash = neighbors.find(isClash);
    if (existingClash) return { status: 'clash', shift, clashingShift: existingClash.shift };

    if (interval.startTime >= (leavingTimeByMemberId.get(shift.memberId) ?? Infinity)) {
      return { status: 'invalid', shift, code: 'shift_after_leaving' };
    }
    return { status: 'added', shift };
  }

  return proposedShifts.map((shift) => {
    const { date, start, end } = shift;
    const interval = getShiftInterval({ date, start, end, timezone });
    const outcome = getOutcome(shift, interval);
    if (!isRejected(outcome)) accepted.add({ shift, interval });
    return outcome;
  });
}
