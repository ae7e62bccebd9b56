import { buffer } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { writeCsv } from '../src/formats/csv-writer';
import { writeXlsx } from '../src/formats/xlsx-writer';

const columns = [
  { heading: 'Name', type: 'text' },
  { heading: 'Date', type: 'date' },
  { heading: 'Hours', type: 'decimal' },
];
const createTable = (...rowChunks) => ({ name: 'Hours', columns, rowChunks });
const readCsv = async (table, language = 'en') => String(await buffer(writeCsv(table, language)));

describe('CSV', () => {
  test('starts with a byte order mark and joins the chunks under one header', async () => {
    const table = createTable([['Inês', '2026-10-01', 7.5]], [], [['Reis, "O"', null, -0.25]]);
    expect(await readCsv(table)).toBe(
      '\ufeffName,Date,Hours\r\nInês,2026-10-01,7.5\r\n"Reis, ""O""",,-0.25\r\n',
    );
  });

  test('has a header when there are no rows', async () => {
    expect(await readCsv(createTable())).toBe('\ufeffName,Date,Hours\r\n');
  });

  test.each(['pt', 'es'])('uses semicolons and decimal commas in %s', async (language) => {
    const table = createTable([['Inês', null, -0.25]], [['Olga', null, -8]]);
    expect(await readCsv(table, language)).toContain('Inês;;-0,25\r\nOlga;;-8\r\n');
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps %j as text',
    async (text) => {
      expect(await readCsv(createTable([[text, null, 1]]))).toContain(`"'${text}"`);
    },
  );

  test('fails the stream when a later chunk fails', async () => {
    async function* generateRows() {
      yield [['Inês', null, 1]];
      throw new Error('connection lost');
    }
    await expect(readCsv({ ...createTable(), rowChunks: generateRows() })).rejects.toThrow(
      'connection lost',
    );
  });
});

describe('XLSX', () => {
  test('reads back with typed numbers and dates', async () => {
    const workbook = await writeXlsx(createTable([['Inês', '2026-10-01', -7.5]]));
    expect(await readSheet(workbook)).toEqual([
      ['Name', 'Date', 'Hours'],
      ['Inês', new Date('2026-10-01'), -7.5],
    ]);
  });

  test.each(['=1+1', '007', '<b> & "c"'])('keeps %j as text', async (text) => {
    const [, row] = await readSheet(await writeXlsx(createTable([[text, null, 1]])));
    expect(row).toEqual([text, null, 1]);
  });

  test('drops a control character that XML forbids', async () => {
    const [, row] = await readSheet(await writeXlsx(createTable([['In\u0001ês', null, 1]])));
    expect(row).toEqual(['Inês', null, 1]);
  });

  test('has a header when there are no rows', async () => {
    expect(await readSheet(await writeXlsx(createTable()))).toEqual([['Name', 'Date', 'Hours']]);
  });
});
