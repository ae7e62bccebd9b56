import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import { newRequestSchema } from '@shiftlark/domain/schemas/new-request';
import {
  bulkApprovalResultSchema,
  bulkApprovalSchema,
  rejectionSchema,
  requestDetailSchema,
  requestQuerySchema,
  requestSchema,
} from '@shiftlark/domain/schemas/requests';
import { buildErrorResponse } from '../http/error-handler';
import { defineRoute, type Route } from '../http/route';
import { createRequest } from '../services/requests/create-request';
import { getRequestDetail, listRequests } from '../services/requests/read-requests';
import { approveRequests, decideRequest, withdrawRequest } from '../services/requests/transitions';

export const requestRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/requests',
    summary: 'Submit a request; a retry with the same id returns the stored one',
    access: 'employee',
    module: 'byRecord',
    body: newRequestSchema,
    response: requestSchema,
    status: 201,
    handler: ({ context, actor, body }) => createRequest(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/requests',
    summary: 'List the requests in scope, the last submitted, decided or withdrawn first',
    access: 'employee',
    module: 'byRecord',
    query: requestQuerySchema,
    response: createPageSchema(requestSchema),
    handler: ({ context, actor, query }) => listRequests(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/requests/:id',
    summary: "Get a request with its linked requests and its team's overlapping leave",
    access: 'employee',
    module: 'byRecord',
    params: idParamsSchema,
    response: requestDetailSchema,
    handler: ({ context, actor, params }) => getRequestDetail(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/requests/:id/approve',
    summary: 'Approve a pending request',
    access: 'manager',
    module: 'byRecord',
    params: idParamsSchema,
    response: requestSchema,
    handler: ({ context, actor, params }) =>
      decideRequest(context, actor, params.id, { status: 'approved' }),
  }),
  defineRoute({
    method: 'POST',
    url: '/requests/approve',
    summary: 'Approve several requests, with a result for each',
    access: 'manager',
    module: 'byRecord',
    body: bulkApprovalSchema,
    response: bulkApprovalResultSchema,
    async handler({ context, actor, body, language }) {
      const outcomes = await approveRequests(context, actor, body.ids);
      const items = outcomes.map(({ id, error }) => ({
        id,
        error: error && buildErrorResponse(error, language),
      }));
      return { items };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/requests/:id/reject',
    summary: 'Reject a pending request, with a reason',
    access: 'manager',
    module: 'byRecord',
    params: idParamsSchema,
    body: rejectionSchema,
    response: requestSchema,
    handler: ({ context, actor, params, body }) =>
      decideRequest(context, actor, params.id, { status: 'rejected', rejectReason: body.reason }),
  }),
  defineRoute({
    method: 'POST',
    url: '/requests/:id/withdraw',
    summary: "Withdraw one's own pending request",
    access: 'employee',
    module: 'byRecord',
    params: idParamsSchema,
    response: requestSchema,
    handler: ({ context, actor, params }) => withdrawRequest(context, actor, params.id),
  }),
];
