import {
  clockDetailSchema,
  clockEventSchema,
  clockQuerySchema,
  clockVoidSchema,
  newClockEventSchema,
} from '@shiftlark/domain/schemas/clock-events';
import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import { defineRoute, type Route } from '../http/route';
import { getClock, listClocks } from '../services/clocks/history';
import { addManualClock } from '../services/clocks/manual-clocks';
import { confirmClock, voidClock } from '../services/clocks/review';
import { addSelfClock } from '../services/clocks/self-clocks';

export const clockEventRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/clock-events',
    summary: 'Clock in or out, or add a manual clock; a replayed id gets the stored event',
    access: 'employee',
    module: 'clock',
    body: newClockEventSchema,
    response: clockEventSchema,
    status: 201,
    handler: ({ context, actor, body }) =>
      body.source === 'self'
        ? addSelfClock(context, actor, body)
        : addManualClock(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/clock-events',
    summary: "List a member's clocks, newest first, including voided ones",
    access: 'employee',
    module: 'clock',
    query: clockQuerySchema,
    response: createPageSchema(clockDetailSchema),
    handler: ({ context, actor, query }) => listClocks(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/clock-events/:id',
    summary: 'Get a clock',
    access: 'employee',
    module: 'clock',
    params: idParamsSchema,
    response: clockDetailSchema,
    handler: ({ context, actor, params }) => getClock(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/clock-events/:id/void',
    summary: 'Void a clock, which stays in the history',
    access: 'manager',
    module: 'clock',
    params: idParamsSchema,
    body: clockVoidSchema,
    response: clockDetailSchema,
    handler: ({ context, actor, params, body }) =>
      voidClock(context, actor, params.id, body.reason),
  }),
  defineRoute({
    method: 'POST',
    url: '/clock-events/:id/confirm',
    summary: "Confirm a clock's time, which clears its payroll warnings",
    access: 'manager',
    module: 'clock',
    params: idParamsSchema,
    response: clockDetailSchema,
    handler: ({ context, actor, params }) => confirmClock(context, actor, params.id),
  }),
];
