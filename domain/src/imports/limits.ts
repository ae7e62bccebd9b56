import { BYTES_PER_MB } from '../limits';
import type { ImportKind } from './fields';

export const MAX_IMPORT_ROW_COUNT: Record<ImportKind, number> = { people: 10_000, shifts: 100_000 };
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_FILE_BYTES = 15 * BYTES_PER_MB;
/** The limit of an XLSX file's content after decompression. */
export const MAX_IMPORT_UNPACKED_BYTES = 64 * BYTES_PER_MB;
/** The limit of each list in a report. Its counts cover the whole file. */
export const MAX_IMPORT_REPORT_ITEMS = 100;
