import {
  buildManualClock,
  buildSelfClock,
  listInconsistencies,
  postSelfClock,
  postUnlocatedClock,
  toOctoberInstant,
} from '../support/attendance';
import {
  allowEveryManager,
  allowEveryMember,
  allowScope,
  allowSupervisors,
  MODULE_GATED,
} from './expectations';

const AT = toOctoberInstant(6, '08:00');
const SUPERVISED_WRITE = { ...allowSupervisors(200), ...MODULE_GATED };

async function createClockUrl({ employee }) {
  return `/clock-events/${(await postSelfClock(employee, 'in', AT)).body.id}`;
}

async function createInconsistencyId({ employee }) {
  await postUnlocatedClock(employee, 'in', AT);
  return (await listInconsistencies(employee))[0].id;
}

export const cases = [
  {
    route: 'POST /clock-events',
    prepareRequest: ({ employee }) => ({ body: buildSelfClock(employee, 'in', AT) }),
    expected: { ...allowEveryMember(403), owner: 201 },
  },
  {
    route: 'POST /clock-events',
    prepareRequest: ({ employee }) => ({ body: buildManualClock(employee, 'in', AT) }),
    expected: { ...allowScope(201), owner: 403, ...MODULE_GATED },
  },
  {
    route: 'GET /clock-events',
    prepareRequest: ({ employee }) => ({ url: `/clock-events?memberId=${employee.id}` }),
    expected: allowScope(200),
  },
  {
    route: 'GET /clock-events/:id',
    prepareRequest: async (fixture) => ({ url: await createClockUrl(fixture) }),
    expected: allowScope(200),
  },
  {
    route: 'POST /clock-events/:id/void',
    prepareRequest: async (fixture) => ({
      url: `${await createClockUrl(fixture)}/void`,
      body: { reason: 'Wrong time' },
    }),
    expected: SUPERVISED_WRITE,
  },
  {
    route: 'POST /clock-events/:id/confirm',
    prepareRequest: async (fixture) => ({ url: `${await createClockUrl(fixture)}/confirm` }),
    expected: SUPERVISED_WRITE,
  },
  {
    route: 'GET /work-days',
    prepareRequest: ({ employee }) => ({
      url: `/work-days?memberId=${employee.id}&from=2026-10-01&to=2026-10-31`,
    }),
    expected: allowScope(200),
  },
  { route: 'GET /team-status', expected: allowEveryManager(200) },
  {
    route: 'GET /inconsistencies',
    prepareRequest: ({ employee }) => ({ url: `/inconsistencies?memberId=${employee.id}` }),
    expected: allowScope(200),
  },
  {
    route: 'GET /inconsistencies/:id',
    prepareRequest: async (fixture) => ({
      url: `/inconsistencies/${await createInconsistencyId(fixture)}`,
    }),
    expected: allowScope(200),
  },
  {
    route: 'POST /inconsistencies/:id/archive',
    prepareRequest: async (fixture) => ({
      url: `/inconsistencies/${await createInconsistencyId(fixture)}/archive`,
      body: { note: 'No signal in the cellar' },
    }),
    expected: SUPERVISED_WRITE,
  },
  {
    route: 'POST /inconsistencies/archive',
    prepareRequest: async (fixture) => ({
      body: { ids: [await createInconsistencyId(fixture)], note: 'No signal in the cellar' },
    }),
    expected: SUPERVISED_WRITE,
  },
];
