import { randomUUID } from 'node:crypto';
import { runOf } from '../../../../domain/records/session';
import { aLap, anEngine, aNote, aSetup } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  let saved;
  let nextSession;

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    saved = await fillTeam(owner);
    nextSession = { ...saved.session, id: randomUUID(), rawKey: await owner.store() };
  });

  it('changes nothing when a session is imported a second time', async () => {
    const before = await owner.changes();
    const setup = aSetup({ vehicleId: saved.vehicle.id });
    const again = { ...saved.session, setupId: setup.id, rawKey: randomUUID() };

    const outcome = await owner.outcomeOf([create('setup', setup), create('session', again)]);

    expect(outcome).toBe('duplicate');
    expect(await owner.changes()).toEqual(before);
  });

  it('imports a deleted run again with the same ids, without its old notes', async () => {
    const { session, lap, run } = saved;
    await owner.save([remove('session', session)], { ageMs: 1000 });
    await owner.store('raw', session.rawKey);
    await owner.store('samples', lap.sampleKey);

    await owner.save([create('session', session), create('lap', lap), create('run', run)]);

    expect(await owner.list('lap')).toEqual([lap]);
    expect(await owner.list('run')).toEqual([run]);
    expect(await owner.list('note')).toEqual([]);
  });

  it('takes an endurance session of 600 laps in one edit', async () => {
    const sessionId = nextSession.id;
    const laps = Array.from({ length: 600 }, (_, number) => aLap({ sessionId, number }));

    await owner.save([create('session', nextSession), ...laps.map((lap) => create('lap', lap))]);

    expect(await owner.list('lap')).toHaveLength(601);
  });

  it('gives each session on an engine one run, also if the phone sends none', async () => {
    await owner.save([create('session', nextSession)]);

    expect(new Set(await owner.list('run'))).toEqual(new Set([saved.run, runOf(nextSession)]));
  });

  it('moves the run when the session’s engine is corrected', async () => {
    const engine = anEngine();
    const corrected = { ...saved.session, engineId: engine.id };

    await owner.save([create('engine', engine), update('session', corrected)]);

    expect(await owner.list('run')).toEqual([{ ...saved.run, engineId: engine.id }]);
  });

  it.each([
    ['changed', update],
    ['removed', remove],
  ])('keeps a run equal to its session when it is %s alone', async (_how, write) => {
    await owner.save([write('run', { ...saved.run, durationMs: 1 })]);

    expect(await owner.list('run')).toEqual([saved.run]);
  });

  it('tells a phone that its change to a session and its run is too old', async () => {
    const stale = { ...saved.session, engineId: null };
    const writes = [update('session', stale), update('run', runOf(stale))];

    expect(await owner.outcomeOf(writes, { ageMs: 5000 })).toBe('superseded');
  });

  it('lets a note wait until its session arrives', async () => {
    const id = randomUUID();
    const writes = [create('note', aNote({ sessionId: nextSession.id }))];

    expect(await owner.outcomeOf(writes, { id })).toBe('waiting');
    await owner.save([create('session', nextSession)]);
    expect(await owner.outcomeOf(writes, { id })).toBe('applied');
  });

  it('lets a change to an unknown session wait', async () => {
    expect(await owner.outcomeOf([update('session', nextSession)])).toBe('waiting');
  });

  it('lets a verdict on an unknown lap wait', async () => {
    const verdict = { id: randomUUID(), valid: false };

    expect(await owner.outcomeOf([create('lapValidity', verdict)])).toBe('waiting');
  });

  it('ends a note’s wait when its session is deleted before it ever arrived', async () => {
    await owner.save([remove('session', nextSession)]);

    const note = aNote({ sessionId: nextSession.id });
    expect(await owner.outcomeOf([create('note', note)])).toBe('deleted');
  });

  it('turns an import away when its driver has been deleted', async () => {
    await owner.save([remove('driver', saved.driver)]);

    expect(await owner.outcomeOf([create('session', nextSession)])).toBe('deleted');
  });

  it('takes an import without its engine when that has been deleted', async () => {
    await owner.save([remove('engine', saved.engine)]);

    await owner.save([create('session', nextSession)]);

    expect(await owner.list('session')).toContainEqual({ ...nextSession, engineId: null });
  });

  it('keeps a lap in its session', async () => {
    await owner.save([create('session', nextSession)]);
    const moved = { ...saved.lap, sessionId: nextSession.id };

    expect(await owner.edit([update('lap', moved)])).toEqual(refusal(400, 'sessionId'));
  });
});
