import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createThrowAwayDatabase, runSql } from '../../../../dev/database';
import { createInjectedApi } from '../../../../dev/memoryApi/injectedApi';
import { aDriver } from '../../../../test/builders';
import { signUp } from '../../../../test/server/client';
import { create, feedAt } from '../../../../test/server/edits';
import { createTeam } from '../../../../test/server/team';
import { migrateDatabase } from '../migrateDatabase';
import { postgresDatabase } from '../postgresDatabase';

const AFTER_RESTORE = readFileSync(join(__dirname, '../../../afterRestore.sql'), 'utf8');
const CURSOR_BEYOND_THE_BACKUP = 500;

let throwAway, database, owner;

beforeAll(async () => {
  throwAway = await createThrowAwayDatabase();
  await migrateDatabase(throwAway.url);
  database = postgresDatabase(throwAway.url, () => {});
  owner = await createTeam(await signUp(await createInjectedApi({ database })));
});

afterAll(async () => {
  await database.close();
  await throwAway.drop();
});

it('gives a phone that was ahead of the backup the team’s records again', async () => {
  const driver = aDriver();
  await owner.save([create('driver', driver)]);

  await runSql(throwAway.url, AFTER_RESTORE);

  expect(await owner.changes(CURSOR_BEYOND_THE_BACKUP)).toMatchObject([{ record: driver }]);
});

it('gives a phone that was ahead of the backup the user’s own records again', async () => {
  const account = feedAt(owner, '/account');
  const settings = { id: owner.id, theme: 'dark' };
  await account.save([create('preferences', settings)]);

  await runSql(throwAway.url, AFTER_RESTORE);

  expect(await account.changes(CURSOR_BEYOND_THE_BACKUP)).toMatchObject([{ record: settings }]);
});
