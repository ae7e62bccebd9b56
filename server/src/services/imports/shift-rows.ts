import { isOvernight } from '@shiftlark/domain/attendance/shift-times';
import type { ImportField } from '@shiftlark/domain/imports/fields';
import { joinName, type FindPeople, type Person } from '@shiftlark/domain/imports/people';
import { parseBreakMinutes, parseTime } from '@shiftlark/domain/imports/times';
import type { NewShift } from '@shiftlark/domain/schemas/shift';
import { addDays } from '@shiftlark/domain/time/dates';
import { forEachWithYield } from '../../core/iteration';
import { CellReader } from './cell-reader';
import type { CellError } from './report';
import type { ParseDate } from './shift-dates';
import type { ImportRecord } from './table';

const IDENTITY_FIELDS: ImportField[] = [
  'email',
  'employeeNumber',
  'displayName',
  'firstName',
  'lastName',
];

export interface ImportedShift extends NewShift {
  record: ImportRecord;
  memberName: string;
}

/** The first of the address, the employee number and the name that the row has identifies the member. */
function readMember(reader: CellReader, findPeople: FindPeople): Person | undefined {
  const { cells } = reader.record;
  const key = (['email', 'employeeNumber'] as const).find((field) => cells[field]);
  const text = key ? cells[key] : joinName(cells).name;
  const field =
    key ??
    IDENTITY_FIELDS.find((candidate) => (text ? cells[candidate] : candidate in cells)) ??
    'email';
  if (!text) return reader.addError(field, 'import_value_missing');

  const matches = findPeople(key ?? 'displayName', text);
  if (matches.length === 1) return matches[0];
  return reader.addError(
    field,
    matches.length === 0 ? 'import_person_unknown' : 'import_person_ambiguous',
  );
}

function readShift(
  reader: CellReader,
  findPeople: FindPeople,
  parseDate: ParseDate,
): ImportedShift | undefined {
  const { record } = reader;
  const member = readMember(reader, findPeople);
  const date = reader.parseCell('date', parseDate, 'import_date_invalid');
  const start = reader.parseCell('start', parseTime, 'import_time_invalid');
  const end = reader.parseCell('end', parseTime, 'import_time_invalid');
  const breakMinutes = reader.parseCell('breakMinutes', parseBreakMinutes, 'import_break_invalid');
  if (!member || !date || !start || !end || breakMinutes === undefined) return undefined;

  // Rosters often write a day off as 0:00 to 0:00, which would be saved as a 24-hour shift.
  if (start === '00:00' && record.cells.start === record.cells.end)
    return reader.addError('end', 'import_day_off');
  if (record.cells.endDate) {
    const validEndDates = isOvernight({ start, end }) ? [date, addDays(date, 1)] : [date];
    if (!validEndDates.includes(parseDate(record.cells.endDate) ?? ''))
      return reader.addError('endDate', 'import_end_date_invalid');
  }
  return {
    record,
    memberId: member.id,
    memberName: member.displayName,
    date,
    start,
    end,
    breakMinutes,
  };
}

/** Returns each distinct, valid shift of `records` once. */
export async function readShiftRows(
  records: readonly ImportRecord[],
  findPeople: FindPeople,
  parseDate: ParseDate,
): Promise<{ rows: ImportedShift[]; errors: CellError[]; repeatedCount: number }> {
  const rowsByKey = new Map<string, ImportedShift>();
  const errors: CellError[] = [];
  let repeatedCount = 0;
  await forEachWithYield(records, (record) => {
    const row = readShift(new CellReader(record, errors), findPeople, parseDate);
    if (!row) return;
    const key = [row.memberId, row.date, row.start, row.end, row.breakMinutes].join();
    if (rowsByKey.has(key)) repeatedCount++;
    else rowsByKey.set(key, row);
  });
  return { rows: [...rowsByKey.values()], errors, repeatedCount };
}
