import type { Route } from '../http/route';

export const alertRoutes: Route[] = [];
