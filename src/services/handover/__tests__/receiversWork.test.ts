import { aCustomCircuit, aDriver, aKart, aSetup } from '../../../../test/builders';
import { altered, open, pack, recordIn } from '../../../../test/paddock/handovers';
import { importHeat, RAW_BYTES } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { FAST_HEAT, importRun, SLOW_HEAT } from '../../../../test/paddock/recordings';
import { questionOf } from '../../imports/questions';

let paddock, sender, mechanic;
beforeEach(async () => {
  paddock = await openPaddock();
  sender = paddock.owner;
  mechanic = await paddock.join('mechanic');
});

/** Hands a run over from a phone that stays offline. */
async function receive(assignment) {
  const session = await importRun(paddock, sender, FAST_HEAT, assignment);
  await open(mechanic, await pack(sender, session));
  return session;
}

async function sessionsOnServer() {
  await mechanic.sync();
  return (await paddock.join('parent')).records.list('session');
}

async function fileThatClaims(storageKey) {
  const file = await pack(sender, await importRun(paddock, sender, FAST_HEAT));
  return altered(sender, file, (handover) => {
    const lap = recordIn(handover, 'lap');
    handover.files.set(storageKey, handover.files.get(lap.sampleKey));
    lap.sampleKey = storageKey;
  });
}

describe('what the phone already has', () => {
  it('keeps a stored file whose key a hand-over claims, also once that is removed', async () => {
    const { session } = await importHeat(mechanic, paddock.aHeat());

    const id = await open(mechanic, await fileThatClaims(session.rawKey));
    await mechanic.remove('session', { id });

    expect(await mechanic.data.files.read(session.rawKey)).toEqual(RAW_BYTES);
  });

  it('still fetches the team’s file whose key a hand-over claims', async () => {
    const { session } = await importHeat(sender, paddock.aHeat());
    for (const member of [sender, mechanic]) await member.sync();

    await open(mechanic, await fileThatClaims(session.rawKey));

    expect([...(await mechanic.data.files.read(session.rawKey))]).toEqual([...RAW_BYTES]);
  });

  it('keeps a record from an earlier hand-over', async () => {
    const driver = await sender.save('driver', aDriver({ name: 'New driver' }));
    await receive({ driverId: driver.id });
    await sender.save('driver', { ...driver, name: 'Another name' });
    const later = await importRun(paddock, sender, SLOW_HEAT, { driverId: driver.id });

    await open(mechanic, await pack(sender, later));

    expect(mechanic.records.get('driver', driver.id).name).toBe('New driver');
  });
});

describe('the receiver’s own import', () => {
  it('reaches the server without the sender’s new setup and layout', async () => {
    const createdAt = '2026-06-14T12:30:00Z';
    await sender.save('setup', aSetup({ vehicleId: paddock.kart.id, createdAt }));
    await receive();

    const { id } = await importRun(paddock, mechanic, SLOW_HEAT);

    expect(await sessionsOnServer()).toMatchObject([{ id, setupId: paddock.setup.id }]);
  });

  it('makes a kart’s empty setup itself, though the hand-over has the same one', async () => {
    const kart = await sender.save('vehicle', aKart({ name: 'Kart 2' }));
    for (const member of [sender, mechanic]) await member.sync();
    const { setupId } = await receive({ vehicleId: kart.id });

    const { id } = await importRun(paddock, mechanic, SLOW_HEAT, { vehicleId: kart.id });

    expect(await sessionsOnServer()).toMatchObject([{ id, setupId }]);
  });

  it('takes the place of a copy of the same recording', async () => {
    const { id } = await receive();

    await importRun(paddock, mechanic, FAST_HEAT);

    expect(await sessionsOnServer()).toMatchObject([{ id }]);
  });

  it.each([
    ['driver', 'driverId', aDriver(), 'assignment'],
    ['vehicle', 'vehicleId', aKart(), 'assignment'],
    ['circuit', 'circuitId', aCustomCircuit(), 'circuit'],
  ])('asks for another %s than one that only a copy has', async (kind, field, record, asked) => {
    await sender.save(kind, record);
    await receive({ [field]: record.id });

    await expect(importRun(paddock, mechanic, SLOW_HEAT, { [field]: record.id })).rejects.toThrow();

    const [job] = mechanic.data.imports.state.getState();
    expect(questionOf(mechanic.records, job)).toMatchObject({ kind: asked });
  });
});

describe('a setup for a kart that only a copy has', () => {
  let setup;
  beforeEach(async () => {
    const kart = await sender.save('vehicle', aKart({ name: 'Kart 2' }));
    await receive({ vehicleId: kart.id });
    setup = aSetup({ vehicleId: kart.id });
  });

  it('is refused at once, with the reason', async () => {
    await expect(mechanic.save('setup', setup)).rejects.toThrow('The kart came with a hand-over');
  });

  it('is taken once the sender has synced', async () => {
    for (const member of [sender, mechanic]) await member.sync();

    await mechanic.save('setup', setup);

    expect(mechanic.records.isPending('setup', setup.id)).toBe(true);
  });
});
