import { createRecordBody, postRecord } from '../support/sample-records';
import {
  allowEveryManager,
  allowOwnAdmin,
  allowScope,
  allowSupervisors,
  MODULE_GATED,
} from './expectations';

function listResourceCases(resource, allowWriters) {
  async function createRecordUrl({ admin, employee }) {
    const { body } = await postRecord(resource, admin, employee);
    return `/${resource}/${body.id}`;
  }

  return [
    {
      route: `GET /${resource}`,
      prepareRequest: ({ employee }) => ({ url: `/${resource}?memberId=${employee.id}` }),
      expected: allowScope(200),
    },
    {
      route: `GET /${resource}/:id`,
      prepareRequest: async (fixture) => ({ url: await createRecordUrl(fixture) }),
      expected: allowScope(200),
    },
    {
      route: `POST /${resource}`,
      prepareRequest: async ({ caller, employee }) => ({
        body: await createRecordBody(resource, caller, employee),
      }),
      expected: { ...allowWriters(201), ...MODULE_GATED },
    },
    {
      route: `PATCH /${resource}/:id`,
      prepareRequest: async (fixture) => ({ url: await createRecordUrl(fixture), body: {} }),
      expected: { ...allowWriters(200), ...MODULE_GATED },
    },
    {
      route: `DELETE /${resource}/:id`,
      prepareRequest: async (fixture) => ({ url: await createRecordUrl(fixture) }),
      expected: { ...allowWriters(204), ...MODULE_GATED },
    },
  ];
}

export const cases = [
  { route: 'GET /documents/summaries', expected: allowEveryManager(200) },
  ...listResourceCases('documents', allowSupervisors),
  ...listResourceCases('policies', allowOwnAdmin),
  ...listResourceCases('allocations', allowOwnAdmin),
];
