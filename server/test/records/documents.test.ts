import { readdir } from 'node:fs/promises';
import { createOrganization, overwriteCompany } from '@shiftlark/dev/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { selectOwnedFiles } from '../../src/db/queries/files';
import { runQueuedJobs } from '../../src/jobs/worker';
import { overwriteMember } from '../support/overwrite-member';
import { listAcrossPages, postRecord } from '../support/sample-records';
import { startTestServer } from '../support/server';
import { uploadPdf, uploadPhoto } from '../support/uploads';

const server = await startTestServer();
let company, admin, manager, employee, colleague, otherEmployee;

beforeEach(async () => {
  ({ company, admin, manager, employee, colleague, otherEmployee } =
    await createOrganization(server));
});

async function createDocument(values, member = employee) {
  const { body } = await postRecord('documents', admin, member, values);
  return { ...body, url: `/documents/${body.id}` };
}

async function listStoredPaths() {
  await runQueuedJobs(server.context);
  return (await readdir(server.environment.FILES_DIR, { recursive: true })).join();
}

describe('adding a document', () => {
  test('lets the employee read it and its file, but not edit it', async () => {
    const { url, path } = await createDocument({ category: 'ID', expiresOn: '2026-10-16' });

    expect((await employee.api.get(url)).body).toMatchObject({
      title: 'Passport',
      category: 'ID',
      memberName: 'Eva Pinto',
      uploadedByName: 'Ada Nunes',
      file: { path, mime: 'application/pdf' },
      expiry: { status: 'expiring', daysLeft: 10 },
      canEdit: false,
    });
    expect((await employee.api.get(`/files/${path}`)).status).toBe(200);
  });

  test.each([
    ['title', '  '],
    ['expiresOn', '2026-02-30'],
    ['path', 'missing.pdf'],
  ])('refuses the %s "%s"', async (field, value) => {
    const { status, body } = await postRecord('documents', manager, employee, { [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test("refuses another document's file", async () => {
    const { path } = await createDocument();
    const { body } = await postRecord('documents', admin, colleague, { path });
    expect(body.code).toBe('upload_not_found');
  });
});

describe('changing a document', () => {
  test('renaming keeps the other fields', async () => {
    const values = { category: 'ID', expiresOn: '2030-01-01' };
    const { url, path } = await createDocument(values);

    const { body } = await manager.api.patch(url, { title: 'Visa' });

    expect(body).toMatchObject({ ...values, title: 'Visa', path, canEdit: true });
  });

  test('null clears the expiry', async () => {
    const { url } = await createDocument({ expiresOn: '2030-01-01' });
    const { body } = await manager.api.patch(url, { expiresOn: null });
    expect(body).toMatchObject({ expiresOn: null, expiry: null });
  });

  test('its current path keeps the file', async () => {
    const { url, path } = await createDocument();

    expect((await manager.api.patch(url, { path })).status).toBe(200);
    expect(await listStoredPaths()).toContain(path);
  });

  test('a new path replaces the file and erases the previous one', async () => {
    const document = await createDocument();
    const path = await uploadPhoto(manager);

    const { body } = await manager.api.patch(document.url, { path });

    expect(body).toMatchObject({ path, uploadedByName: 'Marta Lopes' });
    expect((await employee.api.get(`/files/${path}`)).status).toBe(200);
    expect(await listStoredPaths()).not.toContain(document.path);
  });

  test("another member's upload is refused, and the file is kept", async () => {
    const { url, path } = await createDocument();

    const { body } = await manager.api.patch(url, { path: await uploadPdf(colleague) });

    expect(body.code).toBe('upload_not_found');
    expect((await employee.api.get(`/files/${path}`)).status).toBe(200);
  });

  test('concurrent replacements leave exactly one file', async () => {
    const { id, url } = await createDocument();
    const paths = await Promise.all(Array.from({ length: 4 }, () => uploadPdf(manager)));

    const responses = await Promise.all(paths.map((path) => manager.api.patch(url, { path })));

    const { path } = (await manager.api.get(url)).body;
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await selectOwnedFiles(server.context.db, 'document', [id])).toMatchObject([{ path }]);
  });
});

test('deleting a document erases its file', async () => {
  const { url, path } = await createDocument();

  await manager.api.delete(url);

  expect((await manager.api.get(url)).status).toBe(404);
  expect(await listStoredPaths()).not.toContain(path);
});

test('a document is read-only while the module is off', async () => {
  const { url } = await createDocument();
  await overwriteCompany(server, company, { modules: [] });
  expect((await manager.api.get(url)).body.canEdit).toBe(false);
});

describe('lists', () => {
  beforeEach(async () => {
    await createDocument({ title: 'Visa', expiresOn: '2026-10-01' });
    await createDocument({ title: 'contract' });
    await createDocument({ title: 'Badge', expiresOn: '2026-11-05' });
    await createDocument({ title: 'Passport', expiresOn: '2026-11-06' });
    await createDocument({ title: 'Permit', expiresOn: '2026-10-20' }, colleague);
    await createDocument({ title: 'Licence', expiresOn: '2026-10-10' }, otherEmployee);
  });

  const listTitles = (query) => listAcrossPages(manager, `/documents?${query}`, 'title');

  test("one member's documents are sorted by title, ignoring case", async () => {
    const titles = await listTitles(`memberId=${employee.id}`);
    expect(titles).toEqual(['Badge', 'contract', 'Passport', 'Visa']);
  });

  test('expiring covers the scope up to the lead days, by date', async () => {
    expect(await listTitles('expiring=true')).toEqual(['Visa', 'Permit', 'Badge']);
  });

  test("an inactive member's documents are listed only by memberId", async () => {
    await overwriteMember(server, colleague, { active: false });

    expect(await listTitles('expiring=true')).toEqual(['Visa', 'Badge']);
    expect(await listTitles(`memberId=${colleague.id}`)).toEqual(['Permit']);
  });

  test('summaries cover every active member in scope', async () => {
    await overwriteMember(server, colleague, { active: false });

    const { body } = await manager.api.get('/documents/summaries');

    expect(body.items).toMatchObject([
      {
        memberName: 'Eva Pinto',
        documentCount: 4,
        expiringCount: 1,
        expiredCount: 1,
      },
      { memberName: 'Marta Lopes', documentCount: 0 },
    ]);
  });
});

describe("a manager's own document", () => {
  test.each(['patch', 'delete'])('refuses their %s if an admin uploaded it', async (method) => {
    const { url } = await createDocument({}, manager);
    expect(await manager.api[method](url, {})).toMatchObject({
      status: 403,
      body: { code: 'own_record' },
    });
  });

  test('is editable only if they uploaded it', async () => {
    await createDocument({ title: 'Contract' }, manager);
    await postRecord('documents', manager, manager, { title: 'Passport' });
    expect((await manager.api.get(`/documents?memberId=${manager.id}`)).body.items).toMatchObject([
      { title: 'Contract', canEdit: false },
      { title: 'Passport', canEdit: true },
    ]);
  });
});
