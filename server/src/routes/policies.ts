import type { Route } from '../http/route';

export const policyRoutes: Route[] = [];
