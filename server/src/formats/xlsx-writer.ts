import { Piscina } from 'piscina';
import type { Table, TableRow } from './table';

export type Worksheet = Omit<Table, 'rowChunks'> & { rows: TableRow[] };

/**
 * A workbook is built in one synchronous call that takes seconds for a large table, so it runs in
 * a worker thread. `maxThreads` bounds the memory of simultaneous exports; the others queue.
 */
const workerPool = new Piscina<Worksheet, ArrayBuffer>({
  filename: new URL('./xlsx-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
});

/** Holds every row in memory, so the caller limits their count. */
export async function writeXlsx({ name, columns, rowChunks }: Table): Promise<Buffer> {
  const chunks: TableRow[][] = [];
  for await (const chunk of rowChunks) chunks.push(chunk);
  return Buffer.from(await workerPool.run({ name, columns, rows: chunks.flat() }));
}
