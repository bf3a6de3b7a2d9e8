import { createThrowAwayDatabase } from '../../../dev/database';
import { aDriver } from '../../../test/builders';
import { client, signedInWith, signUp, statusesOf } from '../../../test/server/client';
import { create } from '../../../test/server/edits';
import { startServerProcess } from '../../../test/server/serverProcess';
import { createTeam, inTeam } from '../../../test/server/team';

const WRITERS = 12;
const EDITS_EACH = 25;

let database;
let servers;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  // Both find an empty database, and both set out to migrate it.
  servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

/** Follows the cursor, from one server and the other in turn, until the writing has ended. */
async function readIdsDuring(writing, phones) {
  let isWriting = true;
  const written = writing.finally(() => (isWriting = false));
  const ids = [];
  let cursor = 0;

  async function readPage(phone) {
    const page = await phone.page(cursor);
    ids.push(...page.changes.map(({ record }) => record.id));
    cursor = page.cursor;
  }

  while (isWriting) for (const phone of phones) await readPage(phone);
  await written;
  await readPage(phones[0]);
  return ids;
}

it('gives a reader that follows the cursor each concurrent write exactly once', async () => {
  const owner = await createTeam(await signUp(servers[0]));
  const phones = servers.map((server) => inTeam(signedInWith(server, owner), owner.team));
  const batches = Array.from({ length: WRITERS }, () =>
    Array.from({ length: EDITS_EACH }, () => aDriver()),
  );

  const writing = Promise.all(
    batches.map(async (drivers, writer) => {
      for (const driver of drivers) await phones[writer % 2].save([create('driver', driver)]);
    }),
  );
  const readIds = await readIdsDuring(writing, phones);

  const writtenIds = batches.flat().map(({ id }) => id);
  expect(readIds.sort()).toEqual(writtenIds.sort());
});

it('counts guesses across both processes', async () => {
  const { email } = await signUp(servers[0]);
  const guess = (index) => client(servers[index % 2]).post('/auth/login', { email, password: 'x' });

  expect((await statusesOf(11, guess)).at(-1)).toBe(429);
});
