import { aCustomCircuit, aDriver, anEngine, aNote, aSetup } from '../../../../../test/builders';
import { importHeat } from '../../../../../test/paddock/heats';
import { openPaddock } from '../../../../../test/paddock/openPaddock';
import { loseReply } from '../../../../../test/paddock/requests';

let paddock, owner;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
});

describe('saving', () => {
  it('shows a record as pending, also after a restart, until the server has it', async () => {
    const driver = await owner.save('driver', aDriver());
    await owner.restart();
    expect(owner.records.isPending('driver', driver.id)).toBe(true);

    await owner.sync();

    expect(owner.records.get('driver', driver.id)).toEqual(driver);
    expect(owner.records.isPending('driver', driver.id)).toBe(false);
  });

  it('refuses an invalid record, naming the field', async () => {
    const setup = { ...aSetup({ vehicleId: paddock.kart.id }), tyrePressureRearBar: 3 };

    await expect(owner.save('setup', setup)).rejects.toMatchObject({
      kind: 'invalid',
      field: 'tyrePressureRearBar',
    });
  });

  it('does not show an edit that a full phone could not store', async () => {
    owner.phone.isFull = true;

    await expect(owner.save('driver', aDriver())).rejects.toMatchObject({ kind: 'storage' });

    expect(owner.records.list('driver')).toEqual([paddock.driver]);
  });

  it('changes a record whose creation is still queued', async () => {
    const driver = await owner.save('driver', aDriver());
    await owner.save('driver', { ...driver, number: 7 });

    await owner.sync();

    expect(owner.records.get('driver', driver.id).number).toBe(7);
    expect(owner.status.waitingCount).toBe(0);
  });

  it('moves a session’s run when its engine is corrected', async () => {
    const engine = await owner.save('engine', anEngine());
    const { session } = await importHeat(owner, paddock.aHeat());

    await owner.save('session', { ...session, engineId: engine.id });

    expect(owner.records.list('run')).toMatchObject([{ id: session.id, engineId: engine.id }]);
  });

  it('keeps the lists of other kinds the same through an edit and its sync', async () => {
    const karts = owner.records.list('vehicle');

    await owner.save('driver', aDriver());
    await owner.sync();

    expect(owner.records.list('vehicle')).toBe(karts);
  });
});

describe('removing', () => {
  it('hides a driver’s sessions and laps at once, and keeps their runs', async () => {
    await importHeat(owner, paddock.aHeat());

    await owner.remove('driver', paddock.driver);

    expect([...owner.records.list('session'), ...owner.records.list('lap')]).toEqual([]);
    expect(owner.records.list('run')).toHaveLength(1);
  });

  it('clears a removed engine from its sessions', async () => {
    const engine = await owner.save('engine', anEngine());
    const { session } = await importHeat(owner, paddock.aHeat({ engineId: engine.id }));

    await owner.remove('engine', engine);

    expect(owner.records.get('session', session.id).engineId).toBeNull();
  });

  it('refuses to remove a circuit that a session uses', async () => {
    const circuit = await owner.save('circuit', aCustomCircuit());
    await importHeat(owner, paddock.aHeat({ circuitId: circuit.id }));

    await expect(owner.remove('circuit', circuit)).rejects.toThrow(
      'A session still uses this circuit, so it can’t be deleted.',
    );
  });

  it('leaves nothing pending and no file when a never-sent session is deleted', async () => {
    const { session } = await importHeat(owner, paddock.aHeat());
    await owner.save('note', aNote({ sessionId: session.id }));

    await owner.remove('session', session);
    expect(owner.phone.stored.files.size).toBe(0);
    await owner.sync();

    expect(owner.status.waitingCount).toBe(0);
    expect(owner.notices).toEqual([]);
  });

  it('deletes a session that reached the server although its reply was lost', async () => {
    const { session } = await importHeat(owner, paddock.aHeat());
    owner.intercept(/edits/, loseReply);
    await owner.sync().catch(owner.stopIntercepting);

    await owner.remove('session', session);
    await owner.sync();

    expect((await paddock.join('coach')).records.list('session')).toEqual([]);
  });
});
