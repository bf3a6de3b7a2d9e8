import type { Database, Stores } from '../../server/src/dependencies';
import { memoryAccounts, memoryResetCodes, memorySignIns } from '../../test/fakeAuth';
import { MemoryTables } from '../../test/server/memoryTables';
import { memoryAttempts } from './memoryAttempts';
import { memoryFeed, memoryRecords } from './memoryRecords';
import { memoryTeams } from './memoryTeams';
import { memoryUploads } from './memoryUploads';

export function memoryDatabase(): Database {
  const tables = new MemoryTables();
  const stores: Stores = {
    accounts: memoryAccounts(tables),
    signIns: memorySignIns(tables),
    resetCodes: memoryResetCodes(tables),
    attempts: memoryAttempts(),
    teams: memoryTeams(tables),
    records: memoryRecords(tables),
    feed: memoryFeed(tables),
    uploads: memoryUploads(tables),
  };
  let lastTransaction: Promise<unknown> = Promise.resolve();

  async function runOrUndo<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result> {
    tables.undoLog.length = 0;
    try {
      return await work(stores);
    } catch (error) {
      for (const undo of tables.undoLog.toReversed()) undo();
      throw error;
    }
  }

  /** Transactions run one after another, which stands in for PostgreSQL's locks and snapshots. */
  function transaction<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result> {
    const result = lastTransaction.then(() => runOrUndo(work));
    lastTransaction = result.catch(() => undefined);
    return result;
  }

  // A reader outside a transaction must not see a number that may yet be rolled back.
  const feed: Stores['feed'] = {
    ...stores.feed,
    lastNumber: (scope, userId) => transaction(() => stores.feed.lastNumber(scope, userId)),
  };

  return { ...stores, feed, transaction, snapshot: transaction };
}
