import { randomUUID } from 'node:crypto';
import { EXPENSE, submitRequest } from '../support/requests';
import {
  allowEveryManager,
  allowEveryMember,
  allowScope,
  allowSupervisors,
  MODULE_GATED,
} from './expectations';

async function createRequestId({ employee }) {
  return (await submitRequest(employee, EXPENSE)).id;
}

function prepareAction(pathSuffix, body) {
  return async (fixture) => ({
    url: `/requests/${await createRequestId(fixture)}${pathSuffix}`,
    body,
  });
}

export const cases = [
  {
    route: 'POST /requests',
    prepareRequest: () => ({ body: { id: randomUUID(), ...EXPENSE } }),
    expected: { ...allowEveryMember(201), ...MODULE_GATED },
  },
  { route: 'GET /requests', expected: allowEveryMember(200) },
  { route: 'GET /requests/:id', prepareRequest: prepareAction(''), expected: allowScope(200) },
  {
    route: 'POST /requests/:id/approve',
    prepareRequest: prepareAction('/approve'),
    expected: { ...allowSupervisors(200), ...MODULE_GATED },
  },
  {
    // Scope and module refusals are results inside the 200 response.
    route: 'POST /requests/approve',
    prepareRequest: async (fixture) => ({ body: { ids: [await createRequestId(fixture)] } }),
    expected: allowEveryManager(200),
  },
  {
    route: 'POST /requests/:id/reject',
    prepareRequest: prepareAction('/reject', { reason: 'No receipt' }),
    expected: { ...allowSupervisors(200), ...MODULE_GATED },
  },
  {
    route: 'POST /requests/:id/withdraw',
    prepareRequest: prepareAction('/withdraw'),
    expected: { ...allowScope(200), manager: 403, admin: 403, ...MODULE_GATED },
  },
  {
    route: 'GET /comments',
    prepareRequest: async (fixture) => ({
      url: `/comments?targetType=request&targetId=${await createRequestId(fixture)}`,
    }),
    expected: allowScope(200),
  },
  {
    route: 'POST /comments',
    prepareRequest: async (fixture) => ({
      body: { targetType: 'request', targetId: await createRequestId(fixture), body: 'Taxi' },
    }),
    expected: { ...allowScope(201), ...MODULE_GATED },
  },
];
