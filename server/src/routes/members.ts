import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  deactivationSchema,
  memberChangeSchema,
  memberQuerySchema,
  memberSchema,
} from '@shiftlark/domain/schemas/members';
import { defineRoute, type Route } from '../http/route';
import { changeMember, deactivateMember, getMember, listMembers } from '../services/members';

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/members',
    summary: 'List the members in scope, by name',
    access: 'employee',
    module: 'none',
    query: memberQuerySchema,
    response: createPageSchema(memberSchema),
    handler: ({ context, actor, query }) => listMembers(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/members/:id',
    summary: 'Get a member',
    access: 'employee',
    module: 'none',
    params: idParamsSchema,
    response: memberSchema,
    handler: ({ context, actor, params }) => getMember(context, actor, params.id),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Change a member',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    body: memberChangeSchema,
    response: memberSchema,
    handler: ({ context, actor, params, body, language }) =>
      changeMember(context, actor, { ...body, id: params.id }, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/members/:id/deactivate',
    summary: 'Deactivate a member, ending their sessions and removing their later shifts',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    body: deactivationSchema.nullish(),
    response: memberSchema,
    handler: ({ context, actor, params, body, language }) =>
      deactivateMember(context, actor, { ...body, id: params.id }, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/members/:id/reactivate',
    summary: 'Reactivate a member, inviting them again if they have no account to return with',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    response: memberSchema,
    handler: ({ context, actor, params, language }) =>
      changeMember(context, actor, { id: params.id, active: true }, language),
  }),
];
