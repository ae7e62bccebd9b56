import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Language } from '@shiftlark/domain/enums';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDifference,
  formatDuration,
} from '@shiftlark/domain/format';
import type { TimesheetFilter, TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import type { Instant } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { MAX_MEMBER_DAYS } from '@shiftlark/domain/timesheets/limits';
import { sumDays } from '@shiftlark/domain/timesheets/totals';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { selectNamedClocks, type NamedClock } from '../../db/queries/clock-windows';
import type { TimesheetMember } from '../../db/queries/timesheets';
import { writePdf, type PdfSection } from '../../formats/pdf-writer';
import { layOutWorkingTimeRecord, type WorkingTimeRecord } from '../../formats/working-time-layout';
import type { Download } from '../../http/route';
import { translate } from '../../i18n/translate';
import { generateTimesheetChunks, type Timesheet } from '../timesheets/load-timesheets';
import { loadSelection, type Selection } from '../timesheets/selection';
import { getExportBaseName } from './file-name';
import { listChangeRows, listDayRows } from './working-time-rows';

function formatMemberDetails(
  member: TimesheetMember,
  timezone: string,
  language: Language,
): string {
  const { employeeNumber, teamName, email, leftAt } = member;
  const leftOn = leftAt && formatDate(toLocalDate(Date.parse(leftAt), timezone), language);
  const details = [
    employeeNumber &&
      translate(language, 'timesheets.record.employeeNumber', { number: employeeNumber }),
    teamName,
    email,
    leftOn && translate(language, 'timesheets.record.leftOn', { date: leftOn }),
  ];
  return details.filter(Boolean).join(' · ');
}

function listFigures(totals: TimesheetTotals, language: Language): WorkingTimeRecord['figures'] {
  const figures = [
    ['record.worked', formatDuration(totals.workedSeconds)],
    ['record.scheduled', formatDuration(totals.scheduledSeconds)],
    ['record.difference', formatDifference(totals.differenceSeconds)],
    ['columns.vacationDays', String(totals.vacationDays)],
    ['columns.absenceDays', String(totals.absenceDays)],
  ] as const;
  return figures.map(([key, value]) => ({
    label: translate(language, `timesheets.${key}`),
    value,
  }));
}

function createRecord(
  { member, days }: Timesheet<NamedClock>,
  { company, range }: Selection,
  issuedAt: Instant,
  language: Language,
): WorkingTimeRecord {
  const clocks = days.flatMap(({ work }) => work.events);
  const clockTimezones = removeDuplicates(clocks.map(({ timezone }) => timezone));
  return {
    companyName: company.name,
    memberName: member.displayName,
    memberDetails: formatMemberDetails(member, company.timezone, language),
    period: formatDateRange(range, language),
    timezones: translate(language, 'timesheets.record.timezones', {
      timezones: clockTimezones.join(', ') || company.timezone,
    }),
    issuedAt: translate(language, 'timesheets.record.issuedAt', {
      time: formatDateTime(issuedAt, company.timezone, language),
    }),
    figures: listFigures(sumDays(days), language),
    dayRows: listDayRows(days, range, language),
    changeRows: clocks.flatMap((clock) => listChangeRows(clock, language)),
  };
}

async function* generateSections(
  context: Context,
  selection: Selection,
  language: Language,
): AsyncGenerator<PdfSection> {
  const issuedAt = getCurrentInstant(context);
  for await (const chunk of generateTimesheetChunks(context, selection, selectNamedClocks)) {
    for (const timesheet of chunk) {
      const record = createRecord(timesheet, selection, issuedAt, language);
      yield layOutWorkingTimeRecord(record, language);
    }
  }
}

/** One PDF in which each member's record starts on a new page, so that it can be signed alone. */
export async function exportWorkingTime(
  context: Context,
  actor: Actor,
  filter: TimesheetFilter,
  language: Language,
): Promise<Download> {
  const selection = await loadSelection(context, actor, filter, MAX_MEMBER_DAYS.pdf);
  if (selection.members.length === 0) throw new ApiError(422, 'export_empty');

  const title = translate(language, 'timesheets.record.title');
  const prefix = translate(language, 'timesheets.record.fileName');
  return {
    fileName: `${getExportBaseName(prefix, selection)}.pdf`,
    mime: 'application/pdf',
    content: writePdf(generateSections(context, selection, language), { title, language }),
  };
}
