import { aNote } from '../../../../../test/builders';
import { handOver, importHeat, SAMPLE_BYTES } from '../../../../../test/paddock/heats';
import { MINUTE_MS, openPaddock } from '../../../../../test/paddock/openPaddock';

let paddock, mechanic, coach, session, laps;
beforeEach(async () => {
  paddock = await openPaddock();
  mechanic = await paddock.join('mechanic');
  coach = await paddock.join('coach');
  const heat = await importHeat(mechanic, paddock.aHeat());
  const outdatedDriver = { kind: 'driver', record: { ...paddock.driver, name: 'Old name' } };
  ({ session, laps } = await handOver(coach, heat, [outdatedDriver]));
});

it('shows a handed-over session with its samples, also after a restart offline', async () => {
  coach.phone.setOnline(false);

  await coach.restart();

  expect(coach.records.get('session', session.id)).toEqual(session);
  expect(coach.records.isLocalCopy('session', session.id)).toBe(true);
  expect(await coach.data.files.read(laps[0].sampleKey)).toEqual(SAMPLE_BYTES);
});

it('shows the server’s version of a record that the copy also has', () => {
  expect(coach.records.list('driver')).toEqual([paddock.driver]);
  expect(coach.records.isLocalCopy('driver', paddock.driver.id)).toBe(false);
});

it('never uploads the copy, even from a phone that may import', async () => {
  await handOver(paddock.owner, { session, laps });

  await paddock.owner.sync();

  expect((await paddock.join('parent')).records.list('session')).toEqual([]);
});

it('holds a note until the session reaches the server, and then gives way', async () => {
  const note = await coach.save('note', aNote({ sessionId: session.id }));
  await coach.sync();
  expect(coach.records.isPending('note', note.id)).toBe(true);

  for (const member of [mechanic, coach, mechanic]) await member.sync();

  expect(mechanic.records.list('note')).toMatchObject([{ id: note.id }]);
  expect(coach.records.isLocalCopy('session', session.id)).toBe(false);
  expect(await coach.data.files.sizeOf(laps[0].sampleKey)).toBe(SAMPLE_BYTES.length);
});

it('goes, with its note, when the importer deletes the session before sending it', async () => {
  await coach.save('note', aNote({ sessionId: session.id }));
  await mechanic.remove('session', session);

  for (const member of [mechanic, coach]) await member.sync();

  expect(coach.records.list('session')).toEqual([]);
  expect(coach.status.waitingCount).toBe(0);
});

it('goes, with its files, when the team deletes its driver', async () => {
  await paddock.owner.remove('driver', paddock.driver);

  for (const member of [paddock.owner, coach]) await member.sync();

  expect([...coach.records.list('driver'), ...coach.records.list('lap')]).toEqual([]);
  expect(coach.phone.stored.files.size).toBe(0);
});

it('can be discarded without losing a note or deleting the team’s session', async () => {
  const note = await coach.save('note', aNote({ sessionId: session.id }));

  await coach.remove('session', session);
  expect(coach.records.list('session')).toEqual([]);
  expect(coach.phone.stored.files.size).toBe(0);

  for (const member of [coach, mechanic, coach, mechanic]) await member.sync();
  expect(mechanic.records.where('note', 'sessionId', session.id)).toMatchObject([{ id: note.id }]);
});

describe('a note whose session has not reached the server in a month', () => {
  let note;
  beforeEach(async () => {
    note = await coach.save('note', aNote({ sessionId: session.id, text: 'Use more kerb' }));
    paddock.nowMs += 31 * 24 * 60 * MINUTE_MS;
  });

  it('stays pending while the copy is on the phone', async () => {
    await coach.sync();

    expect(coach.records.isPending('note', note.id)).toBe(true);
  });

  it('is given up, and quoted, once the copy is gone', async () => {
    await coach.remove('session', session);

    await coach.sync();

    expect(coach.status.waitingCount).toBe(0);
    expect(coach.notices).toEqual([
      'Couldn’t save the note “Use more kerb”. Its session never reached the team.',
    ]);
  });
});
