import { overwriteCompany } from '@shiftlark/dev/factories';
import { expect, test } from 'vitest';
import {
  createRecentOrganization,
  getWorkedMinutes,
  postSelfClock,
  seedApprovedLeave,
  seedShift,
  toOctoberInstant,
} from '../support/attendance';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function createNightWorker(values = {}) {
  const organization = await createRecentOrganization(server, values);
  await postSelfClock(organization.employee, 'in', toOctoberInstant(5, '22:00'));
  await postSelfClock(organization.employee, 'out', toOctoberInstant(6, '06:00:20'));
  return organization;
}

test('a range that ends on the date of a night includes its out, in exact seconds', async () => {
  const { employee } = await createNightWorker();

  const { body } = await employee.api.get('/work-days?from=2026-10-05&to=2026-10-05');

  expect(body.items).toMatchObject([{ workedMinutes: 480, workedSeconds: 28_820 }]);
});

test('a range that starts after the date of a night excludes its out', async () => {
  const { employee } = await createNightWorker();

  expect((await employee.api.get('/work-days?from=2026-10-06&to=2026-10-06')).body.items).toEqual(
    [],
  );
});

test.each([
  ['Pacific/Kiritimati', '2026-10-06'],
  ['Pacific/Pago_Pago', '2026-10-05'],
])('in %s the same clocks count on %s', async (timezone, date) => {
  const { employee } = await createNightWorker({ timezone });

  expect(await getWorkedMinutes(employee)).toEqual({ [date]: 480 });
});

test("changing the company's zone re-dates nothing", async () => {
  const { company, employee } = await createNightWorker();

  await overwriteCompany(server, company, { timezone: 'Asia/Tokyo' });

  expect(await getWorkedMinutes(employee)).toEqual({ '2026-10-05': 480 });
});

test('a day carries its shifts, scheduled time and leave', async () => {
  const { employee } = await createRecentOrganization(server);
  await seedShift(server, employee, { breakMinutes: 60 });
  await seedApprovedLeave(server, employee, {
    type: 'vacation',
    startDate: '2026-10-07',
    endDate: '2026-10-07',
  });

  const { body } = await employee.api.get('/work-days?from=2026-10-01&to=2026-10-31');

  expect(body.items).toMatchObject([
    { date: '2026-10-06', scheduledMinutes: 480, shifts: [{ start: '09:00' }], leaveType: null },
    { date: '2026-10-07', scheduledMinutes: 0, leaveType: 'vacation' },
  ]);
});

test('a range of more than a year is refused', async () => {
  const { employee } = await createRecentOrganization(server);

  expect((await employee.api.get('/work-days?from=2025-01-01&to=2026-10-31')).status).toBe(422);
});

test('clocks are paged newest first, each with its work day', async () => {
  const { employee } = await createNightWorker();

  const first = (await employee.api.get('/clock-events?limit=1')).body;
  const second = (await employee.api.get(`/clock-events?limit=1&cursor=${first.nextCursor}`)).body;

  expect(first.items).toMatchObject([{ type: 'out', workDate: '2026-10-05' }]);
  expect(second).toMatchObject({ items: [{ type: 'in' }], nextCursor: null });
});

test('clocks are filtered by calendar date', async () => {
  const { employee } = await createNightWorker();

  const { body } = await employee.api.get('/clock-events?from=2026-10-05&to=2026-10-05');

  expect(body.items).toMatchObject([{ type: 'in' }]);
});
