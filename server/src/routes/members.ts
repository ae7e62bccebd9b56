import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import { memberQuerySchema, memberSchema } from '@shiftlark/domain/schemas/members';
import { defineRoute, type Route } from '../http/route';
import { getMember, listMembers } from '../services/members';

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
];
