import type { Route } from '../http/route';

export const workDayRoutes: Route[] = [];
