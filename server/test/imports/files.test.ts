import { createApiClient } from '@shiftlark/dev/api-client';
import { createSamplePdf } from '@shiftlark/dev/sample-files';
import { LANGUAGES, TABLE_FORMATS } from '@shiftlark/domain/enums';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_REPORT_ITEMS,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@shiftlark/domain/imports/limits';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createAdmin, listErrorCodes, postImport, readFixture } from '../support/imports';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const admin = await createAdmin(server);

const previewPeople = (content, query = '') =>
  postImport(admin, `people/preview?${query}`, content);
const createPeopleLines = (count) => [
  'name,email',
  ...Array.from({ length: count }, (_, index) => `Ana,ana${index}@example.test`),
];
const RUI_REPORT = {
  canSave: true,
  changes: [{ memberName: 'Rui Faria', email: 'rui@example.test' }],
};

describe('layout', () => {
  test.each([
    [
      'a title without delimiters',
      ['Staff, October', '', 'name;email', 'Rui Faria;rui@example.test'],
    ],
    ['a separator hint', ['sep=|', 'name|email', 'Rui Faria|rui@example.test']],
    [
      'a row with only ignored cells',
      ['name,email,salary', 'Rui Faria,rui@example.test,900', ',,900'],
    ],
    ['a repeated header', ['name,email', 'Rui Faria,rui@example.test', 'name,email']],
    ['mixed line endings', ['Staff\r', 'name,email\rRui Faria,rui@example.test']],
    ['invisible characters', ['name,email', 'Rui\u00a0 Faria,\u200brui@example.test']],
    ['a pasted address', ['name,email', 'Rui Faria,Rui <rui@example.test>']],
  ])('a file with %s is read', async (_, lines) => {
    expect((await previewPeople(lines)).body).toMatchObject(RUI_REPORT);
  });

  test('line numbers count empty lines and the line breaks in a cell', async () => {
    const { body } = await previewPeople([
      'name,email,notes',
      '',
      'Rui,rui@example.test,"one',
      'two"',
      'Eva,eva@',
    ]);

    expect(listErrorCodes(body)).toEqual([[5, 'invalid_email']]);
  });

  test('a cell with a formula error is an error, not an empty cell', async () => {
    const { body } = await previewPeople(readFixture('people-formula-error.xlsx'));

    expect(body.errors).toMatchObject([
      { line: 2, message: expect.stringContaining('Team “#N/A”') },
    ]);
  });

  describe('of a workbook with several sheets', () => {
    const createWorkbook = () =>
      writeExcelFile([
        { sheet: 'Notes', data: [['Fill in the next sheets']] },
        {
          sheet: 'Bar',
          data: [
            ['name', 'email'],
            ['Rui Faria', 'rui@example.test'],
          ],
        },
        {
          sheet: 'Spa',
          data: [
            ['name', 'email'],
            ['Eva Pinto', 'eva@example.test'],
          ],
        },
      ]).toBuffer();

    test('the first with known headings is read', async () => {
      const { body } = await previewPeople(await createWorkbook());

      expect(body).toMatchObject({
        ...RUI_REPORT,
        sheetNames: ['Notes', 'Bar', 'Spa'],
        sheetIndex: 1,
      });
    });

    test('another can be chosen', async () => {
      const { body } = await previewPeople(await createWorkbook(), 'sheetIndex=2');

      expect(body.changes).toMatchObject([{ memberName: 'Eva Pinto' }]);
    });
  });
});

describe('columns', () => {
  test.each([
    ['no heading matches', ['nom,courriel', 'Rui Faria,rui@example.test'], [0, 1]],
    ['two headings match', ['name,email,work email', 'Rui,a@example.test,b@example.test'], [1, 2]],
  ])('the address is asked for when %s', async (_, lines, columnIndexes) => {
    const { body } = await previewPeople(lines);

    expect(body.questions).toMatchObject([{ type: 'column', field: 'email', columnIndexes }]);
  });

  test.each([
    ['unknown headings', ['nom,courriel', 'Rui Faria,rui@example.test'], 'displayName,email'],
    ['no header', ['Rui Faria,rui@example.test'], 'displayName,email'],
    [
      'two addresses',
      ['name,email,work email', 'Rui Faria,a@example.test,rui@example.test'],
      'auto,auto,email',
    ],
    [
      'job titles as roles',
      ['name,email,role', 'Rui Faria,rui@example.test,Chef'],
      'auto,auto,ignored',
    ],
  ])('overrides read a file with %s', async (_, lines, columns) => {
    expect((await previewPeople(lines, `columns=${columns}`)).body).toMatchObject(RUI_REPORT);
  });

  test.each(['columns=date', 'managers=4', 'sheetIndex=1'])(
    'the query %s is refused',
    async (query) => {
      expect((await previewPeople(createPeopleLines(1), query)).status).toBe(422);
    },
  );
});

test('the largest file is counted in full and listed in part', async () => {
  const { body } = await previewPeople(createPeopleLines(MAX_IMPORT_ROW_COUNT.people));

  expect(body.counts.added).toBe(MAX_IMPORT_ROW_COUNT.people);
  expect(body.changes).toHaveLength(MAX_IMPORT_REPORT_ITEMS);
});

test.each([
  [
    'one row too many',
    () => createPeopleLines(MAX_IMPORT_ROW_COUNT.people + 1),
    413,
    'import_too_many_rows',
  ],
  [
    'one column too many',
    () => ['a,'.repeat(MAX_IMPORT_COLUMN_COUNT + 1)],
    413,
    'import_too_many_columns',
  ],
  ['one byte too many', () => Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1), 413, 'file_too_large'],
  [
    'too much unpacked content',
    () => zipSync({ 'sheet.xml': new Uint8Array(MAX_IMPORT_UNPACKED_BYTES + 1) }, { level: 1 }),
    413,
    'import_unpacked_too_large',
  ],
  ['only a header', () => ['name,email'], 422, 'import_no_rows'],
  [
    'an unclosed quote',
    () => ['name,email', '"Rui,rui@example.test'],
    422,
    'import_invalid_quotes',
  ],
  [
    'a truncated workbook',
    () => readFixture('people-clean.xlsx').subarray(0, 2000),
    415,
    'import_unreadable',
  ],
  ['a PDF', createSamplePdf, 415, 'import_unreadable'],
])('a file with %s is refused', async (_, createContent, status, code) => {
  expect(await previewPeople(await createContent())).toMatchObject({ status, body: { code } });
});

describe.each(LANGUAGES)('templates in %s', (language) => {
  async function previewTemplate(kind, format) {
    const api = createApiClient(server.url, admin.token, language);
    const template = await api.get(`/imports/${kind}/template?format=${format}`);
    const { body } = await postImport(admin, `${kind}/preview`, template.body);
    return { ...body, fields: body.columns.map(({ field }) => field) };
  }

  test.each(TABLE_FORMATS)('the people template imports back as %s', async (format) => {
    expect(await previewTemplate('people', format)).toMatchObject({
      fields: ['displayName', 'email', 'role', 'team', 'manager', 'employeeNumber'],
      counts: { unchanged: 1, errors: 0 },
    });
  });

  test.each(TABLE_FORMATS)('the shifts template imports back as %s', async (format) => {
    expect((await previewTemplate('shifts', format)).changes).toMatchObject([
      { date: '2026-10-07', start: '09:00', end: '17:30', breakMinutes: 30 },
    ]);
  });
});
