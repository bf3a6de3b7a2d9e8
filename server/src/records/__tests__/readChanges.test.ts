import { randomUUID } from 'node:crypto';
import { aDriver, aLap } from '../../../../test/builders';
import { refusal, signInAgain, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, feedAt, remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  const pageSizes = async (after) =>
    (await owner.pages(after)).map(({ changes }) => changes.length);

  function addLaps({ id: sessionId }, count) {
    const laps = Array.from({ length: count }, (_, number) => aLap({ sessionId, number }));
    return owner.save(laps.map((lap) => create('lap', lap)));
  }

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
  });

  it('has nothing for a new team', async () => {
    expect(await owner.page()).toEqual({ changes: [], cursor: 0, hasMore: false });
  });

  it('returns every kind of record as it was saved', async () => {
    const saved = await fillTeam(owner);
    const setup = { ...saved.setup, version: 1, createdBy: owner.id, createdByName: 'Team owner' };
    const note = { ...saved.note, authorId: owner.id, authorName: 'Team owner' };

    const expected = Object.entries({ ...saved, setup, note });
    expect(await owner.changes()).toEqual(
      expected.map(([kind, record]) => ({ action: 'put', kind, record })),
    );
  });

  it('returns text as text, whatever it holds', async () => {
    const driver = aDriver({ name: `Zoë 🏁 '); drop table drivers; -- \\ "$1"` });

    await owner.save([create('driver', driver)]);

    expect(await owner.list('driver')).toEqual([driver]);
  });

  it('returns only the latest state of what changed after the cursor', async () => {
    const { cursor } = await owner.save([create('driver', aDriver())]);
    const driver = aDriver();
    await owner.save([create('driver', driver)]);
    await owner.save([update('driver', { ...driver, number: 7 })]);

    expect(await owner.changes(cursor)).toEqual([
      { action: 'put', kind: 'driver', record: { ...driver, number: 7 } },
    ]);
  });

  it('reaches the cursor of an edit that changed nothing', async () => {
    const driver = aDriver();
    const { cursor } = await owner.save([create('driver', driver)]);

    const { body: reply } = await owner.edit([update('driver', driver)], { ageMs: 5000 });

    expect(await owner.page(cursor)).toEqual({ changes: [], cursor: reply.cursor, hasMore: false });
  });

  it('ends a page between two edits, never inside one', async () => {
    const { session } = await fillTeam(owner);
    const { cursor } = await owner.page();

    for (const count of [600, 600, 10]) await addLaps(session, count);

    expect(await pageSizes(cursor)).toEqual([1200, 10]);
  });

  it('keeps a deletion that is larger than a page together', async () => {
    const { session } = await fillTeam(owner);
    const { cursor } = await addLaps(session, 1100);

    await owner.save([remove('session', session)]);
    await owner.save([create('driver', aDriver())]);

    expect(await pageSizes(cursor)).toEqual([1106, 1]);
  });

  describe('personal records', () => {
    const favorite = { id: randomUUID(), circuitId: 'osm-way-1' };

    it('reach the user’s other phone', async () => {
      const charts = [{ title: 'Power', channels: ['speed', 'rpm'] }];
      const view = { id: randomUUID(), name: 'Power', charts };
      const settings = { id: owner.id, theme: 'dark', speedUnit: 'mph', lastViewId: view.id };

      await feedAt(owner, '/account').save([
        create('preferences', settings),
        create('favorite', favorite),
        create('savedView', view),
      ]);

      const changes = await feedAt(await signInAgain(owner), '/account').changes();
      expect(changes.map(({ record }) => record)).toMatchObject([settings, favorite, view]);
    });

    it('reach nobody else', async () => {
      const coach = await addMember(owner, 'coach');

      await feedAt(owner, '/account').save([create('favorite', favorite)]);

      expect(await feedAt(coach, '/account').changes()).toEqual([]);
      expect(await coach.changes()).toEqual([]);
    });

    it('don’t mix with a team’s', async () => {
      const account = feedAt(owner, '/account');

      expect(await owner.edit([create('favorite', favorite)])).toEqual(refusal(400, 'kind'));
      expect(await account.edit([create('driver', aDriver())])).toEqual(refusal(400, 'kind'));
    });
  });
});
