// @ts-check
// JavaScript, because a worker thread loads this file without the main thread's TypeScript loader.
import { Buffer } from 'node:buffer';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import papaparse from 'papaparse';
import readExcelFile from 'read-excel-file/node';

/** @import { ReadLimits, ReadResult, ReadTask, SheetRow } from './sheet-reader' */

/** What spreadsheets save in the app's languages. With more, "Muñoz" is read as "Muńoz". */
const ENCODINGS = ['utf-8', 'UTF-16', 'windows-1252', 'MacRoman'];
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
const ROWS_PER_CHUNK = 500;
/** Longer than any valid value, so that a truncated cell still fails validation. */
const MAX_CELL_LENGTH = 300;
/** A cell with only a time is dated at the workbook's epoch, which is 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const END_OF_EPOCH_DAY = '1899-12-31T00:00:00.000Z';

class ReadFailure extends Error {
  /** @param {Extract<ReadResult, { failure: string }>} result */
  constructor(result) {
    super(result.failure);
    this.result = result;
  }
}

/** @param {Date} date */
function formatDateCell(date) {
  // A time is stored as a fraction of a day, so 17:30 can arrive as 17:29:59.999.
  const isoText = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const time = isoText.slice(11, 19).replace(/:00$/, '');
  if (isoText === END_OF_EPOCH_DAY) return '24:00';
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? isoText.slice(0, 10) : `${isoText.slice(0, 10)} ${time}`;
}

/** @param {unknown} value */
function formatCell(value) {
  if (value instanceof Date && !Number.isNaN(value.getTime())) return formatDateCell(value);
  return String(value ?? '')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/**
 * Collects the rows that have content, as JSON chunks that the main thread parses one at a time.
 * @param {ReadLimits} limits
 */
function createRowCollector({ maxColumnCount, maxRowCount }) {
  /** @type {SheetRow[]} */
  const rows = [];
  return {
    isFull: () => rows.length > maxRowCount,
    /** @param {number} line @param {unknown[]} values */
    addRow(line, values) {
      const cells = values.map(formatCell);
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (cells.length > maxColumnCount) throw new ReadFailure({ failure: 'too_many_columns' });
      if (cells.length > 0) rows.push({ line, cells });
    },
    serializeRows: () =>
      Array.from({ length: Math.ceil(rows.length / ROWS_PER_CHUNK) }, (_, index) =>
        JSON.stringify(rows.slice(index * ROWS_PER_CHUNK, (index + 1) * ROWS_PER_CHUNK)),
      ),
  };
}

/**
 * The delimiter that gives the most cells. papaparse's own guess fails under a title row.
 * @param {string} text
 */
function chooseDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const cellCounts = DELIMITERS.map(
    (delimiter) => papaparse.parse(sample, { delimiter }).data.flat().length,
  );
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))];
}

/** @param {ReadTask} task */
function readDelimitedText({ content, limits }) {
  const { encoding } = detect(content, { detectEncodings: ENCODINGS });
  const text = iconv.decode(content, encoding ?? 'utf-8');
  const collector = createRowCollector(limits);
  let line = 1;
  papaparse.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    /** @param {papaparse.ParseStepResult<string[]>} result */
    step({ data: values, errors }, parser) {
      if (errors.length > 0) throw new ReadFailure({ failure: 'invalid_quotes', line });
      collector.addRow(line, values);
      // A quoted cell can span several lines.
      line += values.join('').split('\n').length;
      if (collector.isFull()) parser.abort();
    },
  });
  return [{ name: '', rowChunks: collector.serializeRows() }];
}

/**
 * Marks error cells such as #N/A as text, because read-excel-file would report them as empty.
 * @param {Uint8Array} part
 */
function exposeErrorCells(part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes(' t="e"')) return part;
  return Buffer.from(xml.toString().replaceAll(' t="e"', ' t="str"'));
}

/**
 * Rewrites the archive's XML parts without compression. fflate unpacks no more than the size that
 * each part declares, so the parser never receives more than `maxUnpackedBytes`.
 * @param {ReadTask} task
 */
function decompressWorkbook({ content, limits }) {
  let unpackedBytes = 0;
  const parts = unzipSync(content, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > limits.maxUnpackedBytes) throw new ReadFailure({ failure: 'too_large' });
      return true;
    },
  });
  const entries = Object.entries(parts).map(([name, part]) => [name, exposeErrorCells(part)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }).buffer);
}

/** @param {ReadTask} task */
async function readWorkbook(task) {
  const worksheets = await readExcelFile(decompressWorkbook(task));
  return worksheets.map(({ sheet, data }) => {
    const collector = createRowCollector(task.limits);
    for (const [index, values] of data.entries()) {
      if (collector.isFull()) break;
      collector.addRow(index + 1, values);
    }
    return { name: formatCell(sheet), rowChunks: collector.serializeRows() };
  });
}

/**
 * @param {ReadTask} task
 * @returns {Promise<ReadResult>}
 */
export default async function readFile(task) {
  try {
    return { sheets: task.format === 'xlsx' ? await readWorkbook(task) : readDelimitedText(task) };
  } catch (error) {
    // The parsers throw errors of many types on a damaged file.
    return error instanceof ReadFailure ? error.result : { failure: 'unreadable' };
  }
}
