import type { Route } from '../http/route';

export const teamStatusRoutes: Route[] = [];
