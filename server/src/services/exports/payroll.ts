import type { Language } from '@shiftlark/domain/enums';
import type { PayrollExportQuery } from '@shiftlark/domain/schemas/timesheets';
import { getDaySpan } from '@shiftlark/domain/timesheets/day-span';
import { MAX_MEMBER_DAYS } from '@shiftlark/domain/timesheets/limits';
import { getDayTotals, sumDays } from '@shiftlark/domain/timesheets/totals';
import type { Actor, Context } from '../../core/context';
import { selectClockTimes } from '../../db/queries/clock-times';
import type { Table, TableRow } from '../../formats/table';
import { createTableDownload } from '../../formats/table-download';
import type { Download } from '../../http/route';
import { translate } from '../../i18n/translate';
import { generateTimesheetChunks, type Timesheet } from '../timesheets/load-timesheets';
import { loadSelection } from '../timesheets/selection';
import { getExportBaseName } from './file-name';
import {
  listDayColumns,
  listPersonColumns,
  type DayEntry,
  type PayrollColumn,
  type PersonEntry,
} from './payroll-columns';

function listDayEntries({ member, days }: Timesheet): DayEntry[] {
  return days.map((day) => ({
    member,
    totals: getDayTotals(day),
    date: day.date,
    span: getDaySpan(day.work),
  }));
}

function listPersonEntries({ member, days }: Timesheet): PersonEntry[] {
  return [{ member, totals: sumDays(days) }];
}

function createPayrollTable<Entry>(
  chunks: AsyncIterable<Timesheet[]>,
  columns: PayrollColumn<Entry>[],
  listEntries: (timesheet: Timesheet) => Entry[],
  language: Language,
): Table {
  async function* generateRowChunks(): AsyncGenerator<TableRow[]> {
    for await (const chunk of chunks) {
      yield chunk
        .flatMap(listEntries)
        .map((entry) => columns.map(({ getValue }) => getValue(entry)));
    }
  }

  return {
    name: translate(language, 'timesheets.payroll.title'),
    columns: columns.map(({ key, currency = '', type, width }) => ({
      heading: translate(language, `timesheets.columns.${key}`, { currency }),
      type,
      width,
    })),
    rowChunks: generateRowChunks(),
  };
}

export async function exportPayroll(
  context: Context,
  actor: Actor,
  { by, format, ...filter }: PayrollExportQuery,
  language: Language,
): Promise<Download> {
  const isByDay = by === 'day';
  const maxMemberDays =
    isByDay && format === 'xlsx' ? MAX_MEMBER_DAYS.xlsxByDay : MAX_MEMBER_DAYS.csv;
  const selection = await loadSelection(context, actor, filter, maxMemberDays);

  const chunks = generateTimesheetChunks(context, selection, selectClockTimes);
  const table = isByDay
    ? createPayrollTable(chunks, listDayColumns(selection), listDayEntries, language)
    : createPayrollTable(chunks, listPersonColumns(selection), listPersonEntries, language);
  const prefix = translate(
    language,
    `timesheets.payroll.${isByDay ? 'fileNameByDay' : 'fileNameByPerson'}`,
  );
  return createTableDownload(table, {
    baseName: getExportBaseName(prefix, selection),
    format,
    language,
  });
}
