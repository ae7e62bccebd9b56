import { isModuleEnabled } from '../access';
import type { LeaveType } from '../enums';
import type { Company } from '../schemas/company';
import { toInstant, type EpochMs, type Instant, type LocalDate } from '../time/units';
import { toLocalDate } from '../time/zones';
import { findLeaveOnDate, type LeaveDates } from './leave-dates';
import type { ShiftTimes } from './shift-times';
import {
  buildTimeline,
  compareClocks,
  findOpenPeriod,
  hasShiftStartedSince,
  type ClockTimes,
  type TimedShift,
} from './timeline';

export const MEMBER_STATES = ['in', 'out', 'absent', 'not_yet_clocked'] as const;
export type MemberState = (typeof MEMBER_STATES)[number];

export const SHIFT_STATUSES = ['day_off', 'due', 'overdue'] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

/** All that a member's dashboard state depends on, apart from the time. */
export interface StatusFacts {
  /** The latest clock that is not voided. */
  lastClock: ClockTimes | null;
  shifts: readonly ShiftTimes[];
  leave: readonly LeaveDates[];
  hasJoined: boolean;
}

export interface MemberStatus {
  state: MemberState;
  /** Set when `absent`. */
  leaveType: LeaveType | null;
  /** Set when `not_yet_clocked`, unless the member has not joined or the schedule module is off. */
  shiftStatus: ShiftStatus | null;
  /** The start of the shift that is `due` or `overdue`. */
  dueAt: Instant | null;
}

function createStatus(state: MemberState, details?: Partial<MemberStatus>): MemberStatus {
  return { state, leaveType: null, shiftStatus: null, dueAt: null, ...details };
}

/** Today's next shift, else the last one that was missed. */
function findAwaitedShift(
  shifts: readonly TimedShift<ShiftTimes>[],
  today: LocalDate,
  now: EpochMs,
): TimedShift<ShiftTimes> | undefined {
  const todayShifts = shifts.filter((shift) => shift.date === today);
  return todayShifts.find((shift) => shift.startTime > now) ?? todayShifts.at(-1);
}

/** The dashboard calls it again as time passes and as clocks arrive, without refetching. */
export function getMemberStatus(
  { lastClock, shifts, leave, hasJoined }: StatusFacts,
  company: Pick<Company, 'timezone' | 'modules'>,
  now: EpochMs,
): MemberStatus {
  const timeline = buildTimeline(lastClock ? [lastClock] : [], shifts);
  if (findOpenPeriod(timeline, now)) return createStatus('in');

  // A night shift in progress extends its own date past midnight, for leave and for breaks.
  const today = toLocalDate(now, company.timezone);
  const currentShift = timeline.shifts.find(
    (shift) => shift.startTime <= now && now < shift.endTime,
  );
  const currentLeave =
    findLeaveOnDate(leave, today) ?? (currentShift && findLeaveOnDate(leave, currentShift.date));
  if (currentLeave) return createStatus('absent', { leaveType: currentLeave.type });

  if (lastClock?.type === 'out') {
    const outTime = Date.parse(lastClock.at);
    const isToday =
      toLocalDate(outTime, company.timezone) >= today ||
      (currentShift && outTime >= currentShift.startTime);
    if (isToday && !hasShiftStartedSince(timeline.shifts, outTime, now)) return createStatus('out');
  }

  if (!hasJoined || !isModuleEnabled(company, 'schedule')) return createStatus('not_yet_clocked');
  const shift = currentShift ?? findAwaitedShift(timeline.shifts, today, now);
  if (!shift) return createStatus('not_yet_clocked', { shiftStatus: 'day_off' });
  return createStatus('not_yet_clocked', {
    shiftStatus: shift.startTime < now ? 'overdue' : 'due',
    dueAt: toInstant(shift.startTime),
  });
}

/** A member's `lastClock` once `received` has arrived: an old synced clock replaces nothing. */
export function getLatestClock<Clock extends ClockTimes>(
  lastClock: Clock | null,
  received: Clock,
): Clock {
  return lastClock && compareClocks(lastClock, received) > 0 ? lastClock : received;
}
