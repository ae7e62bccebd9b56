import type { Route } from '../http/route';

export const companyRoutes: Route[] = [];
