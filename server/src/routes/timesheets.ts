import { createPageSchema, idSchema } from '@shiftlark/domain/schemas/common';
import {
  timesheetDetailSchema,
  timesheetFilterSchema,
  timesheetPeriodSchema,
  timesheetQuerySchema,
  timesheetSchema,
  timesheetSummarySchema,
} from '@shiftlark/domain/schemas/timesheets';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import { getTimesheetSummary } from '../services/timesheets/summary';
import { getTimesheetDetail, listTimesheets } from '../services/timesheets/timesheets';

export const timesheetRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/timesheets',
    summary: "List each member's totals for a period, by name, including leavers",
    access: 'employee',
    module: 'none',
    query: timesheetQuerySchema,
    response: createPageSchema(timesheetSchema),
    handler: ({ context, actor, query }) => listTimesheets(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/timesheets/summary',
    summary: "Get a period's totals, daily hours and payroll warnings",
    access: 'employee',
    module: 'none',
    query: timesheetFilterSchema,
    response: timesheetSummarySchema,
    handler: ({ context, actor, query }) => getTimesheetSummary(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/timesheets/:memberId',
    summary: "Get one member's totals, days and payroll warnings for a period",
    access: 'employee',
    module: 'none',
    params: z.object({ memberId: idSchema }),
    query: timesheetPeriodSchema,
    response: timesheetDetailSchema,
    handler: ({ context, actor, params, query }) =>
      getTimesheetDetail(context, actor, params.memberId, query),
  }),
];
