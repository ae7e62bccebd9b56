import { createInviteBody, inviteMember } from '../support/people';
import {
  allowEveryAdmin,
  allowEveryManager,
  allowEveryMember,
  allowOwnAdmin,
  allowSupervisors,
} from './expectations';

const createInviteUrl = async ({ admin }) => `/invites/${(await inviteMember(admin)).id}`;

export const cases = [
  {
    // Every persona is already a member.
    route: 'POST /companies',
    prepareRequest: () => ({ body: { name: 'Café', timezone: 'UTC', displayName: 'Ana' } }),
    expected: allowEveryMember(409),
  },
  {
    // The code is for another address.
    route: 'POST /invites/accept',
    prepareRequest: async ({ admin }) => ({ body: { code: (await inviteMember(admin)).code } }),
    expected: allowEveryMember(422),
  },
  {
    route: 'PATCH /company',
    prepareRequest: () => ({ body: { photoRequired: true } }),
    expected: allowEveryAdmin(200),
  },
  { route: 'GET /company/counts', expected: allowEveryAdmin(200) },
  { route: 'GET /currencies', expected: allowEveryMember(200) },
  { route: 'GET /teams', expected: allowEveryManager(200) },
  {
    route: 'GET /teams/:id',
    prepareRequest: ({ team }) => ({ url: `/teams/${team.id}` }),
    expected: allowSupervisors(200),
  },
  {
    route: 'POST /teams',
    prepareRequest: () => ({ body: { name: 'Bar' } }),
    expected: allowEveryAdmin(201),
  },
  {
    route: 'PATCH /teams/:id',
    prepareRequest: ({ team }) => ({ url: `/teams/${team.id}`, body: { name: 'Bar' } }),
    expected: allowOwnAdmin(200),
  },
  {
    route: 'DELETE /teams/:id',
    prepareRequest: ({ team }) => ({ url: `/teams/${team.id}` }),
    expected: allowOwnAdmin(204),
  },
  { route: 'GET /invites', expected: allowEveryAdmin(200) },
  {
    route: 'POST /invites',
    prepareRequest: () => ({ body: createInviteBody() }),
    expected: allowEveryAdmin(201),
  },
  {
    route: 'POST /invites/:id/resend',
    prepareRequest: async (fixture) => ({ url: `${await createInviteUrl(fixture)}/resend` }),
    expected: allowOwnAdmin(200),
  },
  {
    route: 'DELETE /invites/:id',
    prepareRequest: async (fixture) => ({ url: await createInviteUrl(fixture) }),
    expected: allowOwnAdmin(204),
  },
  {
    route: 'PATCH /members/:id',
    prepareRequest: ({ employee }) => ({ url: `/members/${employee.id}`, body: { role: 'admin' } }),
    expected: allowOwnAdmin(200),
  },
  {
    route: 'POST /members/:id/deactivate',
    prepareRequest: ({ employee }) => ({ url: `/members/${employee.id}/deactivate` }),
    expected: allowOwnAdmin(200),
  },
  {
    route: 'POST /members/:id/reactivate',
    prepareRequest: ({ employee }) => ({ url: `/members/${employee.id}/reactivate` }),
    expected: allowOwnAdmin(200),
  },
  { route: 'GET /audit-entries', expected: allowEveryAdmin(200) },
  { route: 'GET /me/data', expected: allowEveryMember(200) },
  // `admin` is the last admin of a company with other users.
  { route: 'DELETE /me', expected: { ...allowEveryMember(204), admin: 409 } },
];
