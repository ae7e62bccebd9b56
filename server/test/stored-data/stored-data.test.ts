import { cp, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { createApiClient } from '@shiftlark/dev/api-client';
import { startTemporaryServices } from '@shiftlark/dev/temporary-server';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { parseSettings } from '../../src/core/settings';
import { createDependencies } from '../../src/runtime';
import { startServer } from '../../src/server';

// format-1 holds the demo company as release 1.0.0 stored it, and what that release answered.
const getFixtureUrl = (name) => new URL(`format-1/${name}`, import.meta.url);
const readCompressedFixture = async (name) =>
  gunzipSync(await readFile(getFixtureUrl(name))).toString();

const expected = JSON.parse(await readCompressedFixture('expected.json.gz'));
const services = await startTemporaryServices();

const client = new pg.Client(services.environment.DATABASE_URL);
await client.connect();
await client.query(await readCompressedFixture('database.sql.gz'));
await client.end();
await cp(getFixtureUrl('files'), services.environment.FILES_DIR, { recursive: true });

const server = await startServer({
  ...createDependencies(parseSettings(services.environment)),
  clock: { getTime: () => Date.parse(expected.savedAt) },
});
const api = createApiClient(server.url, expected.adminToken);
afterAll(async () => {
  await server.stop();
  await services.stop();
});

test.each(Object.entries(expected.rowCounts))(
  'table %s keeps its %i rows',
  async (table, rowCount) => {
    expect(await server.context.pool.query(`select from ${table}`)).toMatchObject({ rowCount });
  },
);

test.each(Object.keys(expected.responses))('GET %s answers as it did', async (path) => {
  expect((await api.get(path)).body).toMatchObject(expected.responses[path]);
});

test.each(expected.filePaths)('file %s has its saved bytes', async (path) => {
  const savedBytes = await readFile(getFixtureUrl(`files/${path.slice(0, 2)}/${path}`));
  expect((await api.get(`/files/${path}`)).body).toEqual(savedBytes);
});
