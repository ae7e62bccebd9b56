import { createUploadForm } from '@shiftlark/dev/api-client';
import { allowEveryAdmin, MODULE_GATED } from './expectations';

const createRequest = (text) => ({ body: createUploadForm(Buffer.from(text), 'import.csv') });

export const cases = [
  ...['POST /imports/people', 'POST /imports/people/preview'].map((route) => ({
    route,
    prepareRequest: () => createRequest('name,email\nRui Faria,rui@example.test'),
    expected: allowEveryAdmin(200),
  })),
  ...['POST /imports/shifts', 'POST /imports/shifts/preview'].map((route) => ({
    route,
    prepareRequest: ({ caller }) =>
      createRequest(`email,date,start,end\n${caller.email},2027-04-03,09:00,17:00`),
    expected: { ...allowEveryAdmin(200), ...MODULE_GATED },
  })),
  { route: 'GET /imports/people/template', expected: allowEveryAdmin(200) },
  { route: 'GET /imports/shifts/template', expected: allowEveryAdmin(200) },
];
