import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Context } from '../core/context';
import { createNotFoundError } from '../core/errors';
import { sendError } from './error-handler';
import { registerRoutes } from './register-routes';
import type { Route } from './route';
import { compileSerializer, compileValidator } from './schema-compilers';
import { loadTlsOptions } from './tls';

const MAX_JSON_BYTES = 1024 * 1024;
/** The time to receive a request, which allows the largest upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 300_000;
const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

export async function createApp(context: Context, routes: Route[]): Promise<FastifyInstance> {
  const { settings } = context;
  const app = fastify({
    https: await loadTlsOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
  });

  // Logs the route's pattern, not the URL, which can hold a file ticket or a searched name.
  app.addHook('onResponse', (request, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs,
      },
      'request',
    );
    done();
  });

  // Many clients send this content type with every request, also with those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(createNotFoundError(), request, reply));

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The browser app holds photos and picked files as blob and data URLs.
        imgSrc: LOCAL_SOURCES,
        connectSrc: LOCAL_SOURCES,
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  });
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shiftlark API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  registerRoutes(app, context, routes);
  return app;
}
