import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Language } from '@shiftlark/domain/enums';
import { formatNumber } from '@shiftlark/domain/format';
import type { ColumnOverride, ImportField, ImportKind } from '@shiftlark/domain/imports/fields';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@shiftlark/domain/imports/limits';
import { matchHeading } from '@shiftlark/domain/imports/vocabulary';
import type { ImportColumn, ImportReport } from '@shiftlark/domain/schemas/imports';
import { ApiError, createFieldError } from '../../core/errors';
import { forEachWithYield } from '../../core/iteration';
import { readSheets, type Sheet, type SheetRow } from '../../formats/sheet-reader';
import { listMissingFields, matchColumns } from './columns';

/** How many non-empty rows are searched for the header. */
const HEADER_SEARCH_ROW_COUNT = 30;
/** An address, or a number such as a date or a time: a value that is never a heading. */
const DATA_CELL_PATTERN = /^(\S+@\S+|\d[\d:/.-]*)$/;

export interface ImportRequest<Query> {
  content: Buffer;
  query: Query;
  language: Language;
}

/** A row's text by field. A field without a column is undefined, and an empty cell is empty. */
export interface ImportRecord {
  line: number;
  cells: Partial<Record<ImportField, string>>;
}

export interface ImportTable extends Pick<
  ImportReport,
  'sheetNames' | 'sheetIndex' | 'columns' | 'questions'
> {
  /** Empty while there is a question. */
  records: ImportRecord[];
}

function listHeadingFields(row: SheetRow, kind: ImportKind): ImportField[] {
  return removeDuplicates(row.cells.flatMap((cell) => matchHeading(cell, kind) ?? []));
}

function findMaximumIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/**
 * Drops the title rows. The header is the row with the most known headings. With unknown headings
 * it is the row above the first row of values, and a file that starts with values has none.
 */
function splitHeader({ rows }: Sheet, kind: ImportKind): { header?: SheetRow; body: SheetRow[] } {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasValues = ({ cells }: SheetRow): boolean =>
    cells.some((cell) => DATA_CELL_PATTERN.test(cell));
  const headingCounts = firstRows.map((row) => listHeadingFields(row, kind).length);

  let headerIndex = findMaximumIndex(headingCounts);
  if (Math.max(...headingCounts) < 2 && firstRows.some(hasValues)) {
    headerIndex = firstRows.findIndex(hasValues) - 1;
  }
  return { header: rows[headerIndex], body: rows.slice(headerIndex + 1) };
}

/** The first sheet that has every required heading, or else the first sheet. */
async function chooseSheetIndex(sheets: Sheet[], kind: ImportKind): Promise<number> {
  let sheetIndex: number | undefined;
  await forEachWithYield(sheets.entries(), ([index, sheet]) => {
    const { header } = splitHeader(sheet, kind);
    if (header && listMissingFields(kind, listHeadingFields(header, kind)).length === 0)
      sheetIndex ??= index;
  });
  return sheetIndex ?? 0;
}

async function describeColumns(
  headings: string[],
  body: SheetRow[],
): Promise<Omit<ImportColumn, 'field'>[]> {
  const examples = headings.map(() => '');
  await forEachWithYield(body, ({ cells }) => {
    for (const [index, cell] of cells.entries()) examples[index] ||= cell;
  });
  return examples.map((example, index) => ({ heading: headings[index] ?? '', example }));
}

async function buildRecords(columns: ImportColumn[], body: SheetRow[]): Promise<ImportRecord[]> {
  const records: ImportRecord[] = [];
  await forEachWithYield(body, ({ line, cells }) => {
    // Joined files and printed reports repeat the header.
    if (columns.every(({ heading }, index) => heading === (cells[index] ?? ''))) return;
    const record: ImportRecord = { line, cells: {} };
    for (const [index, { field }] of columns.entries()) {
      if (field) record.cells[field] = cells[index] ?? '';
    }
    if (Object.values(record.cells).some(Boolean)) records.push(record);
  });
  return records;
}

/** Reads the file, chooses its sheet and matches its columns to the fields of `kind`. */
export async function readImportTable(
  kind: ImportKind,
  { content, query, language }: ImportRequest<{ columns?: ColumnOverride[]; sheetIndex?: number }>,
): Promise<ImportTable> {
  const maxRowCount = MAX_IMPORT_ROW_COUNT[kind];
  const sheets = await readSheets(content, {
    maxRowCount: maxRowCount + HEADER_SEARCH_ROW_COUNT,
    maxColumnCount: MAX_IMPORT_COLUMN_COUNT,
    maxUnpackedBytes: MAX_IMPORT_UNPACKED_BYTES,
  });
  if (sheets.length === 0) throw createFieldError('file', 'import_no_rows');
  const sheetIndex = query.sheetIndex ?? (await chooseSheetIndex(sheets, kind));
  const sheet = sheets[sheetIndex];
  if (!sheet)
    throw createFieldError('sheetIndex', 'number_too_large', { maximum: sheets.length - 1 });

  const { header, body } = splitHeader(sheet, kind);
  if (body.length === 0) throw createFieldError('file', 'import_no_rows');
  if (body.length > maxRowCount) {
    throw new ApiError(413, 'import_too_many_rows', {
      maximum: formatNumber(maxRowCount, language),
    });
  }

  const sources = await describeColumns(header?.cells ?? [], body);
  const { columns, questions } = matchColumns(kind, sources, query.columns ?? [], language);
  return {
    sheetNames: sheets.flatMap(({ name }) => name || []),
    sheetIndex,
    columns,
    questions,
    records: questions.length > 0 ? [] : await buildRecords(columns, body),
  };
}
