import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE_NAME = 'shiftlark_dev';
const SQLSTATE_INVALID_AUTHORIZATION = '28000';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or the local server as the operating system's user. */
function getConfiguredUrl(): URL {
  const username = encodeURIComponent(userInfo().username);
  return new URL(process.env.DATABASE_URL || `postgres://${username}@localhost:5432`);
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getConfiguredUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Two lines, the cause and its fix, for the failures of a machine that is not set up. */
function describeSetupError(error: Error & { code?: string }): string | undefined {
  const { host, username } = getConfiguredUrl();
  const role = decodeURIComponent(username);
  const sampleSetting = `DATABASE_URL=postgres://USER:PASSWORD@${host}/${DEV_DATABASE_NAME}`;

  if (['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT'].includes(error.code ?? '')) {
    return `No PostgreSQL server answers at ${host}.\nStart it (Debian: sudo service postgresql start), or set DATABASE_URL to its address.`;
  }
  if (error.code === SQLSTATE_INVALID_AUTHORIZATION && error.message.includes('does not exist')) {
    return `PostgreSQL has no role "${role}".\nCreate it: sudo -u postgres createuser --createdb --pwprompt ${role}`;
  }
  if (error.code === SQLSTATE_INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${role}" may not create databases.\nAllow it: sudo -u postgres psql -c 'ALTER ROLE "${role}" CREATEDB'`;
  }
  // pg raises the SASL error itself, without a code, when a password is needed and none is set.
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the login of "${role}".\nSet ${sampleSetting}`;
  }
  return undefined;
}

/** Runs a statement outside any Shiftlark database. */
export async function queryServer(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const description = error instanceof Error && describeSetupError(error);
    throw description ? new Error(description) : error;
  } finally {
    await client.end();
  }
}

/** Creates the dev database unless it exists, and returns its address. */
export async function ensureDevDatabase(): Promise<string> {
  const name = getConfiguredUrl().pathname.slice(1) || DEV_DATABASE_NAME;
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await queryServer(`create database ${pg.escapeIdentifier(name)}`);
  return getDatabaseUrl(name);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `shiftlark_test_${randomBytes(6).toString('hex')}`;
  await queryServer(`create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await queryServer(`drop database ${name} with (force)`);
    },
  };
}
