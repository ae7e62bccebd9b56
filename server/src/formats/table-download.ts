import type { Language, TableFormat } from '@shiftlark/domain/enums';
import type { Download } from '../http/route';
import { writeCsv } from './csv-writer';
import type { Table } from './table';
import { writeXlsx } from './xlsx-writer';

const MIME_BY_FORMAT: Record<TableFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface DownloadOptions {
  /** The file's name without its extension. */
  baseName: string;
  format: TableFormat;
  language: Language;
}

export async function createTableDownload(
  table: Table,
  { baseName, format, language }: DownloadOptions,
): Promise<Download> {
  return {
    fileName: `${baseName}.${format}`,
    mime: MIME_BY_FORMAT[format],
    content: format === 'csv' ? writeCsv(table, language) : await writeXlsx(table),
  };
}
