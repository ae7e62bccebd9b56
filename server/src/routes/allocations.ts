import {
  allocationChangesSchema,
  allocationSchema,
  newAllocationSchema,
} from '@shiftlark/domain/schemas/allocations';
import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import { recordQuerySchema } from '@shiftlark/domain/schemas/records';
import { defineRoute, type Route } from '../http/route';
import {
  changeAllocation,
  createAllocation,
  deleteAllocation,
  getAllocation,
  listAllocations,
} from '../services/records/allocations';

export const allocationRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/allocations',
    summary: 'List project allocations, latest end first',
    access: 'employee',
    module: 'projects',
    query: recordQuerySchema,
    response: createPageSchema(allocationSchema),
    handler: ({ context, actor, query }) => listAllocations(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/allocations/:id',
    summary: 'Get a project allocation',
    access: 'employee',
    module: 'projects',
    params: idParamsSchema,
    response: allocationSchema,
    handler: ({ context, actor, params }) => getAllocation(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/allocations',
    summary: 'Add a project allocation; `peak` warns of a total above 100%',
    access: 'admin',
    module: 'projects',
    body: newAllocationSchema,
    response: allocationSchema,
    status: 201,
    handler: ({ context, actor, body }) => createAllocation(context, actor, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/allocations/:id',
    summary: 'Change a project allocation',
    access: 'admin',
    module: 'projects',
    params: idParamsSchema,
    body: allocationChangesSchema,
    response: allocationSchema,
    handler: ({ context, actor, params, body }) =>
      changeAllocation(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/allocations/:id',
    summary: 'Delete a project allocation',
    access: 'admin',
    module: 'projects',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params }) => deleteAllocation(context, actor, params.id),
  }),
];
