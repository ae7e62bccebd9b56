import { removeDuplicates, sumBy } from '../collections';
import type { RosterPattern } from '../schemas/roster';
import type { NewShift, ShiftTemplate } from '../schemas/shift';
import { addDays, countDaysBetween, getIsoWeekday, listDates } from '../time/dates';
import { DAYS_PER_WEEK } from '../time/ranges';
import type { LocalDate } from '../time/units';

/** The `days` of a weekly pattern. `weekdays` are ISO weekdays: 1 is Monday. */
export function buildWeeklyCycle(
  shifts: readonly (ShiftTemplate & { weekdays: number[] })[],
): ShiftTemplate[][] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    shifts.flatMap(({ weekdays, ...template }) => (weekdays.includes(index + 1) ? template : [])),
  );
}

/** The `days` of a rotation: each shift's days on and then its days off, in order. */
export function buildRotationCycle(
  shifts: readonly (ShiftTemplate & { daysOn: number; daysOff: number })[],
): ShiftTemplate[][] {
  return shifts.flatMap(({ daysOn, daysOff, ...template }) =>
    Array.from({ length: daysOn + daysOff }, (_, index) => (index < daysOn ? [template] : [])),
  );
}

/** The templates of the member at `memberIndex`, for each date of the pattern's range. */
function listDailyTemplates(pattern: RosterPattern, memberIndex: number): ShiftTemplate[][] {
  const { kind, days, from, to, staggerDays, cycleStartDate = from } = pattern;
  const firstCycleIndex =
    kind === 'weekly'
      ? getIsoWeekday(from) - 1
      : countDaysBetween(cycleStartDate, from) - memberIndex * staggerDays;
  return Array.from(
    { length: countDaysBetween(from, to) + 1 },
    // The remainder is negative before the cycle's start, and `at` then counts from the end.
    (_, dateIndex) => days.at((firstCycleIndex + dateIndex) % days.length) ?? [],
  );
}

/** The length of `expandPattern(pattern)`, without building the shifts. */
export function countPatternShifts(pattern: RosterPattern): number {
  const memberIndexes = [...removeDuplicates(pattern.memberIds).keys()];
  return sumBy(memberIndexes, (memberIndex) =>
    sumBy(listDailyTemplates(pattern, memberIndex), (templates) => templates.length),
  );
}

export function expandPattern(pattern: RosterPattern): NewShift[] {
  const dates = listDates(pattern);
  return removeDuplicates(pattern.memberIds).flatMap((memberId, memberIndex) => {
    const dailyTemplates = listDailyTemplates(pattern, memberIndex);
    return dates.flatMap((date, dateIndex) =>
      (dailyTemplates[dateIndex] ?? []).map((template) => ({ memberId, date, ...template })),
    );
  });
}

/** Repeats the shifts of one week on the same weekdays of the week that starts on `monday`. */
export function copyShiftsToWeek(shifts: readonly NewShift[], monday: LocalDate): NewShift[] {
  return shifts.map(({ memberId, date, start, end, breakMinutes }) => ({
    memberId,
    date: addDays(monday, getIsoWeekday(date) - 1),
    start,
    end,
    breakMinutes,
  }));
}
