import { overwriteCompany } from '@shiftlark/dev/factories';
import { describe, expect, test } from 'vitest';
import {
  buildSelfClock,
  createRecentOrganization,
  listOpenLabels,
  listStoredClocks,
  postSelfClock,
  postUnlocatedClock,
  toOctoberInstant,
} from '../support/attendance';
import { startTestServer } from '../support/server';
import { uploadPdf, uploadPhoto } from '../support/uploads';

const server = await startTestServer();

const NOW = toOctoberInstant(6, '09:00');

describe('duplicates and replays', () => {
  test('twenty identical clocks at once store one event', async () => {
    const { employee } = await createRecentOrganization(server);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postSelfClock(employee, 'in', NOW)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await listStoredClocks(employee)).toHaveLength(1);
  });

  test('twenty replays of one id at once all get the stored event', async () => {
    const { employee } = await createRecentOrganization(server);
    const clock = buildSelfClock(employee, 'in', NOW);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => employee.api.post('/clock-events', clock)),
    );

    expect(responses.map(({ body }) => body)).toEqual(Array(20).fill(responses[0].body));
    expect(await listStoredClocks(employee)).toMatchObject([clock]);
  });

  test('a replay succeeds although a photo became required', async () => {
    const { company, employee } = await createRecentOrganization(server);
    const { body: stored } = await postSelfClock(employee, 'in', NOW);
    await overwriteCompany(server, company, { photoRequired: true });

    expect((await postSelfClock(employee, 'in', NOW, { id: stored.id })).body).toEqual(stored);
  });

  test("another member's id is refused without revealing their clock", async () => {
    const { employee, colleague } = await createRecentOrganization(server);
    const { body: stored } = await postSelfClock(employee, 'in', NOW);

    const response = await postSelfClock(colleague, 'in', NOW, { id: stored.id });

    expect(response).toMatchObject({ status: 422, body: { code: 'clock_id_taken' } });
  });

  test.each([
    ['out', '09:01:00', 409],
    ['in', '08:59:00', 409],
    ['out', '09:01:00.001', 201],
    ['in', '08:58:59.999', 201],
  ])('after an in at 09:00, an %s at %s gets %i', async (type, time, status) => {
    const { employee } = await createRecentOrganization(server);
    await postSelfClock(employee, 'in', NOW);

    expect((await postSelfClock(employee, type, toOctoberInstant(6, time))).status).toBe(status);
  });

  test("one person's queued clock never posts as the next person's", async () => {
    const { employee, manager } = await createRecentOrganization(server);

    const response = await manager.api.post('/clock-events', buildSelfClock(employee, 'in', NOW));

    expect(response).toMatchObject({ status: 403, body: { code: 'clock_member_mismatch' } });
  });
});

describe('requirements', () => {
  test.each([
    ['photoPath', { photoRequired: true }, {}],
    ['photoPath', {}, { photoPath: 'missing.jpg' }],
    ['lat', { locationRequired: true }, { lat: null, lng: null }],
    ['lat', {}, { lat: 91 }],
    ['lng', {}, { lng: null }],
    ['at', {}, { at: toOctoberInstant(7, '09:00:01') }],
    ['at', {}, { at: '2026-10-06 09:00' }],
    ['source', {}, { source: 'kiosk' }],
  ])('%s is refused with settings %j and input %j', async (field, settings, values) => {
    const { employee } = await createRecentOrganization(server, settings);

    const { status, body } = await postSelfClock(employee, 'in', NOW, values);

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect(await listStoredClocks(employee)).toEqual([]);
  });

  test.each([toOctoberInstant(7, '09:00'), '1970-01-01T00:00:00.000Z'])(
    'a clock dated %s keeps its time',
    async (at) => {
      const { employee } = await createRecentOrganization(server);

      await postUnlocatedClock(employee, 'in', at);

      expect(await listStoredClocks(employee)).toMatchObject([{ at }]);
    },
  );

  test('latitude and longitude 0 are a position', async () => {
    const { employee } = await createRecentOrganization(server, { locationRequired: true });

    expect((await postSelfClock(employee, 'in', NOW, { lat: 0, lng: 0 })).status).toBe(201);
  });

  test('a PDF is not a photo', async () => {
    const { employee } = await createRecentOrganization(server, { photoRequired: true });

    const { body } = await postSelfClock(employee, 'in', NOW, {
      photoPath: await uploadPdf(employee),
    });

    expect(body.code).toBe('clock_photo_not_image');
  });

  test('a photo serves one clock only', async () => {
    const { employee } = await createRecentOrganization(server, { photoRequired: true });
    const photoPath = await uploadPhoto(employee);
    await postSelfClock(employee, 'in', toOctoberInstant(6, '08:00'), { photoPath });

    expect((await postSelfClock(employee, 'out', NOW, { photoPath })).body.code).toBe(
      'upload_not_found',
    );
  });
});

describe('a clock without a position', () => {
  test('raises one location_missing for a night, at once', async () => {
    const { employee, manager } = await createRecentOrganization(server);

    await postUnlocatedClock(employee, 'in', toOctoberInstant(5, '22:00'));
    await postUnlocatedClock(employee, 'out', toOctoberInstant(6, '06:00'));

    expect(await listOpenLabels(manager)).toEqual(['2026-10-05 location_missing']);
  });

  test('moves its item to the right work day when the in arrives after the out', async () => {
    const { employee, manager } = await createRecentOrganization(server);

    await postUnlocatedClock(employee, 'out', toOctoberInstant(6, '06:00'));
    await postUnlocatedClock(employee, 'in', toOctoberInstant(5, '22:00'));

    expect(await listOpenLabels(manager)).toEqual(['2026-10-05 location_missing']);
  });
});
