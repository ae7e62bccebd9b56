import type { Role } from '@shiftlark/domain/enums';
import type { ShiftTemplate } from '@shiftlark/domain/schemas/shift';

export type TeamName = 'Kitchen' | 'Reception';

interface Person {
  displayName: string;
  role: Role;
  teamName?: TeamName;
  /** The shifts of each working day. */
  shifts: ShiftTemplate[];
  /** The first of two weekly days off, in days after today, so that no weekday is special. */
  firstDayOff: number;
}

const FULL_DAY_BREAK_MINUTES = 30;

/** `hours` is written as "10:00-14:30 18:00-22:00". */
function definePerson(
  displayName: string,
  teamName: TeamName,
  hours: string,
  firstDayOff: number,
  role: Role = 'employee',
): Person {
  const ranges = hours.split(' ');
  const breakMinutes = ranges.length > 1 ? 0 : FULL_DAY_BREAK_MINUTES;
  const shifts = ranges.map((range) => ({
    start: range.slice(0, 5),
    end: range.slice(-5),
    breakMinutes,
  }));
  return { displayName, role, teamName, shifts, firstDayOff };
}

const ADMIN: Person = { displayName: 'Ada Nunes', role: 'admin', shifts: [], firstDayOff: 0 };

/** Today's shifts overlap around the clock, so that someone is clocked in at any hour. */
export const PEOPLE = {
  admin: ADMIN,
  manager: definePerson('Marta Lopes', 'Kitchen', '08:00-16:30', 2, 'manager'),
  employee: definePerson('Eva Pinto', 'Kitchen', '09:30-18:00', 2),
  colleague: definePerson('Caio Brandão', 'Kitchen', '10:30-14:30 18:00-22:00', 1),
  baker: definePerson('Inês Gonçalves', 'Kitchen', '22:00-06:00', 2),
  breakfastCook: definePerson('Duarte Peixoto', 'Kitchen', '06:00-14:30', 1),
  dinnerCook: definePerson(
    'Maria da Conceição Albuquerque de Vasconcelos e Sá',
    'Kitchen',
    '14:30-23:00',
    3,
  ),
  pastryChef: definePerson('Sofia Magalhães', 'Kitchen', '07:00-15:30', 0),
  porter: definePerson('João Simões', 'Kitchen', '06:30-15:00', 1),
  steward: definePerson('Nuno Araújo', 'Kitchen', '16:00-00:00', 0),
  otherManager: definePerson('Otto Weber', 'Reception', '08:30-17:00', 3, 'manager'),
  otherEmployee: definePerson('Olga Reis', 'Reception', '07:00-15:00', 2),
  receptionist: definePerson('Lucía Ibáñez', 'Reception', '15:00-23:00', 4),
  nightAuditor: definePerson('André Guimarães', 'Reception', '23:00-07:00', 1),
  leaver: definePerson('Tomás Falcão', 'Reception', '10:00-18:30', 5),
};

export type PersonKey = keyof typeof PEOPLE;

export const PERSON_KEYS = Object.keys(PEOPLE) as PersonKey[];

/** `otherManager` is other.manager@example.test. */
export function getDemoEmail(person: PersonKey): string {
  return `${person.replace(/[A-Z]/g, '.$&').toLowerCase()}@example.test`;
}

export function getSupervisor(person: PersonKey): PersonKey {
  const { role, teamName } = PEOPLE[person];
  if (role !== 'employee') return 'admin';
  return teamName === 'Kitchen' ? 'manager' : 'otherManager';
}
