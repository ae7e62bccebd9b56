import { errorResponseSchema } from '@shiftlark/domain/schemas/common';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../core/context';
import { authorizeRequest } from './authorization';
import { getRequestLanguage } from './language';
import type { Caller, Download, Route } from './route';

const SCHEMA_BY_RESPONSE_TYPE = { download: z.file(), empty: z.undefined() };

function buildSchema(route: Route, status: number): FastifySchema {
  const { access, body, isMultipart, module, params, query, response, summary } = route;
  return {
    summary,
    description: `Access: ${access}. Module: ${module}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isMultipart && { consumes: ['multipart/form-data'] }),
    response: {
      [status]: typeof response === 'string' ? SCHEMA_BY_RESPONSE_TYPE[response] : response,
      default: errorResponseSchema,
    },
  };
}

function sendDownload(
  reply: FastifyReply,
  { content, fileName, isInline, mime }: Download,
): FastifyReply {
  const disposition = contentDisposition(fileName, { type: isInline ? 'inline' : 'attachment' });
  return reply.type(mime).header('content-disposition', disposition).send(content);
}

export function registerRoutes(app: FastifyInstance, context: Context, routes: Route[]): void {
  app.decorateRequest('caller');

  for (const route of routes) {
    const status = route.status ?? (route.response === 'empty' ? 204 : 200);
    app.route({
      method: route.method,
      url: route.url,
      schema: buildSchema(route, status),
      // Runs before the body is read, so that an unauthorized caller costs no parsing.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        request.setDecorator('caller', await authorizeRequest(context, route, request));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const caller = request.getDecorator<Caller>('caller');
        const language = getRequestLanguage(request);
        const result = await route.handler({
          ...caller,
          context,
          params,
          query,
          body,
          language,
          request,
        });
        reply.status(status);
        return route.response === 'download'
          ? sendDownload(reply, result as Download)
          : reply.send(result);
      },
    });
  }
}
