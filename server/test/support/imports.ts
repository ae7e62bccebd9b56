import { readFileSync } from 'node:fs';
import { createUploadForm } from '@shiftlark/dev/api-client';
import { createCompany, createSignedInMember } from '@shiftlark/dev/factories';

export function readFixture(fileName) {
  return readFileSync(new URL(`../imports/fixtures/${fileName}`, import.meta.url));
}

/** The only member of a new company. */
export async function createAdmin(server) {
  return createSignedInMember(server, await createCompany(server), { role: 'admin' });
}

/** Posts `content`, which is bytes or an array of lines, to `/imports/<path>`. */
export function postImport(member, path, content) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return member.api.post(`/imports/${path}`, createUploadForm(bytes, 'import'));
}

/** The other members of the admin's company, by name. */
export async function listColleagues(admin) {
  const { body } = await admin.api.get('/members');
  return body.items.filter(({ id }) => id !== admin.id);
}

export function listErrorCodes(report) {
  return report.errors.map(({ line, code }) => [line, code]);
}
