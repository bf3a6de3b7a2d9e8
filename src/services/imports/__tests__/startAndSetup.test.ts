import { aKart, aSetup } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { aRecording, asCsv, HEAT, importer, STARTED_AT } from './importing';

const UNDATED = asCsv({ ...aRecording(), startedAt: null });
const DAY_BEFORE = '2026-06-13T15:00:00.000Z';

let paddock, owner, queue;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
});

describe('a session’s start', () => {
  it('is the file’s own, whatever the logger lists', async () => {
    await queue.importAllFrom(await queue.addLogger([{ ...HEAT, date: DAY_BEFORE }]));

    expect(queue.session.startedAt).toBe(STARTED_AT);
  });

  it('is the logger’s date for a file without one', async () => {
    await queue.importAllFrom(await queue.addLogger([{ ...UNDATED, date: DAY_BEFORE }]));

    expect(queue.session.startedAt).toBe(DAY_BEFORE);
  });

  it('is asked for when the logger’s clock was never set', async () => {
    await queue.importAllFrom(
      await queue.addLogger([{ ...UNDATED, date: '1980-01-01T00:04:00Z' }]),
    );

    expect(queue.question).toEqual({ kind: 'date' });
  });

  it('is what the user enters for a picked file without one', async () => {
    await queue.pick(UNDATED);

    await queue.answer({ enteredStart: DAY_BEFORE });

    expect(queue.session.startedAt).toBe(DAY_BEFORE);
  });
});

describe('a session’s setup', () => {
  let inForce;
  beforeEach(async () => {
    const vehicleId = paddock.kart.id;
    await owner.save('setup', aSetup({ vehicleId, createdAt: '2026-05-01T08:00:00Z' }));
    inForce = await owner.save('setup', aSetup({ vehicleId, createdAt: DAY_BEFORE }));
  });

  it('is the version in force when the run started', async () => {
    await queue.pick(HEAT);

    expect(queue.session.setupId).toBe(inForce.id);
  });

  it('is another version if the user picks one', async () => {
    await queue.pick(HEAT, { setupId: paddock.setup.id });

    expect(queue.session.setupId).toBe(paddock.setup.id);
  });

  it('is a new, empty one for a kart that has none', async () => {
    const kart = await owner.save('vehicle', aKart());

    await queue.pick(HEAT, { vehicleId: kart.id });

    const setup = owner.records.get('setup', queue.session.setupId);
    expect(setup).toMatchObject({ vehicleId: kart.id, gearing: '', tyrePressureRearBar: null });
  });
});
