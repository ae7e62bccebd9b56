import type { Language } from '@shiftlark/domain/enums';
import { createPeopleFinder } from '@shiftlark/domain/imports/people';
import { describeRejection } from '@shiftlark/domain/roster/rejections';
import {
  isRejected,
  type RejectedShift,
  type ShiftOutcome,
} from '@shiftlark/domain/roster/shift-plan';
import type { ShiftImportQuery, ShiftImportReport } from '@shiftlark/domain/schemas/imports';
import { getYear } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { publishToMember } from '../../core/events';
import { selectOrganization } from '../../db/queries/organization';
import { previewShifts, saveShifts } from '../roster/shift-plans';
import { assertCanSave, buildReport, takeReportedChanges, type CellError } from './report';
import { createDateParser } from './shift-dates';
import { readShiftRows, type ImportedShift } from './shift-rows';
import { readImportTable, type ImportRequest, type ImportTable } from './table';
import { forEachWithYield } from '../../core/iteration';

type Outcome = ShiftOutcome<ImportedShift>;

function toCellError(rejection: RejectedShift<ImportedShift>, language: Language): CellError {
  const { record } = rejection.shift;
  if (rejection.status === 'invalid') {
    const { field, code } = describeRejection(rejection, language);
    return { record, field: field === 'memberId' ? 'email' : field, code };
  }
  const { clashingShift } = rejection;
  return 'record' in clashingShift
    ? {
        record,
        field: 'start',
        code: 'import_overlaps_line',
        params: { line: clashingShift.record.line },
      }
    : {
        record,
        field: 'start',
        code: 'import_overlaps_roster',
        params: describeRejection(rejection, language).params,
      };
}

function describeChange(outcome: Outcome): ShiftImportReport['changes'][number] {
  const { record, memberName, date, start, end, breakMinutes } = outcome.shift;
  const previous = outcome.status === 'break_changed' ? outcome.existingShift : null;
  const action = previous ? 'changed' : 'added';
  return { line: record.line, action, memberName, date, start, end, breakMinutes, previous };
}

async function planShiftImport(
  context: Context,
  actor: Actor,
  table: ImportTable,
  { query, language }: ImportRequest<ShiftImportQuery>,
): Promise<{ report: ShiftImportReport; shiftsToSave: ImportedShift[] }> {
  const currentYear = getYear(getCurrentDate(context, actor.company));
  const { parseDate, dateOrder, question } = await createDateParser(
    table.records,
    query.dateOrder,
    currentYear,
    language,
  );
  const { members } = await selectOrganization(context.db, actor.company.id);
  const { rows, errors, repeatedCount } = await readShiftRows(
    question ? [] : table.records,
    createPeopleFinder(members),
    parseDate,
  );

  const added: Outcome[] = [];
  const changed: Outcome[] = [];
  let unchangedCount = 0;
  await forEachWithYield(await previewShifts(context, actor, rows), (outcome) => {
    if (isRejected(outcome)) errors.push(toCellError(outcome, language));
    else if (outcome.status === 'added') added.push(outcome);
    // An empty cell keeps the stored break.
    else if (outcome.status === 'break_changed' && outcome.shift.record.cells.breakMinutes)
      changed.push(outcome);
    else unchangedCount++;
  });

  const counts = {
    added: added.length,
    changed: changed.length,
    unchanged: unchangedCount,
    repeated: repeatedCount,
  };
  return {
    report: {
      ...buildReport(table, { counts, errors, questions: question ? [question] : [] }, language),
      changes: takeReportedChanges(changed, added, ({ shift }) => shift.record.line).map(
        describeChange,
      ),
      dateOrder,
    },
    shiftsToSave: [...added, ...changed].map(({ shift }) => shift),
  };
}

export async function previewShiftImport(
  context: Context,
  actor: Actor,
  request: ImportRequest<ShiftImportQuery>,
): Promise<ShiftImportReport> {
  const table = await readImportTable('shifts', request);
  return (await planShiftImport(context, actor, table, request)).report;
}

/** Saves every shift of the file, or none. */
export async function importShifts(
  context: Context,
  actor: Actor,
  request: ImportRequest<ShiftImportQuery>,
): Promise<ShiftImportReport> {
  publishToMember(context, actor.member.id, 'importStage', 'reading');
  const table = await readImportTable('shifts', request);
  publishToMember(context, actor.member.id, 'importStage', 'checking');
  const { report, shiftsToSave } = await planShiftImport(context, actor, table, request);
  assertCanSave(report);

  publishToMember(context, actor.member.id, 'importStage', 'saving');
  await saveShifts(context, actor, shiftsToSave, (outcomes) => {
    if (outcomes.some(isRejected)) throw new ApiError(409, 'import_outdated');
  });
  return report;
}
