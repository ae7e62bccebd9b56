import type { Route } from '../http/route';

export const timesheetRoutes: Route[] = [];
