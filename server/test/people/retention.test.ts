import { randomUUID } from 'node:crypto';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { DAY_MS } from '@shiftlark/domain/time/units';
import { expect, test } from 'vitest';
import { getCurrentInstant } from '../../src/core/context';
import { runJobCommand } from '../../src/jobs/command';
import { runQueuedJobs } from '../../src/jobs/worker';
import { startTestServer } from '../support/server';
import { uploadPhoto } from '../support/uploads';

const POSITION = { lat: 38.7, lng: -9.1, accuracyM: 12 };

const server = await startTestServer();

async function createClockWithPhoto(retentionDays) {
  const organization = await createOrganization(server, { retentionDays });
  const { employee } = organization;
  const { body: clock } = await employee.api.post('/clock-events', {
    ...POSITION,
    id: randomUUID(),
    memberId: employee.id,
    type: 'in',
    source: 'self',
    at: getCurrentInstant(server.context),
    photoPath: await uploadPhoto(employee),
  });
  const fetchClock = async () =>
    (await organization.admin.api.get(`/clock-events/${clock.id}`)).body;
  return { ...organization, clock, fetchClock };
}

async function runRetentionAfter(dayCount) {
  server.advanceTime(dayCount * DAY_MS);
  await runJobCommand(server.context, ['retention']);
}

test('erases the photo and position, and nothing else of the clock', async () => {
  const { clock, fetchClock } = await createClockWithPhoto(30);
  await runRetentionAfter(31);
  expect(await fetchClock()).toMatchObject({
    ...clock,
    lat: null,
    lng: null,
    accuracyM: null,
    photoPath: null,
  });
});

test("erases the photo's content", async () => {
  const { clock } = await createClockWithPhoto(30);
  await runRetentionAfter(31);
  await runQueuedJobs(server.context);
  await expect(server.context.fileStore.openFile(clock.photoPath)).rejects.toThrow();
});

test.each([30, null])(
  'keeps a 30-day-old clock when retentionDays is %s',
  async (retentionDays) => {
    await createClockWithPhoto(1);
    const { clock, fetchClock } = await createClockWithPhoto(retentionDays);
    await runRetentionAfter(30);
    expect(await fetchClock()).toMatchObject({ ...POSITION, photoPath: clock.photoPath });
  },
);

test('applies to former members', async () => {
  const { admin, employee, fetchClock } = await createClockWithPhoto(30);
  await admin.api.post(`/members/${employee.id}/deactivate`);
  await runRetentionAfter(31);
  expect((await fetchClock()).lat).toBeNull();
});

test('applies with the clock module off', async () => {
  const { company, fetchClock } = await createClockWithPhoto(30);
  await overwriteCompany(server, company, { modules: [] });
  await runRetentionAfter(31);
  expect((await fetchClock()).lat).toBeNull();
});
