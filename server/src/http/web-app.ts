import { extname, resolve } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Serves the exported browser app in `directory` under /app. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(serveStatic, {
      root: resolve(directory),
      serve: false,
      preCompressed: true,
    });
    scope.get('/', (_request, reply) => reply.redirect('/app/'));
    scope.get('/app', sendAppFile);
    scope.get('/app/*', sendAppFile);
  });
}

function sendAppFile(
  request: FastifyRequest<{ Params: { '*'?: string } }>,
  reply: FastifyReply,
): FastifyReply {
  const path = request.params['*'] ?? '';
  // @fastify/static picks a precompressed file by this header without declaring it to caches.
  reply.header('vary', 'Origin, Accept-Encoding');
  // Assets have a hash in their names. Any other path is the address of a screen.
  const isAsset = !['', '.html', '.ico'].includes(extname(path));
  if (isAsset) return reply.sendFile(path, { maxAge: '1y', immutable: true });
  return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
}
