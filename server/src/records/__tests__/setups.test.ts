import { randomUUID } from 'node:crypto';
import { aKart, aSetup } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  let saved;
  const nextSetup = (fields) => ({ ...saved.setup, id: randomUUID(), ...fields });
  const stored = async ({ id }) => (await owner.list('setup')).find((setup) => setup.id === id);

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    saved = await fillTeam(owner);
  });

  it('numbers two phones’ setups apart, and leaves the session on its own', async () => {
    const mechanic = await addMember(owner, 'mechanic');

    await Promise.all(
      [owner, mechanic].map((phone) => phone.save([create('setup', nextSetup({ version: 2 }))])),
    );

    expect((await owner.list('setup')).map(({ version }) => version).sort()).toEqual([1, 2, 3]);
    expect(await owner.list('session')).toMatchObject([{ setupId: saved.setup.id }]);
  });

  it('numbers each kart’s setups from 1', async () => {
    const kart = aKart();
    const setup = aSetup({ vehicleId: kart.id });

    await owner.save([create('vehicle', kart), create('setup', setup)]);

    expect((await stored(setup)).version).toBe(1);
  });

  it('names the sender as the maker, whoever the setup names', async () => {
    const setup = nextSetup({ createdBy: randomUUID(), createdByName: 'Someone else' });

    await owner.save([create('setup', setup)]);

    expect(await stored(setup)).toMatchObject({ createdBy: owner.id, createdByName: 'Team owner' });
  });

  it.each([
    ['update', update],
    ['overwrite', create],
    ['remove', remove],
  ])('refuses to %s a version', async (_verb, write) => {
    const changed = { ...saved.setup, gearing: '12/80' };

    expect(await owner.edit([write('setup', changed)])).toEqual(refusal(409));
    expect((await stored(saved.setup)).gearing).toBe('11/82');
  });

  it('changes nothing when the same version is created again', async () => {
    const before = await owner.list('setup');

    await owner.save([create('setup', saved.setup)]);

    expect(await owner.list('setup')).toEqual(before);
  });

  it('keeps the link to a tyre set that has been deleted', async () => {
    await owner.save([remove('equipment', saved.equipment)]);

    await owner.save([create('setup', nextSetup())]);

    const tyreSetId = saved.equipment.id;
    expect(await owner.list('setup')).toMatchObject([{ tyreSetId }, { tyreSetId }]);
  });

  it.each([
    ['tyrePressureFrontBar', 0.29],
    ['tyrePressureRearBar', 2.51],
    ['gearing', '11-82'],
    ['gearing', '0/82'],
  ])('refuses %s of %j', async (field, value) => {
    const setup = nextSetup({ [field]: value });

    expect(await owner.edit([create('setup', setup)])).toEqual(refusal(400, field));
  });

  it('takes pressures at both limits, and gearing with spaces', async () => {
    const pressures = { tyrePressureFrontBar: 0.3, tyrePressureRearBar: 2.5 };
    const setup = nextSetup({ ...pressures, gearing: '11 / 82' });

    await owner.save([create('setup', setup)]);

    expect(await stored(setup)).toMatchObject({ ...pressures, gearing: '11/82' });
  });
});
