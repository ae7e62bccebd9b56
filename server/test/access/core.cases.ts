import { createUploadForm } from '@shiftlark/dev/api-client';
import { createSamplePdf } from '@shiftlark/dev/sample-files';
import { requestCode } from '../support/sign-in';
import { attachUpload, uploadPdf } from '../support/uploads';
import { allowEveryMember, allowPublic, allowScope } from './expectations';

async function createAttachedFileUrl({ server, employee }) {
  const path = await uploadPdf(employee);
  await attachUpload(server, employee, path);
  return `/files/${path}`;
}

export const cases = [
  { route: 'GET /health', expected: allowPublic(200) },
  { route: 'GET /openapi.json', expected: allowPublic(200) },
  {
    route: 'POST /auth/otp/request',
    prepareRequest: ({ employee }) => ({ body: { email: employee.email } }),
    expected: allowPublic(204),
  },
  {
    route: 'POST /auth/otp/verify',
    prepareRequest: async ({ server, employee: { email } }) => ({
      body: { email, code: await requestCode(server, email) },
    }),
    expected: allowPublic(200),
  },
  { route: 'POST /auth/sign-out', expected: allowEveryMember(204) },
  { route: 'POST /auth/sign-out-everywhere', expected: allowEveryMember(204) },
  { route: 'GET /me', expected: allowEveryMember(200) },
  { route: 'GET /me/badge-counts', expected: allowEveryMember(200) },
  {
    route: 'PUT /me/language',
    prepareRequest: () => ({ body: { language: 'pt' } }),
    expected: allowEveryMember(204),
  },
  {
    route: 'PUT /me/push-token',
    prepareRequest: ({ caller }) => ({ body: { token: caller.id } }),
    expected: allowEveryMember(204),
  },
  { route: 'GET /members', expected: allowEveryMember(200) },
  {
    route: 'GET /members/:id',
    prepareRequest: ({ employee }) => ({ url: `/members/${employee.id}` }),
    expected: allowScope(200),
  },
  {
    route: 'POST /files',
    prepareRequest: async () => ({
      body: createUploadForm(await createSamplePdf(), 'receipt.pdf'),
    }),
    expected: allowEveryMember(201),
  },
  {
    route: 'GET /files/:path',
    prepareRequest: async (fixture) => ({ url: await createAttachedFileUrl(fixture) }),
    expected: allowScope(200),
  },
  {
    route: 'POST /files/:path/ticket',
    prepareRequest: async (fixture) => ({ url: `${await createAttachedFileUrl(fixture)}/ticket` }),
    expected: allowScope(200),
  },
];
