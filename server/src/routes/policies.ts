import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  policyChangesSchema,
  policySchema,
  newPolicySchema,
} from '@shiftlark/domain/schemas/policies';
import { recordQuerySchema } from '@shiftlark/domain/schemas/records';
import { defineRoute, type Route } from '../http/route';
import {
  changePolicy,
  createPolicy,
  deletePolicy,
  getPolicy,
  listPolicies,
} from '../services/records/policies';

export const policyRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/policies',
    summary: 'List insurance policies by expiry date',
    access: 'employee',
    module: 'insurance',
    query: recordQuerySchema,
    response: createPageSchema(policySchema),
    handler: ({ context, actor, query }) => listPolicies(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/policies/:id',
    summary: 'Get an insurance policy',
    access: 'employee',
    module: 'insurance',
    params: idParamsSchema,
    response: policySchema,
    handler: ({ context, actor, params }) => getPolicy(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/policies',
    summary: 'Add an insurance policy',
    access: 'admin',
    module: 'insurance',
    body: newPolicySchema,
    response: policySchema,
    status: 201,
    handler: ({ context, actor, body }) => createPolicy(context, actor, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/policies/:id',
    summary: 'Change an insurance policy',
    access: 'admin',
    module: 'insurance',
    params: idParamsSchema,
    body: policyChangesSchema,
    response: policySchema,
    handler: ({ context, actor, params, body }) => changePolicy(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/policies/:id',
    summary: 'Delete an insurance policy',
    access: 'admin',
    module: 'insurance',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params }) => deletePolicy(context, actor, params.id),
  }),
];
