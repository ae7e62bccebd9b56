import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  archiveSchema,
  bulkArchiveSchema,
  inconsistencyDetailSchema,
  inconsistencyQuerySchema,
  inconsistencySchema,
  listedInconsistencySchema,
} from '@shiftlark/domain/schemas/inconsistencies';
import { defineRoute, type Route } from '../http/route';
import {
  archiveInconsistencies,
  archiveInconsistency,
} from '../services/inconsistencies/archiving';
import { getInconsistencyDetail, listInconsistencies } from '../services/inconsistencies/records';

export const inconsistencyRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/inconsistencies',
    summary: 'List the inconsistencies in scope, newest work day first',
    access: 'employee',
    module: 'clock',
    query: inconsistencyQuerySchema,
    response: createPageSchema(listedInconsistencySchema),
    handler: ({ context, actor, query }) => listInconsistencies(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/inconsistencies/:id',
    summary: "Get an inconsistency with its cause and its day's shifts and clocks",
    access: 'employee',
    module: 'clock',
    params: idParamsSchema,
    response: inconsistencyDetailSchema,
    handler: ({ context, actor, params }) => getInconsistencyDetail(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/inconsistencies/:id/archive',
    summary: 'Archive an inconsistency with a note',
    access: 'manager',
    module: 'clock',
    params: idParamsSchema,
    body: archiveSchema,
    response: inconsistencySchema,
    handler: ({ context, actor, params, body }) =>
      archiveInconsistency(context, actor, params.id, body.note),
  }),
  defineRoute({
    method: 'POST',
    url: '/inconsistencies/archive',
    summary: 'Archive several inconsistencies with one note',
    access: 'manager',
    module: 'clock',
    body: bulkArchiveSchema,
    response: createPageSchema(inconsistencySchema),
    handler: ({ context, actor, body }) => archiveInconsistencies(context, actor, body),
  }),
];
