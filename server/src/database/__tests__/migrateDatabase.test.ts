import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createThrowAwayDatabase, runSql } from '../../../../dev/database';
import { createInjectedApi } from '../../../../dev/memoryApi/injectedApi';
import { RECORD_KINDS, recordSchemas } from '../../../../domain/records/kinds';
import { aSetup } from '../../../../test/builders';
import { accepted, signInAgain } from '../../../../test/server/client';
import { create, feedAt } from '../../../../test/server/edits';
import { inTeam } from '../../../../test/server/team';
import { argon2Hasher } from '../../accounts/passwordHasher';
import { migrateDatabase } from '../migrateDatabase';
import { postgresDatabase } from '../postgresDatabase';

// A dump of a whole database as that release left it. Add new ones, and never change an old one.
describe.each(['release-1.0.sql'])('the database in %s, once migrated', (fixture) => {
  let throwAway;
  let database;
  let owner;

  beforeAll(async () => {
    throwAway = await createThrowAwayDatabase();
    database = postgresDatabase(throwAway.url, () => {});
    await runSql(throwAway.url, readFileSync(join(__dirname, 'fixtures', fixture), 'utf8'));
    await migrateDatabase(throwAway.url);

    const api = await createInjectedApi({ database, passwords: argon2Hasher });
    const user = await signInAgain({ api, email: 'owner@example.com' });
    owner = inTeam(user, accepted(await user.get('/teams'))[0]);
  });

  afterAll(async () => {
    await database.close();
    await throwAway.drop();
  });

  it('holds a valid record of every kind', async () => {
    const changes = [...(await owner.changes()), ...(await feedAt(owner, '/account').changes())];
    const puts = changes.filter(({ action }) => action === 'put');

    expect(new Set(puts.map(({ kind }) => kind))).toEqual(new Set(RECORD_KINDS));
    for (const { kind, record } of puts) expect(recordSchemas[kind].parse(record)).toEqual(record);
  });

  it('keeps its values and its deletions', async () => {
    expect(await owner.list('lap')).toMatchObject([{ timeMs: 52_000 }]);
    expect(await owner.list('session')).toMatchObject([{ startedAt: '2026-06-14T12:00:00.000Z' }]);
    expect((await owner.changes())[0]).toMatchObject({ action: 'remove', kind: 'driver' });
  });

  it('carries on its change feed and its setup numbers', async () => {
    const [kart] = await owner.list('vehicle');
    const { cursor } = await owner.page();

    await owner.save([create('setup', aSetup({ vehicleId: kart.id }))]);

    expect(await owner.changes(cursor)).toMatchObject([{ record: { version: 2 } }]);
  });
});
