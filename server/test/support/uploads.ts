import { randomUUID } from 'node:crypto';
import { createUploadForm } from '@shiftlark/dev/api-client';
import { createSampleImage, createSamplePdf } from '@shiftlark/dev/sample-files';
import { attachFiles } from '../../src/services/files/uploads';

export function uploadFile(member, content, fileName) {
  return member.api.post('/files', createUploadForm(content, fileName));
}

/** Returns the stored path. */
export async function uploadPhoto(member) {
  const { body } = await uploadFile(member, await createSampleImage(), 'photo.jpg');
  return body.path;
}

/** Returns the stored path. */
export async function uploadPdf(member) {
  const { body } = await uploadFile(member, await createSamplePdf(), 'receipt.pdf');
  return body.path;
}

/** Attaches `path` to a record of `member` without creating that record. */
export function attachUpload(server, member, path) {
  const owner = { ownerType: 'request', ownerId: randomUUID(), memberId: member.id };
  return attachFiles(server.context, { member }, { ...owner, field: 'attachments', paths: [path] });
}
