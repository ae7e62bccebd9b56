import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const ACCESS_KEY_ID = 'test-key';

function sendError(response, status, code) {
  response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
}

/** An in-memory stand-in for S3's PUT, GET and DELETE. It checks the key id, but no signature. */
export async function startFakeS3Server() {
  const objects = new Map();
  const server = createServer(async (request, response) => {
    const [key] = request.url.split('?');
    const content = await buffer(request);
    if (!request.headers.authorization?.includes(`Credential=${ACCESS_KEY_ID}/`)) {
      return sendError(response, 403, 'InvalidAccessKeyId');
    }
    if (request.method === 'GET' && !objects.has(key)) return sendError(response, 404, 'NoSuchKey');
    if (request.method === 'PUT') objects.set(key, content);
    if (request.method === 'DELETE') objects.delete(key);
    response.end(request.method === 'GET' ? objects.get(key) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: {
      S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
      S3_BUCKET: 'shiftlark',
      S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
    stop: () => server.close(),
  };
}
