import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  newShiftSchema,
  shiftChangesSchema,
  shiftQuerySchema,
  shiftSchema,
} from '@shiftlark/domain/schemas/shift';
import { defineRoute, type Route } from '../http/route';
import { changeShift, createShift, listShifts, removeShift } from '../services/roster/shifts';

export const shiftRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/shifts',
    summary: "List a member's shifts in a date range",
    access: 'employee',
    module: 'schedule',
    query: shiftQuerySchema,
    response: createPageSchema(shiftSchema),
    handler: ({ context, actor, query }) => listShifts(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/shifts',
    summary: 'Add a shift',
    access: 'manager',
    module: 'schedule',
    body: newShiftSchema,
    response: shiftSchema,
    status: 201,
    handler: ({ context, actor, body, language }) => createShift(context, actor, body, language),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/shifts/:id',
    summary: "Change a shift's date, times or break",
    access: 'manager',
    module: 'schedule',
    params: idParamsSchema,
    body: shiftChangesSchema,
    response: shiftSchema,
    handler: ({ context, actor, params, body, language }) =>
      changeShift(context, actor, params.id, body, language),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/shifts/:id',
    summary: 'Remove a shift',
    access: 'manager',
    module: 'schedule',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params }) => removeShift(context, actor, params.id),
  }),
];
