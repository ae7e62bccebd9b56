import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  documentChangesSchema,
  documentQuerySchema,
  documentSchema,
  documentSummarySchema,
  newDocumentSchema,
} from '@shiftlark/domain/schemas/documents';
import { memberQuerySchema } from '@shiftlark/domain/schemas/members';
import { defineRoute, type Route } from '../http/route';
import { listDocumentSummaries } from '../services/records/document-summaries';
import {
  changeDocument,
  createDocument,
  deleteDocument,
  getDocument,
  listDocuments,
} from '../services/records/documents';

export const documentRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/documents',
    summary: 'List documents by title, or the expired and expiring ones by date',
    access: 'employee',
    module: 'documents',
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
    handler: ({ context, actor, query }) => listDocuments(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/documents/summaries',
    summary: 'List members by name, with their counts of all, expiring and expired documents',
    access: 'manager',
    module: 'documents',
    query: memberQuerySchema,
    response: createPageSchema(documentSummarySchema),
    handler: ({ context, actor, query }) => listDocumentSummaries(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/documents/:id',
    summary: 'Get a document',
    access: 'employee',
    module: 'documents',
    params: idParamsSchema,
    response: documentSchema,
    handler: ({ context, actor, params }) => getDocument(context, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/documents',
    summary: 'Add an uploaded file as a document',
    access: 'manager',
    module: 'documents',
    body: newDocumentSchema,
    response: documentSchema,
    status: 201,
    handler: ({ context, actor, body }) => createDocument(context, actor, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/documents/:id',
    summary: 'Change a document or replace its file',
    access: 'manager',
    module: 'documents',
    params: idParamsSchema,
    body: documentChangesSchema,
    response: documentSchema,
    handler: ({ context, actor, params, body }) => changeDocument(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/documents/:id',
    summary: 'Delete a document and its file',
    access: 'manager',
    module: 'documents',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params }) => deleteDocument(context, actor, params.id),
  }),
];
