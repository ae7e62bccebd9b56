import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import {
  createAdmin,
  listColleagues,
  listErrorCodes,
  postImport,
  readFixture,
} from '../support/imports';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

const server = await startTestServer();

test('a preview saves nothing', async () => {
  const admin = await createAdmin(server);

  await postImport(admin, 'people/preview', readFixture('people-clean.csv'));

  expect(await listColleagues(admin)).toEqual([]);
});

test('each new person is invited once, however often the file is imported', async () => {
  const admin = await createAdmin(server);

  const responses = await Promise.all(
    [1, 2].map(() => postImport(admin, 'people', readFixture('people-clean.csv'))),
  );

  expect(responses.map(({ body }) => body.counts.added).sort()).toEqual([0, 3]);
  expect((await admin.api.get('/invites')).body.items).toHaveLength(3);
});

test('the admin is told each stage of saving', async () => {
  const admin = await createAdmin(server);
  const { listPayloads } = await connectSocket(server, admin);

  await postImport(admin, 'people', readFixture('people-clean.csv'));

  expect(await listPayloads('importStage')).toEqual(['reading', 'checking', 'saving']);
});

test("errors are in the reader's language", async () => {
  const api = createApiClient(server.url, (await createAdmin(server)).token, 'pt');

  const { body } = await postImport(
    { api },
    'people/preview',
    readFixture('people-with-errors.csv'),
  );

  expect(body.errors[2].message).toBe('Perfil «wizard»: Use Colaborador, Gestor ou Administrador.');
});

describe('existing people', () => {
  test('a change lists its old and new values', async () => {
    const { admin, employee } = await createOrganization(server);

    const { body } = await postImport(admin, 'people/preview', [
      'email,team',
      `${employee.email},RECEPTION`,
    ]);

    const fields = [
      { field: 'team', from: 'Kitchen', to: 'Reception' },
      { field: 'manager', from: 'Marta Lopes', to: 'Otto Weber' },
    ];
    expect(body.changes).toMatchObject([
      { line: 2, action: 'changed', memberName: 'Eva Pinto', fields },
    ]);
  });

  test.each([
    [
      'empty cells',
      [
        'name,email,role,team,manager,employee number',
        ',ines@example.test,,,,',
        ',joao@example.test,,,,',
      ],
    ],
    ['missing columns', ['email', 'ines@example.test', 'joao@example.test']],
    ['an empty last name', ['first name,last name,email', 'Inês,,ines@example.test']],
    [
      'numbers that lost their zeros',
      ['email,employee number,manager', 'ines@example.test,7,', 'joao@example.test,12,7'],
    ],
  ])('a file with %s changes nobody', async (_, lines) => {
    const admin = await createAdmin(server);
    await postImport(admin, 'people', readFixture('people-clean.csv'));
    const expectedPeople = await listColleagues(admin);

    const { status } = await postImport(admin, 'people', lines);

    expect(status).toBe(200);
    expect(await listColleagues(admin)).toEqual(expectedPeople);
  });

  test('someone outside the file is listed when their team gets a manager', async () => {
    const admin = await createAdmin(server);
    await postImport(admin, 'people', ['name,email,team', 'Rui,rui@example.test,Bar']);

    const { body } = await postImport(admin, 'people/preview', [
      'name,email,team,role',
      'Ana,ana@example.test,Bar,manager',
    ]);

    expect(body.changes[0]).toMatchObject({
      line: null,
      memberName: 'Rui',
      fields: [{ to: 'Ana' }],
    });
  });

  test('a leaver is not reactivated', async () => {
    const { admin, company } = await createOrganization(server);
    const leaver = await createSignedInMember(server, company, {
      active: false,
      leftAt: '2026-01-01T00:00:00Z',
    });

    const { body } = await postImport(admin, 'people/preview', ['email', leaver.email]);

    expect(listErrorCodes(body)).toEqual([[2, 'import_person_left']]);
  });
});

test("a row that breaks one of the company's rules is an error on its line", async () => {
  const admin = await createAdmin(server);

  const { body } = await postImport(admin, 'people/preview', [
    'name,email,role,manager,employee number',
    `,${admin.email},employee,,1`,
    'Ana,ana@example.test,manager,Ana,',
    'Rui,rui@example.test,,,1',
    'Eva,eva@example.test,,,1.23E+15',
  ]);

  expect(listErrorCodes(body)).toEqual([
    [2, 'last_admin'],
    [3, 'reporting_loop'],
    [4, 'employee_number_taken'],
    [5, 'import_number_rounded'],
  ]);
});

describe('managers', () => {
  const NAMESAKE_LINES = [
    'name,email,team,manager',
    'Ana Silva,ana1@example.test,,',
    'Ana Silva,ana2@example.test,,',
    'Bia,bia@example.test,Bar,Ana Silva',
    'Caio,caio@example.test,Bar,ana silva',
    'Duda,duda@example.test,Spa,Ana Silva',
  ];

  test('a name that two people share is asked about once for each team', async () => {
    const { body } = await postImport(await createAdmin(server), 'people/preview', NAMESAKE_LINES);

    const options = [{ email: 'ana1@example.test' }, { email: 'ana2@example.test' }];
    expect(body.questions).toMatchObject(
      [4, 6].map((line) => ({ type: 'manager', line, options })),
    );
  });

  test('each answer applies to the rows of its team', async () => {
    const admin = await createAdmin(server);

    await postImport(
      admin,
      'people?managers=4:ana2@example.test,6:ana1@example.test',
      NAMESAKE_LINES,
    );

    const people = await listColleagues(admin);
    const managerEmails = people
      .slice(2)
      .map(({ managerId }) => people.find(({ id }) => id === managerId).email);
    expect(managerEmails).toEqual(['ana2@example.test', 'ana2@example.test', 'ana1@example.test']);
  });

  test('the head of a chain manages the team, even when listed last', async () => {
    const admin = await createAdmin(server);

    await postImport(admin, 'people', [
      'name,email,team,manager',
      'Ana,ana@example.test,Bar,Bia',
      'Bia,bia@example.test,Bar,Caio',
      'Caio,caio@example.test,Bar,Duda',
      'Duda,duda@example.test,Bar,',
    ]);

    expect(await listColleagues(admin)).toMatchObject([
      { role: 'employee', managerName: 'Bia', hasIndividualManager: true },
      { role: 'manager', managerName: 'Caio', hasIndividualManager: true },
      { role: 'manager', managerName: 'Duda', hasIndividualManager: false },
      { role: 'manager', managerName: null },
    ]);
  });
});
