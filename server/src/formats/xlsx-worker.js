// JavaScript, because a worker thread loads this file without the main thread's TypeScript loader.
import writeExcelFile from 'write-excel-file/node';

/** @import { Worksheet } from './xlsx-writer' */

const MIN_COLUMN_WIDTH = 12;
const FILTER_BUTTON_WIDTH = 5;
/** The text format also keeps a leading zero or "=" as text when the cell is edited. */
const FORMAT_BY_TYPE = { text: '@', date: 'yyyy-mm-dd', integer: '0', decimal: '#,##0.00' };

/**
 * @param {Worksheet} worksheet
 * @returns {Promise<ArrayBuffer>}
 */
export default function buildWorkbook({ name, columns, rows }) {
  const header = columns.map(({ heading }) => ({
    value: heading,
    fontWeight: /** @type {const} */ ('bold'),
    textColor: '#ffffff',
    backgroundColor: '#0e7490',
  }));
  const body = rows.map((row) =>
    columns.map(({ type }, index) => {
      const value = row[index] ?? null;
      if (value === null) return null;
      return { value: type === 'date' ? new Date(value) : value, format: FORMAT_BY_TYPE[type] };
    }),
  );

  return writeExcelFile([header, ...body], {
    sheet: name,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    columns: columns.map(({ heading, width = MIN_COLUMN_WIDTH }) => ({
      width: Math.max(width, heading.length + FILTER_BUTTON_WIDTH),
    })),
  }).toArrayBuffer();
}
