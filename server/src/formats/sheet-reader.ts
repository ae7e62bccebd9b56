import type { TableFormat } from '@shiftlark/domain/enums';
import { BYTES_PER_MB } from '@shiftlark/domain/limits';
import { fileTypeFromBuffer } from 'file-type';
import { Piscina } from 'piscina';
import { ApiError } from '../core/errors';
import { forEachWithYield } from '../core/iteration';

const READ_TIMEOUT_MS = 45_000;
/** Long enough that one thread serves a preview and the save that follows it. */
const WORKER_IDLE_TIMEOUT_MS = 60_000;
const MAX_WORKER_HEAP_MB = 512;
/** An XLSX file is a ZIP archive. */
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** What people pick by mistake. `cfb` is an old .xls file, or an XLSX file with a password. */
const UNSUPPORTED_FILE_TYPES = ['cfb', 'pdf', 'xml', 'rtf', 'gz', 'jpg', 'png', 'heic'];

export interface SheetRow {
  /** The line in a text file or the row in a worksheet, from 1. */
  line: number;
  /** Trimmed text. A date cell is `YYYY-MM-DD`, a time cell `HH:mm`, and a cell with both has both. */
  cells: string[];
}

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  rows: SheetRow[];
}

export interface ReadLimits {
  /** Reading stops one row past this count, so that the caller can refuse the sheet. */
  maxRowCount: number;
  maxColumnCount: number;
  maxUnpackedBytes: number;
}

export interface ReadTask {
  content: Uint8Array;
  format: TableFormat;
  limits: ReadLimits;
}

export type ReadResult =
  | { sheets: { name: string; rowChunks: string[] }[] }
  | { failure: 'unreadable' | 'too_large' | 'too_many_columns' }
  | { failure: 'invalid_quotes'; line: number };

/** Parsing a large file takes seconds, and a small sparse workbook can expand to billions of cells. */
const workerPool = new Piscina<ReadTask, ReadResult>({
  filename: new URL('./sheet-reader-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
});

async function detectFormat(content: Buffer): Promise<TableFormat> {
  if (content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) return 'xlsx';
  const fileType = await fileTypeFromBuffer(content);
  if (fileType && UNSUPPORTED_FILE_TYPES.includes(fileType.ext))
    throw new ApiError(415, 'import_unreadable');
  return 'csv';
}

async function runReadTask(task: ReadTask): Promise<ReadResult> {
  const signal = AbortSignal.timeout(READ_TIMEOUT_MS);
  try {
    return await workerPool.run(task, { signal });
  } catch (error) {
    const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    if (isOutOfMemory || signal.aborted) return { failure: 'too_large' };
    throw error;
  }
}

function createReadError(
  result: Extract<ReadResult, { failure: string }>,
  limits: ReadLimits,
): ApiError {
  switch (result.failure) {
    case 'unreadable':
      return new ApiError(415, 'import_unreadable');
    case 'too_large':
      return new ApiError(413, 'import_unpacked_too_large', {
        maximum: limits.maxUnpackedBytes / BYTES_PER_MB,
      });
    case 'too_many_columns':
      return new ApiError(413, 'import_too_many_columns', { maximum: limits.maxColumnCount });
    case 'invalid_quotes':
      return new ApiError(422, 'import_invalid_quotes', { line: result.line });
  }
}

/** Reads the non-empty rows of the non-empty sheets of an XLSX or delimited text file. */
export async function readSheets(content: Buffer, limits: ReadLimits): Promise<Sheet[]> {
  const result = await runReadTask({ content, format: await detectFormat(content), limits });
  if ('failure' in result) throw createReadError(result, limits);

  const sheets: Sheet[] = [];
  for (const { name, rowChunks } of result.sheets) {
    const rows: SheetRow[] = [];
    await forEachWithYield(rowChunks, (chunk) => rows.push(...(JSON.parse(chunk) as SheetRow[])));
    if (rows.length > 0) sheets.push({ name, rows });
  }
  return sheets;
}
