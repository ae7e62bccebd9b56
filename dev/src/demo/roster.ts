import type { ShiftTemplate } from '@shiftlark/domain/schemas/shift';
import { DAYS_PER_WEEK } from '@shiftlark/domain/time/ranges';
import { applyPattern } from '@shiftlark/server/services/roster/rostering';
import { PEOPLE, PERSON_KEYS, type PersonKey } from './people';
import { SETUP_DAY, type DayOffset, type Simulation } from './simulation';

const LAST_ROSTERED_DAY: DayOffset = 14;
const WEEKLY_DAY_OFF_COUNT = 2;

export function listShiftsOnDay(person: PersonKey, day: DayOffset): ShiftTemplate[] {
  const { shifts, firstDayOff } = PEOPLE[person];
  const daysSinceDayOff = (((day - firstDayOff) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return daysSinceDayOff < WEEKLY_DAY_OFF_COUNT ? [] : shifts;
}

export function scheduleRoster(simulation: Simulation): void {
  for (const person of PERSON_KEYS.filter((key) => PEOPLE[key].shifts.length > 0)) {
    simulation.scheduleStep(simulation.getTime(SETUP_DAY, '14:00'), () =>
      applyPattern(
        simulation.context,
        simulation.getActor('admin'),
        {
          kind: 'rotation',
          memberIds: [simulation.getMemberId(person)],
          from: simulation.getDate(SETUP_DAY + 1),
          to: simulation.getDate(LAST_ROSTERED_DAY),
          cycleStartDate: simulation.getDate(0),
          days: Array.from({ length: DAYS_PER_WEEK }, (_, day) => listShiftsOnDay(person, day)),
          staggerDays: 0,
          skipHolidays: false,
        },
        { isPreview: false, language: 'en' },
      ),
    );
  }
}
