import { Readable } from 'node:stream';
import type { Language } from '@shiftlark/domain/enums';
import type { Table, TableCell, TableRow } from './table';

/** Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const FORMULA_START = /^[=+\-@\t\r]/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** Excel splits and sums a CSV file only if it has the separators of the reader's locale. */
const SEPARATORS: Record<Language, { field: string; decimal: string }> = {
  en: { field: ',', decimal: '.' },
  pt: { field: ';', decimal: ',' },
  es: { field: ';', decimal: ',' },
};

function quoteText(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** papaparse's writer has no decimal comma, and its cost per cell dominates a large export. */
function formatCell(cell: TableCell, decimalSeparator: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') {
    const text = String(cell);
    return decimalSeparator === '.' || Number.isInteger(cell)
      ? text
      : text.replace('.', decimalSeparator);
  }
  // The apostrophe keeps a spreadsheet from evaluating the text.
  if (FORMULA_START.test(cell)) return quoteText(`'${cell}`);
  return NEEDS_QUOTES.test(cell) ? quoteText(cell) : cell;
}

function formatRows(rows: TableRow[], language: Language): string {
  const { field, decimal } = SEPARATORS[language];
  return rows
    .map((row) => row.map((cell) => formatCell(cell, decimal)).join(field) + LINE_BREAK)
    .join('');
}

async function* generateCsv(table: Table, language: Language): AsyncGenerator<string> {
  // The header is sent with the first rows, so that a failure to load them gets an error status.
  let unsentHeader =
    BYTE_ORDER_MARK + formatRows([table.columns.map(({ heading }) => heading)], language);
  for await (const rows of table.rowChunks) {
    yield unsentHeader + formatRows(rows, language);
    unsentHeader = '';
  }
  if (unsentHeader) yield unsentHeader;
}

/** Reads one chunk of rows at a time. If a chunk fails, the stream is destroyed, never ended. */
export function writeCsv(table: Table, language: Language): Readable {
  return Readable.from(generateCsv(table, language), { objectMode: false });
}
