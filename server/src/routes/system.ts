import { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import { checkHealth } from '../services/health';

export const systemRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    module: 'none',
    response: z.object({ status: z.literal('ok') }),
    handler: ({ context }) => checkHealth(context),
  }),
  defineRoute({
    method: 'GET',
    url: '/openapi.json',
    summary: 'Get this API description',
    access: 'public',
    module: 'none',
    response: z.unknown(),
    handler: async ({ request }) => request.server.swagger(),
  }),
];
