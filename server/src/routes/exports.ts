import {
  payrollExportQuerySchema,
  timesheetFilterSchema,
} from '@shiftlark/domain/schemas/timesheets';
import { defineRoute, type Route } from '../http/route';
import { exportPayroll } from '../services/exports/payroll';
import { exportWorkingTime } from '../services/exports/working-time';

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/exports/payroll',
    summary: 'Download hours, leave and approved amounts as CSV or XLSX, by day or by person',
    access: 'employee',
    module: 'none',
    query: payrollExportQuerySchema,
    response: 'download',
    handler: ({ context, actor, query, language }) =>
      exportPayroll(context, actor, query, language),
  }),
  defineRoute({
    method: 'GET',
    url: '/exports/working-time',
    summary: 'Download the working-time records of a member or a team as a PDF',
    access: 'employee',
    module: 'none',
    query: timesheetFilterSchema,
    response: 'download',
    handler: ({ context, actor, query, language }) =>
      exportWorkingTime(context, actor, query, language),
  }),
];
