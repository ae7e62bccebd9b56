import type { Route } from '../http/route';

export const clockEventRoutes: Route[] = [];
