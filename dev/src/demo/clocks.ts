import { hash, randomUUID } from 'node:crypto';
import { getShiftInterval } from '@shiftlark/domain/attendance/shift-times';
import type { ClockType } from '@shiftlark/domain/enums';
import { MINUTE_MS, SECOND_MS, toInstant, type EpochMs } from '@shiftlark/domain/time/units';
import { addManualClock } from '@shiftlark/server/services/clocks/manual-clocks';
import { voidClock } from '@shiftlark/server/services/clocks/review';
import { addSelfClock } from '@shiftlark/server/services/clocks/self-clocks';
import { CLOCK_DEVIATIONS, type ClockDeviation } from './clock-deviations';
import { getSupervisor, PERSON_KEYS, type PersonKey } from './people';
import { isOnLeave } from './requests';
import { listShiftsOnDay } from './roster';
import {
  LEAVING_DAY,
  listHistoryDays,
  TIMEZONE,
  type DayOffset,
  type Simulation,
} from './simulation';
import { uploadSelfie } from './uploads';

const HOTEL_POSITION = { lat: 38.7223, lng: -9.1393 };
const POSITION_SPREAD_DEGREES = 0.0002;
const MAX_PUNCTUAL_OFFSET_SECONDS = 420;

interface PlannedClock extends ClockDeviation {
  id: string;
  type: ClockType;
  scheduledTime: EpochMs;
}

/** A number from 0 to 1 that is the same in every run. */
function getJitter({ person, day, type }: PlannedClock, purpose: string): number {
  return hash('sha256', [person, day, type, purpose].join(), 'buffer').readUInt16BE() / 0xffff;
}

/** Punctual people clock in a little early and out a little late. */
function getTapTime(clock: PlannedClock): EpochMs {
  const { scheduledTime, offsetMinutes, type } = clock;
  if (offsetMinutes !== undefined) return scheduledTime + offsetMinutes * MINUTE_MS;
  const offsetMs = Math.round(getJitter(clock, 'time') * MAX_PUNCTUAL_OFFSET_SECONDS) * SECOND_MS;
  return type === 'in' ? scheduledTime - offsetMs : scheduledTime + offsetMs;
}

function scheduleSelfClock(simulation: Simulation, clock: PlannedClock): void {
  const { id, person, type, syncDelayMinutes = 0, skewMinutes = 0 } = clock;
  const tapTime = getTapTime(clock);
  const receiptTime = tapTime + syncDelayMinutes * MINUTE_MS;
  const position = {
    lat: HOTEL_POSITION.lat + getJitter(clock, 'lat') * POSITION_SPREAD_DEGREES,
    lng: HOTEL_POSITION.lng + getJitter(clock, 'lng') * POSITION_SPREAD_DEGREES,
    accuracyM: 6 + Math.round(getJitter(clock, 'accuracy') * 20),
  };

  simulation.scheduleStep(receiptTime, async () => {
    const actor = simulation.getActor(person);
    await addSelfClock(simulation.context, actor, {
      id,
      memberId: actor.member.id,
      source: 'self',
      type,
      at: toInstant(tapTime + skewMinutes * MINUTE_MS),
      sentAt: toInstant(receiptTime + skewMinutes * MINUTE_MS),
      photoPath: actor.company.photoRequired ? await uploadSelfie(simulation, person) : null,
      ...(clock.isLocationMissing ? {} : position),
    });
  });
}

function scheduleReview(simulation: Simulation, clock: PlannedClock): void {
  const { person, day, type, voidReason, manualReason } = clock;
  simulation.scheduleStep(simulation.getTime(day + 1, '12:15'), async () => {
    const manager = simulation.getActor(getSupervisor(person));
    if (voidReason) await voidClock(simulation.context, manager, clock.id, voidReason);
    if (!manualReason) return;
    await addManualClock(simulation.context, manager, {
      id: randomUUID(),
      memberId: simulation.getMemberId(person),
      type,
      at: toInstant(clock.scheduledTime),
      reason: manualReason,
    });
  });
}

function planClocks(simulation: Simulation, person: PersonKey, day: DayOffset): PlannedClock[] {
  function planClock(type: ClockType, scheduledTime: EpochMs): PlannedClock {
    const deviation = CLOCK_DEVIATIONS.find(
      (candidate) =>
        candidate.person === person && candidate.day === day && (candidate.type ?? type) === type,
    );
    return { ...deviation, id: randomUUID(), person, day, type, scheduledTime };
  }

  if (isOnLeave(person, day)) return [];
  return listShiftsOnDay(person, day).flatMap((shift) => {
    const { startTime, endTime } = getShiftInterval({
      ...shift,
      date: simulation.getDate(day),
      timezone: TIMEZONE,
    });
    return [planClock('in', startTime), planClock('out', endTime)];
  });
}

export function scheduleClocks(simulation: Simulation): void {
  for (const person of PERSON_KEYS) {
    const days = listHistoryDays(person === 'leaver' ? LEAVING_DAY : 0);
    for (const clock of days.flatMap((day) => planClocks(simulation, person, day))) {
      if (!clock.isMissing) scheduleSelfClock(simulation, clock);
      if (clock.voidReason || clock.manualReason) scheduleReview(simulation, clock);
    }
  }
}
