import { IMPORT_KINDS } from '@shiftlark/domain/imports/fields';
import { MAX_IMPORT_FILE_BYTES } from '@shiftlark/domain/imports/limits';
import {
  importTemplateQuerySchema,
  peopleImportQuerySchema,
  peopleImportReportSchema,
  shiftImportQuerySchema,
  shiftImportReportSchema,
} from '@shiftlark/domain/schemas/imports';
import type { FastifyRequest } from 'fastify';
import { defineRoute, type Route } from '../http/route';
import { readUpload } from '../http/upload';
import { importPeople, previewPeopleImport } from '../services/imports/people';
import { importShifts, previewShiftImport } from '../services/imports/shifts';
import type { ImportRequest } from '../services/imports/table';
import { createImportTemplate } from '../services/imports/templates';

const UPLOAD_OPTIONS = { method: 'POST', access: 'admin', isMultipart: true } as const;
const PEOPLE_OPTIONS = {
  ...UPLOAD_OPTIONS,
  module: 'none',
  query: peopleImportQuerySchema,
  response: peopleImportReportSchema,
} as const;
const SHIFT_OPTIONS = {
  ...UPLOAD_OPTIONS,
  module: 'schedule',
  query: shiftImportQuerySchema,
  response: shiftImportReportSchema,
} as const;

async function readImportRequest<Query>({
  request,
  query,
  language,
}: Omit<ImportRequest<Query>, 'content'> & { request: FastifyRequest }): Promise<
  ImportRequest<Query>
> {
  const { content } = await readUpload(request, MAX_IMPORT_FILE_BYTES);
  return { content, query, language };
}

export const importRoutes: Route[] = [
  defineRoute({
    ...PEOPLE_OPTIONS,
    url: '/imports/people/preview',
    summary: 'Report what importing the people in the multipart field `file` would do',
    handler: async ({ context, actor, ...input }) =>
      previewPeopleImport(context, actor, await readImportRequest(input)),
  }),
  defineRoute({
    ...PEOPLE_OPTIONS,
    url: '/imports/people',
    summary: 'Invite and update the people of a CSV or XLSX file, all or none',
    handler: async ({ context, actor, ...input }) =>
      importPeople(context, actor, await readImportRequest(input)),
  }),
  defineRoute({
    ...SHIFT_OPTIONS,
    url: '/imports/shifts/preview',
    summary: 'Report what importing the shifts in the multipart field `file` would do',
    handler: async ({ context, actor, ...input }) =>
      previewShiftImport(context, actor, await readImportRequest(input)),
  }),
  defineRoute({
    ...SHIFT_OPTIONS,
    url: '/imports/shifts',
    summary: 'Add the shifts of a CSV or XLSX file, all or none',
    handler: async ({ context, actor, ...input }) =>
      importShifts(context, actor, await readImportRequest(input)),
  }),
  ...IMPORT_KINDS.map((kind) =>
    defineRoute({
      method: 'GET',
      url: `/imports/${kind}/template`,
      summary: `Download a file to fill in with ${kind}`,
      access: 'admin',
      module: 'none',
      query: importTemplateQuerySchema,
      response: 'download',
      handler: ({ context, actor, query, language }) =>
        createImportTemplate(context, actor, { kind, format: query.format, language }),
    }),
  ),
];
