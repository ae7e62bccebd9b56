import type { Route } from '../http/route';

export const auditEntryRoutes: Route[] = [];
