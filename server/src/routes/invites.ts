import type { Route } from '../http/route';

export const inviteRoutes: Route[] = [];
