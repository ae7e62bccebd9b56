import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  leaveCalendarQuerySchema,
  leaveCalendarSchema,
} from '@shiftlark/domain/schemas/leave-calendar';
import {
  memberAllowanceSchema,
  newVacationAdjustmentSchema,
  vacationAdjustmentSchema,
  vacationBalanceDetailSchema,
  vacationBalanceQuerySchema,
  vacationBalanceSchema,
  vacationCostQuerySchema,
  vacationCostSchema,
  vacationYearQuerySchema,
} from '@shiftlark/domain/schemas/vacation-balance';
import { defineRoute, type Route } from '../http/route';
import { getLeaveCalendar } from '../services/leave/leave-calendar';
import {
  createVacationAdjustment,
  removeVacationAdjustment,
  setMemberAllowance,
} from '../services/leave/vacation-allowances';
import { getVacationBalance, listVacationBalances } from '../services/leave/vacation-balances';
import { getRangeCost } from '../services/leave/vacation-costs';

export const leaveRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/members/:id/vacation-balance',
    summary: "Get a member's vacation balance and adjustments for a year",
    access: 'employee',
    module: 'requests',
    params: idParamsSchema,
    query: vacationYearQuerySchema,
    response: vacationBalanceDetailSchema,
    handler: ({ context, actor, params, query }) =>
      getVacationBalance(context, actor, params.id, query.year),
  }),
  defineRoute({
    method: 'GET',
    url: '/vacation-balances',
    summary: 'List the vacation balance of each member in scope, by name',
    access: 'manager',
    module: 'requests',
    query: vacationBalanceQuerySchema,
    response: createPageSchema(vacationBalanceSchema),
    handler: ({ context, actor, query }) => listVacationBalances(context, actor, query),
  }),
  defineRoute({
    method: 'PUT',
    url: '/members/:id/vacation-allowance',
    summary: "Set or clear a member's own yearly allowance",
    access: 'admin',
    module: 'requests',
    params: idParamsSchema,
    body: memberAllowanceSchema,
    response: memberAllowanceSchema,
    handler: ({ context, actor, params, body }) =>
      setMemberAllowance(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'POST',
    url: '/vacation-adjustments',
    summary: 'Add or deduct vacation days in a year',
    access: 'admin',
    module: 'requests',
    body: newVacationAdjustmentSchema,
    response: vacationAdjustmentSchema,
    status: 201,
    handler: ({ context, actor, body }) => createVacationAdjustment(context, actor, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/vacation-adjustments/:id',
    summary: 'Remove a vacation adjustment',
    access: 'admin',
    module: 'requests',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params }) => removeVacationAdjustment(context, actor, params.id),
  }),
  defineRoute({
    method: 'GET',
    url: '/vacation-cost',
    summary: 'Get what a vacation over a date range would cost and leave',
    access: 'employee',
    module: 'requests',
    query: vacationCostQuerySchema,
    response: vacationCostSchema,
    handler: ({ context, actor, query }) => getRangeCost(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/leave-calendar',
    summary: 'List the approved and pending leave in scope, with holidays',
    access: 'manager',
    module: 'requests',
    query: leaveCalendarQuerySchema,
    response: leaveCalendarSchema,
    handler: ({ context, actor, query }) => getLeaveCalendar(context, actor, query),
  }),
];
