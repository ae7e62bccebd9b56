import { isPair, listPeriodClocks } from '@shiftlark/domain/attendance/timeline';
import { createEmptyWorkDay } from '@shiftlark/domain/attendance/work-days';
import { groupBy } from '@shiftlark/domain/collections';
import type { Language } from '@shiftlark/domain/enums';
import { formatDate, formatDateRange, formatDateTime, formatTime } from '@shiftlark/domain/format';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import { countDaysBetween, getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import { getEnclosingRange } from '@shiftlark/domain/time/ranges';
import type { DateRange, Instant, LocalDate } from '@shiftlark/domain/time/units';
import { getOffsetMinutes, toLocalDate } from '@shiftlark/domain/time/zones';
import { getDaySpan } from '@shiftlark/domain/timesheets/day-span';
import { createTimesheetDay, type TimesheetDay } from '@shiftlark/domain/timesheets/timesheet-days';
import { getDayTotals, sumDays } from '@shiftlark/domain/timesheets/totals';
import type { NamedClock } from '../../db/queries/clock-windows';
import type { PdfRow } from '../../formats/pdf-table';
import { translate } from '../../i18n/translate';

type RecordDay = TimesheetDay<NamedClock>;

/** Such as "06:00* (+1)" for a manual clock on the day after `workDate`. */
function formatClockTime({ at, timezone, source }: NamedClock, workDate: LocalDate): string {
  const time = formatTime(at, timezone) + (source === 'manual' ? '*' : '');
  const dayOffset = countDaysBetween(workDate, toLocalDate(Date.parse(at), timezone));
  if (dayOffset === 0) return time;
  return `${time} (${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)})`;
}

/** Rounds to the nearest minute, as "7:05", so that the digits of a column line up. */
function formatHours(seconds: number, positiveSign = ''): string {
  const totalMinutes = Math.round(Math.abs(seconds) / 60);
  const text = `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
  if (totalMinutes === 0) return text;
  return (seconds < 0 ? '−' : positiveSign) + text;
}

function formatHourCells(totals: TimesheetTotals): string[] {
  const { scheduledSeconds, workedSeconds, differenceSeconds } = totals;
  if (scheduledSeconds === 0 && workedSeconds === 0) return ['–', '–', '–'];
  return [
    formatHours(scheduledSeconds),
    formatHours(workedSeconds),
    formatHours(differenceSeconds, '+'),
  ];
}

function listDayNotes({ date, work, leave }: RecordDay, language: Language): string[] {
  const notes = leave ? [translate(language, `terms.requestTypes.${leave.type}`)] : [];
  for (const clock of work.periods.filter((period) => !isPair(period)).flatMap(listPeriodClocks)) {
    notes.push(
      translate(language, 'timesheets.record.unpaired', { clock: formatClockTime(clock, date) }),
    );
  }
  // Explains a duration that differs by an hour from what the start and end suggest.
  const offsets = work.periods
    .flatMap(listPeriodClocks)
    .map(({ at, timezone }) => getOffsetMinutes(Date.parse(at), timezone));
  if (new Set(offsets).size > 1) notes.push(translate(language, 'timesheets.record.offsetChange'));
  return notes;
}

function createDayRow(day: RecordDay, language: Language): PdfRow {
  const { firstIn, lastOut, breaks } = getDaySpan(day.work);
  const formatClock = (clock: NamedClock | undefined): string =>
    clock ? formatClockTime(clock, day.date) : '';
  return {
    kind: day.work.periods.length > 0 ? 'normal' : 'muted',
    cells: [
      formatDate(day.date, language, 'weekdayDayMonth'),
      formatClock(firstIn),
      formatClock(lastOut),
      breaks.map(({ start, end }) => `${formatClock(start)}–${formatClock(end)}`).join(', '),
      ...formatHourCells(getDayTotals(day)),
      listDayNotes(day, language).join(', '),
    ],
  };
}

/** A row for every date of `range`, and a total after each Monday-to-Sunday week. */
export function listDayRows(days: RecordDay[], range: DateRange, language: Language): PdfRow[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const weeks = groupBy(listDates(range), (date) => getWeekRange(date).from);

  return [...weeks.values()].flatMap((dates) => {
    const weekDays = dates.map(
      (date): RecordDay => daysByDate.get(date) ?? createTimesheetDay(createEmptyWorkDay(date)),
    );
    const period = formatDateRange(getEnclosingRange(dates), language);
    const label = translate(language, 'timesheets.record.weekTotal', { period });
    return [
      ...weekDays.map((day) => createDayRow(day, language)),
      { kind: 'total', cells: [label, null, null, null, ...formatHourCells(sumDays(weekDays))] },
    ];
  });
}

/** A row for the manual entry of `clock` and a row for its void, where it had them. */
export function listChangeRows(clock: NamedClock, language: Language): PdfRow[] {
  const type = translate(language, `terms.clockTypes.${clock.type}`);
  const createRow = (
    change: 'added' | 'voided',
    authorName: string | null,
    changedAt: Instant,
    reason: string | null,
  ): PdfRow => ({
    kind: 'normal',
    cells: [
      `${type} · ${formatDateTime(clock.at, clock.timezone, language)}`,
      translate(language, `timesheets.record.${change}`),
      authorName ?? '',
      formatDateTime(changedAt, clock.timezone, language),
      reason ?? '',
    ],
  });

  const rows: PdfRow[] = [];
  if (clock.source === 'manual') {
    rows.push(createRow('added', clock.createdByName, clock.createdAt, clock.reason));
  }
  if (clock.voidedAt) {
    rows.push(createRow('voided', clock.voidedByName, clock.voidedAt, clock.voidReason));
  }
  return rows;
}
