import type { Language } from '@shiftlark/domain/enums';
import type { ImportField } from '@shiftlark/domain/imports/fields';
import { MAX_IMPORT_REPORT_ITEMS } from '@shiftlark/domain/imports/limits';
import { translateError, type ErrorDetail } from '@shiftlark/domain/messages/catalog';
import type { ImportQuestion, ImportReport } from '@shiftlark/domain/schemas/imports';
import { ApiError } from '../../core/errors';
import { translate } from '../../i18n/translate';
import type { ImportRecord, ImportTable } from './table';

/** `code` says how to fix the cell of `field` in `record`. */
export interface CellError extends ErrorDetail {
  record: ImportRecord;
  field: ImportField;
}

interface Findings {
  counts: Omit<ImportReport['counts'], 'errors'>;
  errors: CellError[];
  questions: ImportQuestion[];
}

/** The items with the lowest lines, in order. Avoids sorting all of `items`, which would block. */
export function takeFirstLines<Item>(
  items: readonly Item[],
  getLine: (item: Item) => number,
): Item[] {
  const lastLine =
    new Uint32Array(items.map(getLine)).sort()[MAX_IMPORT_REPORT_ITEMS - 1] ?? Infinity;
  return items
    .filter((item) => getLine(item) <= lastLine)
    .sort((first, second) => getLine(first) - getLine(second))
    .slice(0, MAX_IMPORT_REPORT_ITEMS);
}

/** The changes that a report lists. Those to existing records come first, as they need most review. */
export function takeReportedChanges<Item>(
  changed: readonly Item[],
  added: readonly Item[],
  getLine: (item: Item) => number,
): Item[] {
  return [changed, added]
    .flatMap((items) => takeFirstLines(items, getLine))
    .slice(0, MAX_IMPORT_REPORT_ITEMS);
}

function describeError(error: CellError, language: Language): ImportReport['errors'][number] {
  const { record, field, code } = error;
  const value = record.cells[field] ?? '';
  const message = translate(language, value ? 'imports.invalidCell' : 'imports.emptyCell', {
    field: translate(language, `terms.importFields.${field}`),
    value,
    fix: translateError(error, language),
  });
  return { line: record.line, code, message };
}

export function buildReport(
  table: ImportTable,
  findings: Findings,
  language: Language,
): ImportReport {
  const { counts, errors } = findings;
  const questions = [...table.questions, ...findings.questions];
  return {
    sheetNames: table.sheetNames.slice(0, MAX_IMPORT_REPORT_ITEMS),
    sheetIndex: table.sheetIndex,
    columns: table.columns,
    questions: questions.slice(0, MAX_IMPORT_REPORT_ITEMS),
    counts: { ...counts, errors: errors.length },
    errors: takeFirstLines(errors, ({ record }) => record.line).map((error) =>
      describeError(error, language),
    ),
    canSave: questions.length === 0 && errors.length === 0,
  };
}

/** Throws a 422 that quotes the first question or error of `report`. */
export function assertCanSave({ questions: [question], errors: [error] }: ImportReport): void {
  if (question) throw new ApiError(422, 'import_has_questions', { question: question.message });
  if (error)
    throw new ApiError(422, 'import_has_errors', { line: error.line, error: error.message });
}
