import { allowScope } from './expectations';

const PERIOD = 'from=2026-10-01&to=2026-10-01';
const FILTERED_PATHS = [
  '/timesheets',
  '/timesheets/summary',
  '/exports/payroll',
  '/exports/working-time',
];

export const cases = [
  ...FILTERED_PATHS.map((path) => ({
    route: `GET ${path}`,
    prepareRequest: ({ employee }) => ({ url: `${path}?${PERIOD}&memberId=${employee.id}` }),
    expected: allowScope(200),
  })),
  {
    route: 'GET /timesheets/:memberId',
    prepareRequest: ({ employee }) => ({ url: `/timesheets/${employee.id}?${PERIOD}` }),
    expected: allowScope(200),
  },
];
