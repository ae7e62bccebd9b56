import { createOrganization } from '@shiftlark/dev/factories';
import { MODULES } from '@shiftlark/domain/enums';
import { describe, expect, test } from 'vitest';
import { parseSettings } from '../../src/core/settings';
import { fetchAuditEntries } from '../support/people';
import { startTestServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { connectSocket } from '../support/socket';

const NEW_COMPANY = { name: 'Café Lua', timezone: 'Europe/Madrid', displayName: 'Ana Ruiz' };

const server = await startTestServer({
  environment: { COMPANY_CREATORS: 'example.test, @Partner.test, owner@mail.test' },
});

describe('creating a company', () => {
  test('makes the creator the admin of a company with default settings', async () => {
    const { api } = await signIn(server);
    const { status, body } = await api.post('/companies', NEW_COMPANY);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      member: { displayName: 'Ana Ruiz', role: 'admin' },
      company: {
        name: 'Café Lua',
        modules: MODULES,
        photoRequired: false,
        locationRequired: false,
      },
    });
  });

  test('concurrent requests create one membership', async () => {
    const { api } = await signIn(server);
    const responses = await Promise.all([1, 2, 3].map(() => api.post('/companies', NEW_COMPANY)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test.each([
    ['owner@mail.test', 201],
    ['ana@partner.test', 201],
    ['other@mail.test', 403],
    ['ana@notpartner.test', 403],
  ])('COMPANY_CREATORS answers %s with %i', async (email, expectedStatus) => {
    const { api } = await signIn(server, email);
    expect((await api.post('/companies', NEW_COMPANY)).status).toBe(expectedStatus);
  });

  test('an invalid COMPANY_CREATORS is named at startup', () => {
    expect(() => parseSettings({ ...server.environment, COMPANY_CREATORS: 'ana@' })).toThrow(
      'COMPANY_CREATORS: must list e-mail addresses or domains',
    );
  });
});

describe('changing the settings', async () => {
  const { admin, employee } = await createOrganization(server, { currency: 'GBP' });

  test('keeps the fields that are not sent', async () => {
    const { body } = await admin.api.patch('/company', { vacationAllowanceDays: 22.5 });
    expect(body).toMatchObject({ vacationAllowanceDays: 22.5, currency: 'GBP' });
  });

  test('accepts an empty change', async () => {
    expect((await admin.api.patch('/company', {})).status).toBe(200);
  });

  test('stores sets in order and without duplicates', async () => {
    const change = { modules: ['projects', 'clock', 'clock'], workingWeekdays: [6, 1, 1] };
    const { body } = await admin.api.patch('/company', change);
    expect(body).toMatchObject({ modules: ['clock', 'projects'], workingWeekdays: [1, 6] });
  });

  test.each([
    ['name', ' '],
    ['timezone', 'Mars/Olympus'],
    ['alertLeadDays', 1.5],
    ['retentionDays', 0],
    ['vacationAllowanceDays', 22.25],
    ['workingWeekdays', []],
  ])('refuses %s = %j', async (field, value) => {
    const { body } = await admin.api.patch('/company', { [field]: value });
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('reaches open apps', async () => {
    const { listPayloads } = await connectSocket(server, employee);
    await admin.api.patch('/company', { photoRequired: true });
    expect(await listPayloads('changed')).toContain('company');
  });

  test('audits only the fields that changed', async () => {
    const { admin } = await createOrganization(server);
    await admin.api.patch('/company', { alertLeadDays: 14, photoRequired: false });
    expect(await fetchAuditEntries(admin)).toMatchObject([
      { entityType: 'company', changes: [{ field: 'alertLeadDays', from: 30, to: 14 }] },
    ]);
  });
});
