import { unzipSync } from 'fflate';
import { anEngine, aNote, aSetup, someEquipment } from '../../../../test/builders';
import { allStoredOn, open, pack } from '../../../../test/paddock/handovers';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { FAST_HEAT, importRun, SLOW_HEAT } from '../../../../test/paddock/recordings';
import { sessionDetail } from '../../sessionDetail/sessionDetail';
import { referenceLap } from '../../sessions/referenceLap';
import { isHandover } from '../handoverFile';

let paddock, mechanic, coach, session, file;
beforeEach(async () => {
  paddock = await openPaddock();
  mechanic = await paddock.join('mechanic');
  coach = await paddock.join('coach');
  session = await importRun(paddock, mechanic, FAST_HEAT);
  file = await pack(mechanic, session);
});

it('is told from a recording by its content', () => {
  expect(isHandover({ name: 'Shared file', bytes: file })).toBe(true);
  expect(isHandover(FAST_HEAT)).toBe(false);
});

it('is a zip with the original recording in it', () => {
  expect(Buffer.compare(unzipSync(file)[session.rawKey], FAST_HEAT.bytes)).toBe(0);
});

it('shows the receiver the sender’s layout, verdicts and conditions', async () => {
  const { lap } = referenceLap(mechanic.records, session);
  await mechanic.save('lapValidity', { id: lap.id, valid: false });
  await mechanic.save('conditions', { id: session.id, surface: 'wet' });

  await open(coach, await pack(mechanic, session));

  const { layout, laps, conditions } = sessionDetail(coach.records, session.id);
  expect(layout.id).toBe(session.layoutId);
  expect(laps.map(({ isValid }) => isValid)).toEqual([false, true, false, false]);
  expect(conditions.surface).toBe('wet');
});

describe('a run with an engine and a tyre set', () => {
  let engine, tyres, run;
  beforeEach(async () => {
    engine = await mechanic.save('engine', anEngine());
    tyres = await mechanic.save('equipment', someEquipment());
    const setup = aSetup({ vehicleId: paddock.kart.id, tyreSetId: tyres.id });
    await mechanic.save('setup', setup);
    run = await importRun(paddock, mechanic, SLOW_HEAT, { engineId: engine.id, setupId: setup.id });
  });

  it('brings both along', async () => {
    await open(coach, await pack(mechanic, run));

    expect(coach.records.list('engine')).toEqual([engine]);
    expect(coach.records.list('equipment')).toEqual([tyres]);
  });

  it('still opens when the sender has deleted them', async () => {
    await mechanic.remove('engine', engine);
    await mechanic.remove('equipment', tyres);

    expect(await open(coach, await pack(mechanic, run))).toBe(run.id);
  });
});

it('brings the driver’s reference lap from an earlier run', async () => {
  const later = await importRun(paddock, mechanic, SLOW_HEAT);

  await open(coach, await pack(mechanic, later));

  const { lap } = referenceLap(coach.records, later);
  expect(lap.sessionId).toBe(session.id);
  expect(await coach.data.files.sizeOf(lap.sampleKey)).toBeGreaterThan(0);
});

it('can be handed on by its receiver', async () => {
  const parent = await paddock.join('parent');
  await open(coach, file);

  expect(await open(parent, await pack(coach, session))).toBe(session.id);
});

it('can be made offline by a member who has synced the laps but not the recording', async () => {
  for (const member of [mechanic, coach]) await member.sync();
  await coach.data.fetchAhead();
  coach.phone.setOnline(false);

  expect(await open(paddock.owner, await pack(coach, session))).toBe(session.id);
});

it('changes nothing when it is opened again', async () => {
  await open(coach, file);
  const before = allStoredOn(coach);

  expect(await open(coach, file)).toBe(session.id);
  expect(allStoredOn(coach)).toEqual(before);
});

it('adds only the missing files to a session that the phone has synced', async () => {
  await mechanic.save('session', { ...session, fileName: 'Renamed.csv' });
  for (const member of [mechanic, coach]) await member.sync();

  await open(coach, file);

  expect(coach.records.list('session')).toMatchObject([{ fileName: 'Renamed.csv' }]);
  expect(await coach.data.files.sizeOf(session.rawKey)).toBe(FAST_HEAT.bytes.length);
});

it('sends the server nothing, even from the owner’s phone', async () => {
  const { owner } = paddock;
  const methods = new Set();
  owner.intercept(/./, (sendOn, init) => methods.add(init.method ?? 'GET') && sendOn());

  await open(owner, file);
  await owner.sync();

  expect([...methods]).toEqual(['GET']);
});

it('leaves nothing behind when the phone fills up halfway', async () => {
  const before = allStoredOn(coach);
  const { files } = coach.phone.stored;
  Object.defineProperty(coach.phone, 'isFull', { get: () => files.size >= 2 });

  await expect(open(coach, file)).rejects.toMatchObject({ kind: 'storage' });

  expect(allStoredOn(coach)).toEqual(before);
});

it.each([
  ['coach', () => [coach, mechanic, coach]],
  ['mechanic', () => [mechanic, coach]],
])('ends as one session with its note when the %s is online first', async (_, order) => {
  await open(coach, file);
  const { lap } = referenceLap(coach.records, session);
  const { id } = await coach.save('note', aNote({ sessionId: session.id, lapId: lap.id }));

  for (const member of [...order(), paddock.owner]) await member.sync();

  for (const { records, status } of [coach, paddock.owner]) {
    expect(records.list('session')).toEqual([session]);
    expect(records.list('note')).toMatchObject([{ id, lapId: lap.id }]);
    expect(status.waitingCount).toBe(0);
  }
});
