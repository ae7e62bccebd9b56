import { auditEntrySchema, auditQuerySchema } from '@shiftlark/domain/schemas/audit-entries';
import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { defineRoute, type Route } from '../http/route';
import { listAuditEntries } from '../services/audit/list-audit-entries';

export const auditEntryRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/audit-entries',
    summary: "List the company's audit trail, newest first",
    access: 'admin',
    module: 'none',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handler: ({ context, actor, query }) => listAuditEntries(context, actor, query),
  }),
];
