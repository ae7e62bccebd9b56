import { createHoliday, createShift, DAY_SHIFT } from '../support/schedule';
import {
  allowEveryAdmin,
  allowEveryManager,
  allowEveryMember,
  allowOwnAdmin,
  allowScope,
  allowSupervisors,
  MODULE_GATED,
} from './expectations';

const RANGE = { from: '2026-10-12', to: '2026-10-18' };

const BODY_BY_BULK_WRITE = {
  pattern: { ...RANGE, kind: 'rotation', days: [[DAY_SHIFT], []] },
  copy: { sourceWeek: '2026-10-12', targetWeeks: ['2026-10-19'] },
  clear: RANGE,
};

const bulkWriteCases = Object.entries(BODY_BY_BULK_WRITE).flatMap(([name, body]) =>
  [`POST /roster/${name}`, `POST /roster/${name}/preview`].map((route) => ({
    route,
    prepareRequest: ({ employee }) => ({ body: { ...body, memberIds: [employee.id] } }),
    expected: { ...allowSupervisors(200), ...MODULE_GATED },
  })),
);

async function createShiftUrl({ admin, employee }) {
  return `/shifts/${(await createShift(admin, employee)).id}`;
}

async function createHolidayUrl({ admin }) {
  return `/holidays/${(await createHoliday(admin, '2026-06-13')).id}`;
}

export const cases = [
  {
    route: 'GET /shifts',
    prepareRequest: ({ employee }) => ({
      url: `/shifts?${new URLSearchParams({ memberId: employee.id, ...RANGE })}`,
    }),
    expected: allowScope(200),
  },
  {
    route: 'POST /shifts',
    prepareRequest: ({ employee }) => ({
      body: { memberId: employee.id, date: RANGE.from, ...DAY_SHIFT },
    }),
    expected: { ...allowSupervisors(201), ...MODULE_GATED },
  },
  {
    route: 'PATCH /shifts/:id',
    prepareRequest: async (fixture) => ({
      url: await createShiftUrl(fixture),
      body: { end: '18:00' },
    }),
    expected: { ...allowSupervisors(200), ...MODULE_GATED },
  },
  {
    route: 'DELETE /shifts/:id',
    prepareRequest: async (fixture) => ({ url: await createShiftUrl(fixture) }),
    expected: { ...allowSupervisors(204), ...MODULE_GATED },
  },
  {
    route: 'GET /roster/week',
    prepareRequest: ({ employee }) => ({ url: `/roster/week?memberId=${employee.id}` }),
    expected: allowScope(200),
  },
  { route: 'GET /roster/team-week', expected: allowEveryManager(200) },
  ...bulkWriteCases,
  { route: 'GET /holidays', expected: allowEveryMember(200) },
  {
    route: 'POST /holidays',
    prepareRequest: () => ({ body: { date: '2026-06-13', name: 'Santo António' } }),
    expected: allowEveryAdmin(201),
  },
  {
    route: 'PATCH /holidays/:id',
    prepareRequest: async (fixture) => ({
      url: await createHolidayUrl(fixture),
      body: { name: 'Santo António' },
    }),
    expected: allowOwnAdmin(200),
  },
  {
    route: 'DELETE /holidays/:id',
    prepareRequest: async (fixture) => ({ url: await createHolidayUrl(fixture) }),
    expected: allowOwnAdmin(204),
  },
  {
    route: 'POST /holidays/fill',
    prepareRequest: () => ({ body: { country: 'PT', year: 2026 } }),
    expected: allowEveryAdmin(200),
  },
  { route: 'GET /holidays/countries', expected: allowEveryAdmin(200) },
  {
    route: 'GET /holidays/countries/:country/regions',
    prepareRequest: () => ({ url: '/holidays/countries/ES/regions' }),
    expected: allowEveryAdmin(200),
  },
];
