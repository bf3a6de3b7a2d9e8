import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { rootCauseOf } from '../server/src/rootCause';

// Debian's PostgreSQL has its socket in the first, and macOS's in the second.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** Reaches the PostgreSQL that a bare `psql` does: over its socket, as the current user. */
function localPostgresUrl(): string {
  const port = process.env.PGPORT ?? '5432';
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const query = new URLSearchParams({
    host: process.env.PGHOST ?? socketFolder ?? 'localhost',
    port,
    user: process.env.PGUSER ?? userInfo().username,
  });
  return `postgresql:///postgres?${query}`;
}

const postgresUrl = process.env.DATABASE_URL || localPostgresUrl();

function urlOf(databaseName: string): string {
  return postgresUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs SQL on a connection of its own. Without PostgreSQL, the error says so in one line. */
export async function runSql(url: string, text: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  await client.connect().catch((error) => {
    const reason = rootCauseOf(error).message;
    throw new Error(`Can’t connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL.`);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Makes the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await runSql(postgresUrl, 'select from pg_database where datname = $1', [name]);
  if (found.rowCount === 0) await runSql(postgresUrl, `create database ${escapeIdentifier(name)}`);
  return urlOf(name);
}

export async function createThrowAwayDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `kerbline_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      await runSql(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
