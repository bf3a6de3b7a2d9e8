import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import {
  postgresAccounts,
  postgresResetCodes,
  postgresSignIns,
} from '../accounts/postgresAccounts';
import { postgresAttempts } from '../attempts/postgresAttempts';
import type { Database, Stores } from '../dependencies';
import { postgresUploads } from '../files/postgresUploads';
import { postgresFeed } from '../records/postgresFeed';
import { postgresRecords } from '../records/postgresRecords';
import { postgresTeams } from '../teams/postgresTeams';

// Under the app's own timeout, so that an overloaded server sheds requests that nobody waits for.
const CONNECTION_WAIT_MS = 10_000;

interface Connected {
  db: NodePgDatabase;
  stores: Stores;
}

function connectStores(client: Pool | PoolClient): Connected {
  const db = drizzle(client, { casing: 'snake_case' });
  const stores = {
    accounts: postgresAccounts(db),
    signIns: postgresSignIns(db),
    resetCodes: postgresResetCodes(db),
    attempts: postgresAttempts(db),
    teams: postgresTeams(db),
    records: postgresRecords(db),
    feed: postgresFeed(db),
    uploads: postgresUploads(db),
  };
  return { db, stores };
}

export function postgresDatabase(
  databaseUrl: string,
  onConnectionLost: (error: Error) => void,
): Database & { close: () => Promise<void> } {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
  });
  // An error event that nobody hears ends the process. The pool repeats those of idle connections.
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  pool.on('error', () => {});

  // Each connection keeps its stores, so that their prepared statements are built once.
  const connections = new WeakMap<PoolClient, Connected>();

  async function transaction<Result>(
    work: (stores: Stores) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await pool.connect();
    try {
      const connected = connections.get(client) ?? connectStores(client);
      connections.set(client, connected);
      return await connected.db.transaction(() => work(connected.stores), config);
    } finally {
      client.release();
    }
  }

  return {
    ...connectStores(pool).stores,
    transaction,
    snapshot: (work) =>
      transaction(work, { isolationLevel: 'repeatable read', accessMode: 'read only' }),
    close: () => pool.end(),
  };
}
