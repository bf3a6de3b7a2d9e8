import { aKart, aNote } from '../../../../../test/builders';
import { importHeat, RAW_BYTES } from '../../../../../test/paddock/heats';
import { openPaddock } from '../../../../../test/paddock/openPaddock';

let paddock, owner, mechanic;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
  mechanic = await paddock.join('mechanic');
});

it('keeps word that an import was applied across a restart, until it is dismissed', async () => {
  const { session } = await importHeat(mechanic, paddock.aHeat());
  await mechanic.sync();
  await mechanic.restart();
  expect(mechanic.receipts).toMatchObject([{ id: session.id, outcome: 'applied' }]);

  await mechanic.data.book.dismissReceipt(session.id);

  expect(mechanic.receipts).toEqual([]);
  expect(await mechanic.data.files.sizeOf(session.rawKey)).toBe(RAW_BYTES.length);
});

it('makes one session, with the second phone’s note, of a run that two phones imported', async () => {
  const { session } = await importHeat(mechanic, paddock.aHeat());
  await importHeat(owner, paddock.aHeat({ id: session.id }));
  const note = await owner.save('note', aNote({ sessionId: session.id }));

  for (const member of [mechanic, owner, mechanic]) await member.sync();

  expect(owner.receipts).toMatchObject([{ outcome: 'duplicate' }]);
  expect(owner.records.list('session')).toEqual([session]);
  expect(mechanic.records.list('note')).toMatchObject([{ id: note.id }]);
});

it('moves a note to its session when the team’s import of the run lacks the lap', async () => {
  const { session } = await importHeat(mechanic, paddock.aHeat({ lapTimesMs: [] }));
  const { laps } = await importHeat(owner, paddock.aHeat({ id: session.id }));
  await owner.save('note', aNote({ sessionId: session.id, lapId: laps[0].id }));

  for (const member of [mechanic, owner, owner, mechanic]) await member.sync();

  expect(mechanic.records.list('note')).toMatchObject([{ sessionId: session.id, lapId: null }]);
});

it('imports a deleted run again', async () => {
  const { session } = await importHeat(mechanic, paddock.aHeat());
  await mechanic.sync();
  await mechanic.remove('session', session);

  const again = await importHeat(mechanic, paddock.aHeat({ id: session.id }));
  await mechanic.sync();

  expect(mechanic.records.list('session')).toEqual([again.session]);
  expect(mechanic.receipts).toMatchObject([{ outcome: 'applied' }]);
});

it('gives the server’s reason when the importer’s role has changed', async () => {
  await importHeat(mechanic, paddock.aHeat());
  await paddock.changeRole(mechanic, 'parent');

  await mechanic.sync();

  expect(mechanic.receipts).toMatchObject([
    { outcome: 'refused', message: expect.stringContaining('parent') },
  ]);
});

describe('an import whose kart a team-mate has deleted', () => {
  let session, note;
  beforeEach(async () => {
    const kart = await owner.save('vehicle', aKart());
    await owner.sync();
    ({ session } = await importHeat(owner, paddock.aHeat({ vehicleId: kart.id })));
    await owner.save('session', { ...session, fileName: 'corrected.xrk' });
    note = await owner.save('note', aNote({ sessionId: session.id }));
    await mechanic.sync();
    await mechanic.remove('vehicle', kart);
    for (const member of [mechanic, owner]) await member.sync();
    await owner.restart();
  });

  it('keeps its recording, and no other file', async () => {
    expect(owner.receipts).toMatchObject([{ outcome: 'refused', rawKey: session.rawKey }]);
    expect([...owner.phone.stored.files.values()]).toEqual([RAW_BYTES]);
  });

  it('keeps its note pending until the run is imported again', async () => {
    expect(owner.records.isPending('note', note.id)).toBe(true);

    await importHeat(owner, paddock.aHeat({ id: session.id, rawKey: session.rawKey }));
    for (const member of [owner, mechanic]) await member.sync();

    expect(mechanic.records.list('note')).toMatchObject([{ id: note.id }]);
    expect(owner.status.waitingCount).toBe(0);
  });

  it('leaves nothing behind when it is given up', async () => {
    await owner.data.book.dismissReceipt(session.id);

    expect(owner.status.waitingCount).toBe(0);
    expect(owner.phone.stored.files.size).toBe(0);
  });
});
