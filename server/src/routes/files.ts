import { MAX_FILE_BYTES } from '@shiftlark/domain/limits';
import {
  filePathSchema,
  fileTicketSchema,
  storedFileSchema,
} from '@shiftlark/domain/schemas/files';
import { z } from 'zod';
import { getActor } from '../core/sessions';
import { authenticateRequest } from '../http/authorization';
import { defineRoute, type Route } from '../http/route';
import { readUpload } from '../http/upload';
import { authenticateTicket, createFileTicket, downloadFile } from '../services/files/downloads';
import { storeUpload } from '../services/files/uploads';

const pathParamsSchema = z.object({ path: filePathSchema });

export const fileRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/files',
    summary: 'Upload a JPEG, PNG or PDF in the multipart field `file`',
    access: 'employee',
    module: 'none',
    query: z.object({ name: z.string().optional().describe("Replaces the part's file name") }),
    isMultipart: true,
    response: storedFileSchema,
    status: 201,
    async handler({ context, actor, query, request }) {
      const { name, content } = await readUpload(request, MAX_FILE_BYTES);
      return storeUpload(context, actor, { name: query.name ?? name, content });
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/files/:path',
    summary: 'Download a file, with a bearer token or a ticket',
    // The handler authenticates, because a ticket can replace the bearer token.
    access: 'public',
    module: 'none',
    params: pathParamsSchema,
    query: z.object({ ticket: z.string().optional() }),
    response: 'download',
    async handler({ context, params, query, request }) {
      const session = query.ticket
        ? await authenticateTicket(context, params.path, query.ticket)
        : await authenticateRequest(context, request);
      return downloadFile(context, getActor(session), params.path);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/files/:path/ticket',
    summary: 'Get an address that opens one file for five minutes',
    access: 'employee',
    module: 'none',
    params: pathParamsSchema,
    response: fileTicketSchema,
    handler: ({ context, session, params }) => createFileTicket(context, session, params.path),
  }),
];
