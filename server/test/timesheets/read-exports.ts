import papaparse from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** The rows of a payroll export, as objects keyed by heading, with dates as `YYYY-MM-DD`. */
export async function parsePayrollRows(body, format) {
  if (format === 'csv') {
    const isTypedColumn = (heading) => !['First in', 'Last out'].includes(heading);
    return papaparse.parse(String(body), {
      header: true,
      skipEmptyLines: true,
      dynamicTyping: isTypedColumn,
    }).data;
  }
  const [headings, ...rows] = await readSheet(body);
  const toValue = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell);
  return rows.map((row) =>
    Object.fromEntries(headings.map((heading, index) => [heading, toValue(row[index])])),
  );
}

/** The text of each page of a working-time export, with every run of whitespace as one space. */
export async function parseRecordPages(body) {
  const { text } = await extractText(new Uint8Array(body));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function readPayrollRows(api, format, query) {
  const { body } = await api.get(`/exports/payroll?format=${format}&${query}`);
  return parsePayrollRows(body, format);
}

export async function readRecordPages(api, query) {
  const { body } = await api.get(`/exports/working-time?${query}`);
  return parseRecordPages(body);
}
