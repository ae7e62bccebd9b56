import { Readable } from 'node:stream';
import type { Language } from '@shiftlark/domain/enums';
import papaparse from 'papaparse';
import type { Table, TableRow } from './table';

/** Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
/** Unlike papaparse's default, this matches multi-line text and spares a decimal such as "-0,5". */
const FORMULA_PATTERN = /^(?!-\d+,\d+$)[=+\-@\t\r]/;

/** Excel splits and sums a CSV file only if it has the separators of the reader's locale. */
const USES_DECIMAL_COMMA: Record<Language, boolean> = { en: false, pt: true, es: true };

function applyDecimalComma(row: TableRow): TableRow {
  return row.map((cell) =>
    typeof cell === 'number' && !Number.isInteger(cell) ? String(cell).replace('.', ',') : cell,
  );
}

function formatRows(rows: TableRow[], language: Language): string {
  if (rows.length === 0) return '';
  const usesDecimalComma = USES_DECIMAL_COMMA[language];
  const lines = papaparse.unparse(usesDecimalComma ? rows.map(applyDecimalComma) : rows, {
    delimiter: usesDecimalComma ? ';' : ',',
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
  });
  return lines + LINE_BREAK;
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
