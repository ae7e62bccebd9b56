import { createApiClient } from '@shiftlark/dev/api-client';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { createHoliday, listAuditedChanges } from '../support/schedule';
import { startTestServer } from '../support/server';

const server = await startTestServer();
let admin;
beforeEach(async () => {
  admin = await createSignedInMember(server, await createCompany(server), { role: 'admin' });
});

const listHolidays = async () => (await admin.api.get('/holidays')).body.items;
const listHolidayDates = async () => (await listHolidays()).map(({ date }) => date);
const fillYear = (values) => admin.api.post('/holidays/fill', { year: 2026, ...values });

describe('editing holidays', () => {
  test('the list holds the current year, by date', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2026-01-01']) await createHoliday(admin, date);
    expect(await listHolidayDates()).toEqual(['2026-01-01', '2026-12-31']);
  });

  test('a second holiday on a date is refused with the first named', async () => {
    await createHoliday(admin, '2026-06-13', 'Santo António');
    const { body } = await admin.api.post('/holidays', { date: '2026-06-13', name: 'Fair' });
    expect(body.fields).toEqual({ date: 'This date is already a holiday: Santo António.' });
  });

  test('a holiday cannot be moved onto another', async () => {
    await createHoliday(admin, '2026-06-13');
    const { id } = await createHoliday(admin, '2026-06-24');
    expect((await admin.api.patch(`/holidays/${id}`, { date: '2026-06-13' })).status).toBe(422);
  });

  test('a new name is saved and audited', async () => {
    const holiday = await createHoliday(admin, '2026-06-24', 'Fair');
    await admin.api.patch(`/holidays/${holiday.id}`, { name: 'São João' });
    expect(await listHolidays()).toEqual([{ ...holiday, name: 'São João' }]);
    expect(await listAuditedChanges(server, holiday.id, 'updated')).toEqual([
      { field: 'name', from: 'Fair', to: 'São João' },
    ]);
  });

  test('a holiday can be removed', async () => {
    const { id } = await createHoliday(admin, '2026-06-24');
    await admin.api.delete(`/holidays/${id}`);
    expect(await listHolidays()).toEqual([]);
  });
});

describe('filling a year', () => {
  test("adds a country's public holidays", async () => {
    expect((await fillYear({ country: 'PT' })).body).toEqual({ addedCount: 13, existingCount: 0 });
    expect(await listHolidayDates()).toContain('2026-06-10');
  });

  test('a second time adds nothing', async () => {
    await fillYear({ country: 'PT' });
    expect((await fillYear({ country: 'PT' })).body).toEqual({ addedCount: 0, existingCount: 13 });
  });

  test('keeps the name of an existing holiday', async () => {
    const holiday = await createHoliday(admin, '2026-12-25', 'Closed');
    await fillYear({ country: 'PT' });
    expect(await listHolidays()).toContainEqual(holiday);
  });

  test.each([
    ['ES', 'MD', '2026-05-02'],
    ['DE', 'BY.A', '2026-08-08'],
  ])('%s %s adds the regional holiday of %s', async (country, region, date) => {
    await fillYear({ country });
    expect(await listHolidayDates()).not.toContain(date);
    await fillYear({ country, region });
    expect(await listHolidayDates()).toContain(date);
  });

  test('adds the holidays of a lunar calendar', async () => {
    await fillYear({ country: 'SG' });
    expect(await listHolidayDates()).toContain('2026-02-17');
  });

  test('adds every day of a long holiday, but not its eve', async () => {
    await fillYear({ country: 'TR' });
    const marchDates = (await listHolidayDates()).filter((date) => date.startsWith('2026-03'));
    expect(marchDates).toEqual(['2026-03-20', '2026-03-21', '2026-03-22']);
  });

  test.each([
    [{ country: 'ZZ' }, 'country'],
    [{ country: 'ES', region: 'BY' }, 'region'],
    [{ country: 'PT', year: 20260 }, 'year'],
  ])('%o is refused', async (values, expectedField) => {
    expect(Object.keys((await fillYear(values)).body.fields)).toEqual([expectedField]);
  });
});

describe('countries and regions', () => {
  test.each([
    ['en', 'Poland'],
    ['pt', 'Polónia'],
    ['es', 'Polonia'],
  ])('countries are named in %s', async (language, name) => {
    const { body } = await createApiClient(server.url, admin.token, language).get(
      '/holidays/countries',
    );
    expect(body.items).toContainEqual({ code: 'PL', name });
  });

  test('regions have the code that a fill takes', async () => {
    const { body } = await admin.api.get('/holidays/countries/ES/regions');
    expect(body.items).toContainEqual({ code: 'GA', name: 'Galicia' });
  });

  test('a country without regions has an empty list', async () => {
    expect((await admin.api.get('/holidays/countries/LU/regions')).body.items).toEqual([]);
  });
});
