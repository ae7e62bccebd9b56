import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@shiftlark/domain/schemas/common';
import { newTeamSchema, teamChangeSchema, teamSchema } from '@shiftlark/domain/schemas/teams';
import { defineRoute, type Route } from '../http/route';
import { changeTeam, createTeam, deleteTeam, getTeam, listTeams } from '../services/teams';

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/teams',
    summary: 'List the teams in scope, by name',
    access: 'manager',
    module: 'none',
    query: pageQuerySchema,
    response: createPageSchema(teamSchema),
    handler: ({ context, actor, query }) => listTeams(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/teams/:id',
    summary: 'Get a team',
    access: 'manager',
    module: 'none',
    params: idParamsSchema,
    response: teamSchema,
    handler: ({ context, actor, params }) => getTeam(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/teams',
    summary: 'Create a team',
    access: 'admin',
    module: 'none',
    body: newTeamSchema,
    response: teamSchema,
    status: 201,
    handler: ({ context, actor, body, language }) => createTeam(context, actor, body, language),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/teams/:id',
    summary: 'Rename a team or set its manager',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    body: teamChangeSchema,
    response: teamSchema,
    handler: ({ context, actor, params, body, language }) =>
      changeTeam(context, actor, { ...body, id: params.id }, language),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/teams/:id',
    summary: 'Delete a team, leaving its members without one',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params, language }) =>
      deleteTeam(context, actor, params.id, language),
  }),
];
