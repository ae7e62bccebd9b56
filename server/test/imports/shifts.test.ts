import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import { createAdmin, listErrorCodes, postImport } from '../support/imports';
import { startTestServer } from '../support/server';

const server = await startTestServer();

/** Imports the admin's own shifts, each given as `date,start,end,break,end date`. */
function postShifts(admin, path, rows) {
  return postImport(admin, path, [
    'email,date,start,end,break,end date',
    ...rows.map((row) => `${admin.email},${row}`),
  ]);
}

async function listOwnShifts(admin) {
  return (await admin.api.get('/shifts?from=2027-04-01&to=2027-04-30')).body.items;
}

test('a preview saves nothing', async () => {
  const admin = await createAdmin(server);

  await postShifts(admin, 'shifts/preview', ['2027-04-03,09:00,17:00']);

  expect(await listOwnShifts(admin)).toEqual([]);
});

test('one invalid row saves no shift', async () => {
  const admin = await createAdmin(server);

  await postShifts(admin, 'shifts', ['2027-04-03,09:00,17:00', '2027-04-04,09:00,late']);

  expect(await listOwnShifts(admin)).toEqual([]);
});

test('a repeated row counts once', async () => {
  const { body } = await postShifts(await createAdmin(server), 'shifts', [
    '2027-04-03,09:00,17:00',
    '2027-04-03,9h,17h',
  ]);

  expect(body.counts).toMatchObject({ added: 1, repeated: 1 });
});

test.each([
  ['2027-02-30,09:00,17:00', 'import_date_invalid'],
  ['3027-04-10,09:00,17:00', 'import_date_invalid'],
  ['2027-04-10,,17:00', 'import_value_missing'],
  ['2027-04-10,09:00,25:00', 'import_time_invalid'],
  ['2027-04-10,09:00,17:00,1', 'import_break_invalid'],
  ['2027-04-10,09:00,10:00,60', 'shift_break_too_long'],
  ['2027-04-10,0:00,0:00', 'import_day_off'],
  ['2027-04-10,09:00,17:00,,2027-04-14', 'import_end_date_invalid'],
  ['2027-04-04,05:00,13:00', 'import_overlaps_line'],
])('the row %s is the error %s', async (row, expectedCode) => {
  const { body } = await postShifts(await createAdmin(server), 'shifts/preview', [
    '2027-04-03,22:00,06:00',
    row,
  ]);

  expect(listErrorCodes(body)).toEqual([[3, expectedCode]]);
});

describe('beside a stored shift', () => {
  async function createAdminWithShift() {
    const admin = await createAdmin(server);
    await postShifts(admin, 'shifts', ['2027-04-03,09:00,17:00,30']);
    return admin;
  }

  test('another break is a change', async () => {
    const admin = await createAdminWithShift();

    const { body } = await postShifts(admin, 'shifts', ['2027-04-03,09:00,17:00,0']);

    expect(body.changes).toMatchObject([{ action: 'changed', previous: { breakMinutes: 30 } }]);
    expect(await listOwnShifts(admin)).toMatchObject([{ breakMinutes: 0 }]);
  });

  test('an empty break keeps the stored one', async () => {
    const admin = await createAdminWithShift();

    await postShifts(admin, 'shifts', ['2027-04-03,09:00,17:00,']);

    expect(await listOwnShifts(admin)).toMatchObject([{ breakMinutes: 30 }]);
  });

  test('an overlap names the stored shift', async () => {
    const { body } = await postShifts(await createAdminWithShift(), 'shifts/preview', [
      '2027-04-03,09:00,18:00',
    ]);

    expect(body.errors[0].message).toContain('3 Apr 2027, 09:00–17:00');
  });
});

describe('without an address', () => {
  async function previewRow(row) {
    const { admin, company } = await createOrganization(server);
    await createSignedInMember(server, company, {
      displayName: 'Eva Pinto',
      employeeNumber: '007',
    });
    const lines = ['employee number,name,date,start,end', `${row},2027-04-03,9:00,17:00`];
    return (await postImport(admin, 'shifts/preview', lines)).body;
  }

  test.each([
    ['7,', 'Eva Pinto'],
    [',CAIO BRANDAO', 'Caio Brandão'],
  ])('the cells %s identify %s', async (row, memberName) => {
    expect((await previewRow(row)).changes).toMatchObject([{ memberName }]);
  });

  test.each([
    [',Eva Pinto', 'import_person_ambiguous'],
    ['8,', 'import_person_unknown'],
  ])('the cells %s are the error %s', async (row, expectedCode) => {
    expect(listErrorCodes(await previewRow(row))).toEqual([[2, expectedCode]]);
  });
});
