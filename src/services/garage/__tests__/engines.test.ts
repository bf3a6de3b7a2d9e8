import { aRun, anEngine } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { recordsWith } from '../../../../test/recordsWith';
import { engineHours, engineLog, readingOf } from '../engines';
import { at, minutes } from './times';

function logWithRunsAtTenAndTwo(engine) {
  const run = ['10:00', '14:00'].map((clock) =>
    aRun({ engineId: engine.id, startedAt: at(clock), durationMs: minutes(30) }),
  );
  return engineLog(recordsWith({ engine: [engine], run }), engine.id);
}

it('adds only the runs that started after the reading', () => {
  const engine = anEngine(readingOf(11, new Date(at('12:00'))));

  expect(logWithRunsAtTenAndTwo(engine)).toMatchObject({
    hours: 11.5,
    runs: [{ run: { startedAt: at('14:00') } }],
    earlierRunCount: 1,
  });
});

it('counts every run of an engine that was added without a reading', () => {
  const engine = anEngine(readingOf(null, new Date(at('12:00'))));

  expect(logWithRunsAtTenAndTwo(engine)).toMatchObject({ hours: 1, hasReading: false });
});

describe('on two phones', () => {
  let paddock, owner, mechanic, engine;

  const halfAnHour = () =>
    paddock.aHeat({ engineId: engine.id, startedAt: at('14:00'), durationMs: minutes(30) });

  async function hoursOnBoth(ofEngine = engine) {
    for (const member of [owner, mechanic, owner]) await member.sync();
    return [owner, mechanic].map(({ records }) => engineHours(records, ofEngine));
  }

  beforeEach(async () => {
    paddock = await openPaddock();
    owner = paddock.owner;
    engine = await owner.save('engine', anEngine({ hours: 10 }));
    await owner.sync();
    mechanic = await paddock.join('mechanic');
  });

  it('adds up the runs that each imported offline', async () => {
    await importHeat(owner, halfAnHour());
    await importHeat(mechanic, halfAnHour());

    expect(await hoursOnBoth()).toEqual([11, 11]);
  });

  it('counts a run once when both imported it', async () => {
    await importHeat(mechanic, await importHeat(owner, halfAnHour()));

    expect(await hoursOnBoth()).toEqual([10.5, 10.5]);
  });

  it('moves a run’s time when its session’s engine is corrected', async () => {
    const spare = await owner.save('engine', anEngine({ hours: 2 }));
    const { session } = await importHeat(owner, halfAnHour());
    await owner.sync();

    await owner.save('session', { ...session, engineId: spare.id });

    expect(await hoursOnBoth()).toEqual([10, 10]);
    expect(await hoursOnBoth(spare)).toEqual([2.5, 2.5]);
  });

  it('keeps a run whose kart has been deleted', async () => {
    await importHeat(owner, halfAnHour());
    await owner.sync();

    await owner.remove('vehicle', paddock.kart);

    expect(await hoursOnBoth()).toEqual([10.5, 10.5]);
  });
});
