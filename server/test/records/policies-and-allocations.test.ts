import { createOrganization } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { listAcrossPages, postRecord } from '../support/sample-records';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let admin, manager, employee, colleague, otherEmployee;

beforeEach(async () => {
  ({ admin, manager, employee, colleague, otherEmployee } = await createOrganization(server));
});

const postPolicy = (values, member = employee) => postRecord('policies', admin, member, values);
const postAllocation = (values, member = employee) =>
  postRecord('allocations', admin, member, values);

test.each([
  ['policies', { insurer: ' ' }, 'This is required.'],
  ['policies', { expiresOn: '31/12/2027' }, 'Choose a valid date.'],
  ['allocations', { percent: 0 }, 'Enter 1 or more.'],
  ['allocations', { percent: 101 }, 'Enter 100 or less.'],
  ['allocations', { percent: 12.5 }, 'Enter a whole number, such as 50.'],
  ['allocations', { to: '2026-09-30' }, 'The end date cannot be before the start date.'],
])('POST /%s refuses %j', async (resource, values, message) => {
  const { status, body } = await postRecord(resource, admin, employee, values);
  expect([status, body.fields]).toEqual([422, { [Object.keys(values)[0]]: message }]);
});

describe('policies', () => {
  beforeEach(async () => {
    await postPolicy({ insurer: 'Own', expiresOn: '2027-03-01' });
    await postPolicy({ insurer: 'Team', expiresOn: '2027-02-01' }, colleague);
    await postPolicy({ insurer: 'Other team', expiresOn: '2027-01-01' }, otherEmployee);
  });

  const listInsurers = (member, url = '/policies') => listAcrossPages(member, url, 'insurer');

  test("are listed within the viewer's scope, by expiry date", async () => {
    expect(await listInsurers(employee)).toEqual(['Own']);
    expect(await listInsurers(manager)).toEqual(['Team', 'Own']);
    expect(await listInsurers(admin)).toEqual(['Other team', 'Team', 'Own']);
  });

  test("can be searched by the member's name", async () => {
    expect(await listInsurers(admin, '/policies?search=brandao')).toEqual(['Team']);
  });

  test('of one member are listed with the expired ones last', async () => {
    await postPolicy({ insurer: 'Expired', expiresOn: '2026-01-31' });
    expect(await listInsurers(employee, `/policies?memberId=${employee.id}`)).toEqual([
      'Own',
      'Expired',
    ]);
  });

  test('can be searched by insurer, within scope', async () => {
    expect(await listInsurers(manager, '/policies?search=TEAM')).toEqual(['Team']);
  });

  test("expire by the company's date", async () => {
    server.setTime('2026-10-06T23:30:00Z');
    const { body } = await postPolicy({ expiresOn: '2026-10-06' });
    expect(body.expiry).toEqual({ status: 'expired', daysLeft: -1 });
  });
});

describe('allocations', () => {
  test('a total above 100% is saved, with its peak', async () => {
    await postAllocation({ percent: 60, from: '2026-11-01' });

    const { status, body } = await postAllocation({ percent: 70, from: '2026-10-01' });

    expect(status).toBe(201);
    expect(body.peak).toEqual({ percent: 130, date: '2026-11-01', isOverallocated: true });
  });

  test("a list's peaks count other pages, but not other members", async () => {
    await postAllocation({ percent: 60, to: '2026-12-03' });
    await postAllocation({ percent: 50, to: '2026-12-02' }, colleague);
    await postAllocation({ percent: 30, to: '2026-12-01' });

    const peaks = await listAcrossPages(admin, '/allocations', 'peak');

    expect(peaks.map((peak) => peak.percent)).toEqual([90, 50, 90]);
  });

  test('are listed with open-ended ones first and ended ones last', async () => {
    await postAllocation({ projectName: 'Ended', from: '2026-09-01', to: '2026-09-30' });
    await postAllocation({ projectName: 'Open', from: '2026-01-01' });
    await postAllocation({ projectName: 'Current', from: '2026-08-01', to: '2026-12-31' });

    expect(await listAcrossPages(admin, '/allocations', 'projectName')).toEqual([
      'Open',
      'Current',
      'Ended',
    ]);
  });

  test('ending an allocation before the overlap clears the warning', async () => {
    await postAllocation({ from: '2026-11-01' });
    const { id } = (await postAllocation({ from: '2026-10-01' })).body;

    const { body } = await admin.api.patch(`/allocations/${id}`, { to: '2026-10-05' });

    expect(body).toMatchObject({ status: 'ended', peak: { percent: 60, isOverallocated: false } });
  });

  test('a start after the stored end is refused', async () => {
    const { id } = (await postAllocation({ to: '2026-10-31' })).body;
    const { status, body } = await admin.api.patch(`/allocations/${id}`, { from: '2026-11-01' });
    expect([status, body.code]).toEqual([422, 'end_before_start']);
  });
});
