import { createSampleAlert } from '../support/sample-alerts';
import { allowEveryMember, allowScope } from './expectations';

export const cases = [
  { route: 'GET /alerts', expected: allowEveryMember(200) },
  {
    route: 'POST /alerts/:id/read',
    async prepareRequest({ server, employee }) {
      await createSampleAlert(server, employee, employee);
      const { body } = await employee.api.get('/alerts');
      return { url: `/alerts/${body.items[0].id}/read` };
    },
    expected: { ...allowScope(200), manager: 404, admin: 404 },
  },
  { route: 'POST /alerts/read-all', expected: allowEveryMember(204) },
  { route: 'GET /me/notification-preferences', expected: allowEveryMember(200) },
  {
    route: 'PATCH /me/notification-preferences',
    prepareRequest: () => ({ body: { reply: { email: false } } }),
    expected: allowEveryMember(200),
  },
];
