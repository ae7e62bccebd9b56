import { createApiClient } from '@shiftlark/dev/api-client';
import { createOrganization } from '@shiftlark/dev/factories';
import { createSampleImage, createSamplePdf } from '@shiftlark/dev/sample-files';
import { DAY_MS, MINUTE_MS } from '@shiftlark/domain/time/units';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { runJobCommand } from '../src/jobs/command';
import { runQueuedJobs } from '../src/jobs/worker';
import { startTestServer } from './support/server';
import { attachUpload, uploadFile, uploadPdf } from './support/uploads';

const server = await startTestServer();
const { employee, manager, colleague } = await createOrganization(server);
const anonymousApi = createApiClient(server.url);

const createPdfOfSize = async (sizeBytes) => Buffer.concat([await createSamplePdf()], sizeBytes);

async function runCleanup() {
  await runJobCommand(server.context, ['cleanup']);
  await runQueuedJobs(server.context);
}

describe('uploads', () => {
  test.each([
    [10_485_760, 201],
    [10_485_761, 413],
    [15_000_000, 413],
    [0, 422],
  ])('a file of %i bytes gets %i', async (sizeBytes, expectedStatus) => {
    const response = await uploadFile(employee, await createPdfOfSize(sizeBytes), 'scan.pdf');
    expect(response.status).toBe(expectedStatus);
  });

  test('a renamed file of another type is refused', async () => {
    const response = await uploadFile(employee, Buffer.from('<html></html>'), 'receipt.pdf');
    expect(response).toMatchObject({ status: 415, body: { code: 'file_type_unsupported' } });
  });

  test('the type and extension come from the content', async () => {
    const { body } = await uploadFile(employee, await createSampleImage('png'), 'Declaração.jpg');
    expect(body).toMatchObject({ mime: 'image/png', name: 'Declaração.png' });
  });

  test.each(['jpeg', 'png'])('a truncated %s is refused', async (format) => {
    const image = await createSampleImage(format);
    const { body } = await uploadFile(employee, image.subarray(0, image.length / 2), 'photo');
    expect(body.code).toBe('image_unreadable');
  });

  test('a stored photo is upright and has no EXIF position', async () => {
    const photo = await sharp(await createSampleImage())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 20/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body: file } = await uploadFile(employee, photo, 'photo.jpg');
    const { body: content } = await employee.api.get(`/files/${file.path}`);
    const { width, height, exif } = await sharp(content).metadata();
    expect({ width, height, exif }).toEqual({ width: 640, height: 480, exif: undefined });
  });
});

describe('ownership', () => {
  test("an unattached upload is hidden from the uploader's manager", async () => {
    expect((await manager.api.get(`/files/${await uploadPdf(employee)}`)).status).toBe(404);
  });

  test("someone else's upload cannot be attached", async () => {
    await expect(attachUpload(server, employee, await uploadPdf(colleague))).rejects.toThrow(
      'upload_not_found',
    );
  });

  test('an unattached upload is erased after a week', async () => {
    const path = await uploadPdf(employee);
    server.advanceTime(8 * DAY_MS);
    await runCleanup();
    await expect(server.context.fileStore.openFile(path)).rejects.toThrow('ENOENT');
  });

  test('an attached upload is kept after a week', async () => {
    const path = await uploadPdf(employee);
    await attachUpload(server, employee, path);
    server.advanceTime(8 * DAY_MS);
    await runCleanup();
    expect((await employee.api.get(`/files/${path}`)).status).toBe(200);
  });
});

describe('tickets', () => {
  async function createTicketUrl(member) {
    const { body } = await member.api.post(`/files/${await uploadPdf(member)}/ticket`);
    return body.url;
  }

  test('a ticket opens its file without a bearer token', async () => {
    const { headers } = await anonymousApi.get(await createTicketUrl(employee));
    expect(headers.get('content-type')).toBe('application/pdf');
  });

  test('a ticket opens no other file', async () => {
    const [, query] = (await createTicketUrl(employee)).split('?');
    expect((await anonymousApi.get(`/files/${await uploadPdf(employee)}?${query}`)).status).toBe(
      401,
    );
  });

  test('a ticket expires after five minutes', async () => {
    const url = await createTicketUrl(employee);
    server.advanceTime(5 * MINUTE_MS);
    expect((await anonymousApi.get(url)).status).toBe(401);
  });

  test('a ticket ends with its session', async () => {
    const { admin } = await createOrganization(server);
    const url = await createTicketUrl(admin);
    await admin.api.post('/auth/sign-out');
    expect((await anonymousApi.get(url)).status).toBe(401);
  });
});
