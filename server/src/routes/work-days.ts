import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { workDayQuerySchema, workDayRecordSchema } from '@shiftlark/domain/schemas/work-days';
import { defineRoute, type Route } from '../http/route';
import { listWorkDayRecords } from '../services/attendance/work-days';

export const workDayRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/work-days',
    summary: "List a member's days that have a clock, shift, leave or inconsistency, oldest first",
    access: 'employee',
    module: 'clock',
    query: workDayQuerySchema,
    response: createPageSchema(workDayRecordSchema),
    handler: ({ context, actor, query }) => listWorkDayRecords(context, actor, query),
  }),
];
