import type { Route } from '../http/route';

export const allocationRoutes: Route[] = [];
