import type { Route } from '../http/route';

export const inconsistencyRoutes: Route[] = [];
