import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../server/src/operatorError.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE = 'postgres';
const URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/scanline_scout_dev';
// `new URL` rejects the valid socket form "postgres://user@/name?host=/tmp".
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/?([^?]*)(.*)$/;

function getLocalSocketUrl() {
  const port = process.env.PGPORT ?? 5432;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const parameters = new URLSearchParams({
    host: socketDirectory ?? SOCKET_DIRECTORIES[0],
    user: process.env.PGUSER ?? userInfo().username,
  });
  return `postgres:///?${parameters}`;
}

function parseConfiguredUrl() {
  const match = DATABASE_URL_PATTERN.exec(process.env.DATABASE_URL?.trim() || getLocalSocketUrl());
  if (!match) {
    throw new OperatorError(`DATABASE_URL is not a PostgreSQL URL. Set ${URL_EXAMPLE}`);
  }
  return { origin: match[1], databaseName: decodeURIComponent(match[2]), query: match[3] };
}

/** Returns the database that DATABASE_URL names, or null. */
export function getConfiguredDatabaseName() {
  return parseConfiguredUrl().databaseName || null;
}

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or else the local socket. */
export function getDatabaseUrl(databaseName) {
  const { origin, query } = parseConfiguredUrl();
  return `${origin}/${encodeURIComponent(databaseName)}${query}`;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new OperatorError(
      `PostgreSQL: ${error.message || error.code}. Set ${URL_EXAMPLE} to a running server and a role with CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName) {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export async function createDatabase(databaseName, { template = 'template0' } = {}) {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName) {
  // WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
  await runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [databaseName],
  );
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
