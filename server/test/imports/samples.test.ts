import { describe, expect, test } from 'vitest';
import { createAdmin, listColleagues, postImport, readFixture } from '../support/imports';
import { startTestServer } from '../support/server';

const server = await startTestServer();

/** Each text file, followed by the same table saved as a workbook. */
const addWorkbooks = (...fileNames) =>
  fileNames.flatMap((name) => [name, name.replace(/\.\w+$/, '.xlsx')]);

async function createAdminWithPeople() {
  const admin = await createAdmin(server);
  await postImport(admin, 'people', readFixture('people-clean.csv'));
  return admin;
}

async function listShifts(admin) {
  const shifts = [];
  for (const { id, email } of await listColleagues(admin)) {
    const { body } = await admin.api.get(`/shifts?memberId=${id}&from=2027-03-01&to=2027-05-05`);
    shifts.push(
      ...body.items.map(({ date, start, end, breakMinutes }) => [
        email,
        date,
        start,
        end,
        breakMinutes,
      ]),
    );
  }
  return shifts;
}

describe.each(
  addWorkbooks(
    'people-clean.csv',
    'people-excel-utf8-bom.csv',
    'people-excel-windows-1252.csv',
    'people-unicode-text.txt',
  ),
)('%s', (fileName) => {
  test('gives three people and one team', async () => {
    const admin = await createAdmin(server);

    const { body } = await postImport(admin, 'people', readFixture(fileName));

    expect(body).toMatchObject({ counts: { added: 3 }, newTeamNames: ['Cozinha'] });
    expect(await listColleagues(admin)).toMatchObject([
      {
        displayName: 'Inês Brandão',
        email: 'ines@example.test',
        role: 'manager',
        teamName: 'Cozinha',
        managerName: null,
        employeeNumber: '007',
      },
      {
        displayName: "João D'Ávila",
        email: 'joao@example.test',
        role: 'employee',
        teamName: 'Cozinha',
        managerName: 'Inês Brandão',
        employeeNumber: '012',
      },
      {
        displayName: 'Zoë Müller',
        email: 'zoe@example.test',
        role: 'employee',
        teamName: null,
        managerName: null,
        employeeNumber: '0340',
      },
    ]);
  });

  test('changes nothing once its people exist', async () => {
    const { body } = await postImport(
      await createAdminWithPeople(),
      'people',
      readFixture(fileName),
    );

    expect(body).toMatchObject({ counts: { added: 0, changed: 0, unchanged: 3 }, newTeamCount: 0 });
  });
});

test.each(addWorkbooks('people-excel-windows-1252.csv'))(
  '%s shows the salary as ignored',
  async (fileName) => {
    const { body } = await postImport(
      await createAdmin(server),
      'people/preview',
      readFixture(fileName),
    );

    expect(body.columns.filter(({ field }) => field === null)).toMatchObject([
      { heading: 'Salário' },
    ]);
  },
);

describe.each(addWorkbooks('people-with-errors.csv'))('%s', (fileName) => {
  test('has each error previewed with its line, value and fix', async () => {
    const { body } = await postImport(
      await createAdmin(server),
      'people/preview',
      readFixture(fileName),
    );

    expect(body.errors).toMatchObject([
      { line: 3, message: 'E-mail is empty. Fill it in, or delete the line.' },
      { line: 4, message: expect.stringContaining('“INES@example.test”: Line 2 has') },
      { line: 5, message: 'Role “wizard”: Use Employee, Manager or Admin.' },
      { line: 6, message: expect.stringContaining('Manager “nobody@example.test”: Nobody') },
    ]);
  });

  test('saves nothing', async () => {
    const admin = await createAdmin(server);

    const response = await postImport(admin, 'people', readFixture(fileName));

    expect(response).toMatchObject({ status: 422, body: { code: 'import_has_errors' } });
    expect(await listColleagues(admin)).toEqual([]);
  });
});

describe.each(addWorkbooks('roster-clean.csv', 'roster-day-first.csv', 'roster-month-first.csv'))(
  '%s',
  (fileName) => {
    test('gives four shifts', async () => {
      const admin = await createAdminWithPeople();

      await postImport(admin, 'shifts', readFixture(fileName));

      expect(await listShifts(admin)).toEqual([
        ['joao@example.test', '2027-04-03', '09:00', '17:30', 30],
        ['joao@example.test', '2027-04-25', '22:00', '06:00', 0],
        ['zoe@example.test', '2027-04-03', '08:00', '12:00', 0],
        ['zoe@example.test', '2027-04-03', '17:00', '21:00', 0],
      ]);
    });

    test('changes nothing the second time', async () => {
      const admin = await createAdminWithPeople();
      await postImport(admin, 'shifts', readFixture(fileName));

      const { body } = await postImport(admin, 'shifts', readFixture(fileName));

      expect(body.counts).toMatchObject({ added: 0, changed: 0, unchanged: 4 });
    });
  },
);

describe.each(addWorkbooks('roster-ambiguous.csv'))('%s, whose dates are text,', (fileName) => {
  test('asks whether the day or the month comes first', async () => {
    const { body } = await postImport(
      await createAdminWithPeople(),
      'shifts/preview',
      readFixture(fileName),
    );

    const options = [
      { dateOrder: 'day_first', date: '2027-04-03' },
      { dateOrder: 'month_first', date: '2027-03-04' },
    ];
    expect(body).toMatchObject({
      canSave: false,
      questions: [{ type: 'date_order', line: 2, options }],
    });
  });

  test('is not saved without an answer', async () => {
    const response = await postImport(
      await createAdminWithPeople(),
      'shifts',
      readFixture(fileName),
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'import_has_questions' } });
  });

  test.each([
    ['day_first', ['2027-04-03', '2027-05-04']],
    ['month_first', ['2027-03-04', '2027-04-05']],
  ])('is read as %s when told to', async (dateOrder, expectedDates) => {
    const admin = await createAdminWithPeople();

    await postImport(admin, `shifts?dateOrder=${dateOrder}`, readFixture(fileName));

    expect((await listShifts(admin)).map(([, date]) => date)).toEqual(expectedDates);
  });
});
