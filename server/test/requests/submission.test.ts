import { randomUUID } from 'node:crypto';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { listAlerts } from '../support/alerts';
import {
  ABSENCE,
  createApprovedRequest,
  EXPENSE,
  listRequestIds,
  matchFieldError,
  postRequest,
  submitRequest,
  VACATION,
} from '../support/requests';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';
import { uploadPdf } from '../support/uploads';

const server = await startTestServer();
let company, admin, manager, employee, colleague;
beforeEach(async () => {
  ({ company, admin, manager, employee, colleague } = await createOrganization(server));
});

function uploadPdfs(member, fileCount) {
  return Promise.all(Array.from({ length: fileCount }, () => uploadPdf(member)));
}

describe('amounts', () => {
  test.each([
    ['0.01', '0.01'],
    ['42,5', '42.50'],
    ['100000', '100000.00'],
  ])('%s is stored as %s', async (amount, expected) => {
    const request = await submitRequest(employee, { type: 'allowance', amount });
    expect(request).toMatchObject({ amount: expected, status: 'pending' });
  });

  test.each([
    [undefined, 'required'],
    ['0', 'greater than 0'],
    ['-5', 'greater than 0'],
    ['100000.01', 'more than 100000'],
    ['42.505', 'two decimals'],
    ['1e3', 'such as 42.50'],
  ])('%s is refused with its cause', async (amount, expectedCause) => {
    const { body } = await postRequest(employee, { ...EXPENSE, amount });
    expect(body.fields.amount).toContain(expectedCause);
  });

  test.each([
    [undefined, 'EUR'],
    ['gbp', 'GBP'],
  ])('the currency %s is stored as %s', async (currency, expected) => {
    expect((await submitRequest(employee, { ...EXPENSE, currency })).currency).toBe(expected);
  });
});

describe('fields', () => {
  test.each([
    ['an end before the start', { ...VACATION, endDate: '2026-12-13' }, 'endDate'],
    ['leave without a start', { ...ABSENCE, startDate: undefined }, 'startDate'],
    ['30 February', { ...ABSENCE, startDate: '2026-02-30' }, 'startDate'],
    ['leave of over two years', { ...ABSENCE, endDate: '2028-10-06' }, 'endDate'],
    ['`other` with a reason of spaces', { type: 'other', reason: '  ' }, 'reason'],
    ['a justification without a link', { type: 'justification' }, 'linkedRequestId'],
    ['an unknown type', { type: 'raise' }, 'type'],
  ])('%s is refused', async (_, fields, expectedField) => {
    const { body } = await postRequest(employee, fields);
    expect(Object.keys(body.fields)).toEqual([expectedField]);
  });

  test('a one-day absence in the past needs no reason', async () => {
    const dates = { startDate: '2026-09-01', endDate: '2026-09-01' };
    const request = await submitRequest(employee, { type: 'absence', ...dates });
    expect(request).toMatchObject({ ...dates, reason: '' });
  });

  test("another type's fields and the server's own are ignored", async () => {
    const fields = { ...ABSENCE, amount: '10', status: 'approved', memberId: colleague.id };
    const request = await submitRequest(employee, fields);
    expect(request).toMatchObject({ amount: null, status: 'pending', memberId: employee.id });
  });

  test.each([
    ['expenses', EXPENSE, 201],
    ['expenses', ABSENCE, 403],
    ['requests', EXPENSE, 403],
    ['requests', ABSENCE, 201],
  ])('with only the %s module on, %o gets %i', async (module, fields, expectedStatus) => {
    await overwriteCompany(server, company, { modules: [module] });
    expect((await postRequest(employee, fields)).status).toBe(expectedStatus);
  });
});

describe('attachments', () => {
  test('five are accepted', async () => {
    const attachments = await uploadPdfs(employee, 5);
    const request = await submitRequest(employee, { ...EXPENSE, attachments });
    expect(request.attachments.map(({ path }) => path).sort()).toEqual(attachments.sort());
  });

  test('a sixth is refused', async () => {
    const attachments = await uploadPdfs(employee, 6);
    const { body } = await postRequest(employee, { ...EXPENSE, attachments });
    expect(body.fields).toEqual({ attachments: 'Choose at most 5.' });
  });

  test("someone else's upload is refused, and no request is stored", async () => {
    const attachments = await uploadPdfs(colleague, 1);
    const response = await postRequest(employee, { ...EXPENSE, attachments });
    expect(response).toMatchObject(matchFieldError('attachments', 'upload_not_found'));
    expect(await listRequestIds(employee)).toEqual([]);
  });

  test('the manager can open one', async () => {
    const path = await uploadPdf(employee);
    await submitRequest(employee, { ...EXPENSE, attachments: [path] });
    expect((await manager.api.get(`/files/${path}`)).status).toBe(200);
  });
});

describe('retries', () => {
  test('concurrent retries create one request and one alert', async () => {
    const fields = { ...EXPENSE, id: randomUUID(), attachments: await uploadPdfs(employee, 2) };
    await Promise.all(Array.from({ length: 5 }, () => submitRequest(employee, fields)));
    expect(await listRequestIds(employee)).toEqual([fields.id]);
    expect(await listAlerts(manager)).toHaveLength(1);
  });

  test('the retry of a vacation that was approved meanwhile returns it', async () => {
    const { id } = await createApprovedRequest(employee, manager, VACATION);
    expect((await submitRequest(employee, { ...VACATION, id })).status).toBe('approved');
  });

  test('a retry with edited content is refused', async () => {
    const { id } = await submitRequest(employee, EXPENSE);
    const response = await postRequest(employee, { ...EXPENSE, id, amount: '24.50' });
    expect(response).toMatchObject({ status: 409, body: { code: 'request_already_sent' } });
  });

  test("the id of someone else's request is refused", async () => {
    const { id } = await submitRequest(employee, EXPENSE);
    const response = await postRequest(manager, { ...EXPENSE, id });
    expect(response).toMatchObject(matchFieldError('id', 'invalid_value'));
  });
});

describe('notifications', () => {
  test('the manager alone is alerted', async () => {
    const { id } = await submitRequest(employee, EXPENSE);
    const params = { memberName: 'Eva Pinto', requestType: 'expense' };
    expect(await listAlerts(manager)).toMatchObject([
      { kind: 'request_new', targetId: id, params },
    ]);
    expect(await listAlerts(admin)).toEqual([]);
  });

  test('the admins are alerted for a member without a manager', async () => {
    const { id } = await submitRequest(manager, EXPENSE);
    expect(await listAlerts(admin)).toMatchObject([{ targetId: id }]);
  });

  test('only the apps in scope refetch', async () => {
    const managerSocket = await connectSocket(server, manager);
    const colleagueSocket = await connectSocket(server, colleague);
    await submitRequest(employee, VACATION);
    expect(await managerSocket.listPayloads('changed')).toEqual(['requests', 'vacationBalances']);
    expect(await colleagueSocket.listEvents()).toEqual([]);
  });
});
