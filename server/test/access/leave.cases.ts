import { allowEveryManager, allowOwnAdmin, allowScope, MODULE_GATED } from './expectations';

function buildAdjustment(employee) {
  return { memberId: employee.id, year: 2026, days: 3, reason: 'Carry-over' };
}

export const cases = [
  {
    route: 'GET /members/:id/vacation-balance',
    prepareRequest: ({ employee }) => ({ url: `/members/${employee.id}/vacation-balance` }),
    expected: allowScope(200),
  },
  { route: 'GET /vacation-balances', expected: allowEveryManager(200) },
  {
    route: 'PUT /members/:id/vacation-allowance',
    prepareRequest: ({ employee }) => ({
      url: `/members/${employee.id}/vacation-allowance`,
      body: { days: 25 },
    }),
    expected: { ...allowOwnAdmin(200), ...MODULE_GATED },
  },
  {
    route: 'POST /vacation-adjustments',
    prepareRequest: ({ employee }) => ({ body: buildAdjustment(employee) }),
    expected: { ...allowOwnAdmin(201), ...MODULE_GATED },
  },
  {
    route: 'DELETE /vacation-adjustments/:id',
    prepareRequest: async ({ admin, employee }) => {
      const { body } = await admin.api.post('/vacation-adjustments', buildAdjustment(employee));
      return { url: `/vacation-adjustments/${body.id}` };
    },
    expected: { ...allowOwnAdmin(204), ...MODULE_GATED },
  },
  {
    route: 'GET /vacation-cost',
    prepareRequest: ({ employee }) => ({
      url: `/vacation-cost?memberId=${employee.id}&from=2026-06-08&to=2026-06-14`,
    }),
    expected: allowScope(200),
  },
  {
    route: 'GET /leave-calendar',
    prepareRequest: () => ({ url: '/leave-calendar?from=2026-06-01&to=2026-06-30' }),
    expected: allowEveryManager(200),
  },
];
