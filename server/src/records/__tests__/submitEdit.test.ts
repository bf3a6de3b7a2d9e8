import { randomUUID } from 'node:crypto';
import { aDriver, aKart, aNote, aSetup } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove, update } from '../../../../test/server/edits';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  const kart = aKart({ name: 'First name' });
  const rename = (name) => update('vehicle', { ...kart, name });
  let owner;
  const kartNames = async () => (await owner.list('vehicle')).map(({ name }) => name);

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    await owner.save([create('vehicle', kart)], { ageMs: 60_000 });
  });

  describe('the last write', () => {
    it('is the one made last, not the one that arrives last', async () => {
      await owner.save([rename('Newer')], { ageMs: 1000 });

      expect(await owner.outcomeOf([rename('Older')], { ageMs: 2000 })).toBe('superseded');
      expect(await kartNames()).toEqual(['Newer']);
    });

    it('may be a create of a record that exists', async () => {
      await owner.save([create('vehicle', { ...kart, name: 'Newer' })]);

      expect(await owner.outcomeOf([create('vehicle', kart)], { ageMs: 1 })).toBe('superseded');
      expect(await kartNames()).toEqual(['Newer']);
    });

    it('is a phone’s later edit, even where the ages say otherwise', async () => {
      const senderId = randomUUID();
      await owner.save([rename('Earlier')], { senderId, ageMs: 0 });

      await owner.save([rename('Later')], { senderId, ageMs: 5000 });

      expect(await kartNames()).toEqual(['Later']);
    });

    it('is not dated back by a phone’s later edit with a greater age', async () => {
      const senderId = randomUUID();
      await owner.save([rename('Earlier')], { senderId, ageMs: 0 });
      await owner.save([rename('Later')], { senderId, ageMs: 5000 });

      const fromOtherPhone = { senderId: randomUUID(), ageMs: 3000 };
      expect(await owner.outcomeOf([rename('Other')], fromOtherPhone)).toBe('superseded');
    });

    it('is never an edit with an absurd age', async () => {
      expect(await owner.outcomeOf([rename('Ancient')], { ageMs: 1e300 })).toBe('superseded');
    });

    it('is decided for each record, so one stale write doesn’t lose the rest of its edit', async () => {
      const driver = aDriver();

      await owner.save([rename('Ancient'), create('driver', driver)], { ageMs: 1e300 });

      expect(await kartNames()).toEqual(['First name']);
      expect(await owner.list('driver')).toEqual([driver]);
    });
  });

  describe('a deletion', () => {
    it('beats a newer edit that arrived first', async () => {
      await owner.save([rename('Newer')]);

      await owner.save([remove('vehicle', kart)], { ageMs: 5000 });

      expect(await kartNames()).toEqual([]);
    });

    it('beats a newer update that arrives later', async () => {
      await owner.save([remove('vehicle', kart)], { ageMs: 5000 });

      expect(await owner.outcomeOf([rename('Newer')])).toBe('deleted');
    });

    it('gives way only to a create made after it', async () => {
      await owner.save([remove('vehicle', kart)], { ageMs: 5000 });

      expect(await owner.outcomeOf([create('vehicle', kart)], { ageMs: 5001 })).toBe('deleted');
      expect(await owner.outcomeOf([create('vehicle', kart)], { ageMs: 4999 })).toBe('applied');
    });

    it('counts from the later of two phones’ deletions', async () => {
      await owner.save([remove('vehicle', kart)], { ageMs: 5000 });
      await owner.save([remove('vehicle', kart)], { ageMs: 1000 });

      expect(await owner.outcomeOf([create('vehicle', kart)], { ageMs: 3000 })).toBe('deleted');
    });

    it('gives way to the same phone’s next create, whatever its age', async () => {
      const senderId = randomUUID();
      await owner.save([remove('vehicle', kart)], { senderId });

      await owner.save([create('vehicle', kart)], { senderId, ageMs: 5000 });

      expect(await kartNames()).toEqual(['First name']);
    });
  });

  describe('an edit', () => {
    it('applies its writes in the order sent', async () => {
      await owner.save([remove('vehicle', kart), create('vehicle', kart), rename('Last')]);

      expect(await kartNames()).toEqual(['Last']);
    });

    it('stores nothing when a later write is refused', async () => {
      const answer = await owner.edit([rename('Changed'), create('setup', aSetup())]);

      expect(answer).toEqual(refusal(400, 'vehicleId'));
      expect(await kartNames()).toEqual(['First name']);
    });

    it('stores nothing when a later write must wait', async () => {
      expect(await owner.outcomeOf([rename('Changed'), create('note', aNote())])).toBe('waiting');
      expect(await kartNames()).toEqual(['First name']);
    });

    it('can’t update a record that was never saved', async () => {
      expect(await owner.edit([update('driver', aDriver())])).toEqual(refusal(404, 'id'));
    });
  });

  describe('a resent edit', () => {
    const id = randomUUID();

    it('gets its first reply and changes nothing', async () => {
      const firstReply = await owner.save([rename('Resent')], { id });
      await owner.save([rename('Newer')]);

      expect(await owner.save([rename('Resent')], { id })).toEqual(firstReply);
      expect(await kartNames()).toEqual(['Newer']);
    });

    it('takes effect once when both copies arrive together', async () => {
      const send = () => owner.save([rename('Resent')], { id });

      const [first, second] = await Promise.all([send(), send()]);

      expect(second).toEqual(first);
    });

    it('stays deleted after its record has come back', async () => {
      await owner.save([remove('vehicle', kart)]);
      await owner.edit([rename('Too late')], { id });
      await owner.save([create('vehicle', kart)]);

      expect(await owner.outcomeOf([rename('Too late')], { id })).toBe('deleted');
    });

    it('stays applied after its sender has lost the role', async () => {
      const mechanic = await addMember(owner, 'mechanic');
      await mechanic.save([rename('Resent')], { id });
      await owner.patch(`${owner.teamPath}/members/${mechanic.id}`, { role: 'parent' });

      expect(await mechanic.outcomeOf([rename('Resent')], { id })).toBe('applied');
    });
  });
});
