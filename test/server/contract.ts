import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowAwayDatabase } from '../../dev/database';
import { memoryDatabase } from '../../dev/memoryApi/memoryDatabase';
import { startMemoryApi } from '../../dev/memoryApi/startMemoryApi';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { postgresDatabase } from '../../server/src/database/postgresDatabase';
import { folderFileStore } from '../../server/src/files/folderFileStore';
import { sweep } from '../../server/src/sweep';
import { fakeFileStore } from '../fakeFileStore';

async function memoryStores() {
  const contents = new Map();
  return {
    database: memoryDatabase(),
    files: fakeFileStore(contents),
    listFiles: () => [...contents.keys()],
    close: async () => {},
  };
}

async function realStores() {
  const { url, drop } = await createThrowAwayDatabase();
  await migrateDatabase(url);
  const database = postgresDatabase(url, () => {});
  const folder = mkdtempSync(join(tmpdir(), 'kerbline-files-'));
  return {
    database,
    files: folderFileStore(folder),
    listFiles: () => readdirSync(folder, { recursive: true }),
    async close() {
      await database.close();
      await drop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Runs the same tests against the in-memory API and against PostgreSQL with a files folder. */
export function describeContract(defineTests) {
  describe.each([
    ['in memory', memoryStores],
    ['on PostgreSQL', realStores],
  ])('%s', (_name, openStores) => {
    let stores;
    let clockMs = Date.parse('2026-06-14T12:00:00Z');
    const now = () => new Date(clockMs);
    const api = {
      passMinutes: (minutes) => (clockMs += minutes * 60_000),
      sweep: () => sweep({ ...stores, now }),
      countFilesOf: ({ id }) =>
        stores.listFiles().filter((path) => path.startsWith(`${id}/`)).length,
    };

    beforeAll(async () => {
      stores = await openStores();
      const { database, files } = stores;
      Object.assign(api, await startMemoryApi({ database, files, now }));
    });
    // Lets the counts of attempts expire between tests.
    beforeEach(() => void api.passMinutes(60));
    afterAll(async () => {
      await api.close();
      await stores.close();
    });

    defineTests(api);
  });
}
