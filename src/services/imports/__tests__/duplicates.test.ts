import { sessionIdOf } from '../../../../domain/ids';
import { aDriver, aKart, anEngine, aNote } from '../../../../test/builders';
import { handOver } from '../../../../test/paddock/heats';
import { MINUTE_MS, openPaddock } from '../../../../test/paddock/openPaddock';
import { engineHours, NO_READING } from '../../garage/engines';
import { isAlreadyImported } from '../alreadyImported';
import { aRecording, asCsv, HEAT, importer, NEXT_HEAT } from './importing';

let paddock, owner, queue;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
});

const isFlagged = (logger, file) => isAlreadyImported(owner.records, queue.jobs, logger.id, file);

describe('a logger’s file', () => {
  it('is imported only once', async () => {
    const logger = await queue.addLogger([HEAT]);
    await queue.importAllFrom(logger);

    await queue.importAllFrom(logger);

    expect(queue.jobs).toHaveLength(1);
  });

  it('is a new run when it has an old name and another date', async () => {
    const logger = await queue.addLogger([HEAT]);
    await queue.importAllFrom(logger);
    logger.controls.files = [{ ...NEXT_HEAT, name: HEAT.name }];

    await queue.importAllFrom(logger);

    expect(owner.records.list('session')).toHaveLength(2);
  });

  it('stays flagged once it has turned out to be a picked file’s bytes', async () => {
    await queue.pick({ ...HEAT, name: 'from the laptop.xrz' });
    const logger = await queue.addLogger([HEAT]);

    await queue.importAllFrom(logger);
    await owner.restart().then(queue.idle);

    expect(isFlagged(logger, HEAT)).toBe(true);
  });

  it('stays flagged when its logger is removed and added again', async () => {
    const logger = await queue.addLogger([HEAT]);
    await queue.importAllFrom(logger).then(queue.sync);

    await owner.remove('logger', logger);
    await owner.restart().then(queue.idle);

    expect(isFlagged(logger, HEAT)).toBe(true);
  });

  it('can be imported again after its session was deleted', async () => {
    const logger = await queue.addLogger([HEAT]);
    await queue.importAllFrom(logger).then(queue.sync);
    await owner.remove('session', queue.session).then(queue.sync);

    await queue.importAllFrom(logger).then(queue.sync);

    expect(queue.jobs).toMatchObject([{ stage: 'ready' }]);
  });
});

describe('the same bytes a second time', () => {
  it('change nothing, and leave no file behind', async () => {
    await queue.pick(HEAT);
    const before = { session: queue.session, paths: [...owner.phone.stored.files.keys()] };
    const otherDriver = await owner.save('driver', aDriver());

    await queue.pick({ ...HEAT, name: 'copy.xrz' }, { driverId: otherDriver.id });

    expect(queue.job.stage).toBe('duplicate');
    expect({ session: queue.session, paths: [...owner.phone.stored.files.keys()] }).toEqual(before);
  });

  it('join the import that is still waiting', async () => {
    const { addFile } = owner.data.imports;

    await Promise.all([addFile(HEAT), addFile(HEAT)]).then(queue.idle);

    expect(queue.jobs).toHaveLength(1);
  });

  it('replace a handed-over copy, and take its notes to the team', async () => {
    const id = sessionIdOf(paddock.team.id, await owner.phone.services.crypto.sha256(HEAT.bytes));
    await handOver(owner, paddock.aHeat({ id, startedAt: HEAT.date }));
    await owner.save('note', aNote({ sessionId: id }));

    await queue.pick(HEAT).then(queue.sync).then(queue.sync);

    const coach = await paddock.join('coach');
    expect(coach.records.where('note', 'sessionId', id)).toHaveLength(1);
  });
});

describe('one run in a second format', () => {
  beforeEach(() => queue.pick(HEAT));

  it('is queried', async () => {
    await queue.pick(asCsv(aRecording()));

    expect(queue.question).toMatchObject({ kind: 'overlap', other: { fileName: HEAT.name } });
  });

  it('is queried too when its time is hours off', async () => {
    await queue.pick(asCsv(aRecording({ startedAt: new Date('2026-06-14T05:30:00Z') })));

    expect(queue.question).toMatchObject({ kind: 'overlap' });
  });

  it('is imported if the user insists', async () => {
    await queue.pick(asCsv(aRecording()));

    await queue.answer({ isOverlapAccepted: true });

    expect(owner.records.list('session')).toHaveLength(2);
  });

  it('is not queried for another kart', async () => {
    const kart = await owner.save('vehicle', aKart());

    await queue.pick(asCsv(aRecording()), { vehicleId: kart.id });

    expect(owner.records.list('session')).toHaveLength(2);
  });
});

describe('two offline phones', () => {
  let mechanic, otherQueue;
  beforeEach(async () => {
    mechanic = await paddock.join('mechanic');
    otherQueue = importer(paddock, mechanic);
  });

  async function syncBoth() {
    paddock.nowMs += MINUTE_MS;
    for (const each of [otherQueue, queue, otherQueue]) await each.sync();
  }

  it('count both of their runs on one engine', async () => {
    const engine = await owner.save('engine', anEngine(NO_READING));
    await syncBoth();

    await queue.pick(HEAT, { engineId: engine.id });
    await otherQueue.pick(NEXT_HEAT, { engineId: engine.id });
    await syncBoth();

    const bothMs = queue.session.durationMs + otherQueue.session.durationMs;
    expect(engineHours(mechanic.records, engine)).toBeCloseTo(bothMs / (60 * MINUTE_MS), 6);
  });

  it('give a kart without setups one empty setup between them', async () => {
    const kart = await owner.save('vehicle', aKart());
    await syncBoth();

    await queue.pick(HEAT, { vehicleId: kart.id });
    await otherQueue.pick(NEXT_HEAT, { vehicleId: kart.id });
    await syncBoth();

    expect(owner.records.where('setup', 'vehicleId', kart.id)).toMatchObject([{ version: 1 }]);
  });

  it('tell the later one that the team already had its run', async () => {
    await queue.pick(HEAT);
    await otherQueue.pick(HEAT);

    await syncBoth();

    expect([otherQueue.job.stage, queue.job.stage]).toEqual(['ready', 'duplicate']);
  });
});
