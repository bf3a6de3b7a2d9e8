import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { createTeam } from '../../../../test/server/team';

const WHOLE_SESSION = ['session', 'lap', 'lapValidity', 'conditions', 'note'];

const kindsOf = (changes, action) =>
  new Set(changes.filter((change) => change.action === action).map(({ kind }) => kind));

describeContract((api) => {
  let owner;
  let saved;

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    saved = await fillTeam(owner);
  });

  it.each([
    { kind: 'session', removed: [...WHOLE_SESSION, 'run'], changed: [], filesLeft: 1 },
    { kind: 'driver', removed: ['driver', ...WHOLE_SESSION], changed: ['logger'], filesLeft: 1 },
    {
      kind: 'vehicle',
      removed: ['vehicle', 'setup', 'serviceRecord', 'fileAsset', ...WHOLE_SESSION],
      changed: ['logger', 'run'],
      filesLeft: 0,
    },
    { kind: 'engine', removed: ['engine'], changed: ['session', 'run'], filesLeft: 3 },
    { kind: 'logger', removed: ['logger'], changed: ['session'], filesLeft: 3 },
    { kind: 'lap', removed: ['lap', 'lapValidity'], changed: ['note'], filesLeft: 2 },
    { kind: 'equipment', removed: ['equipment'], changed: [], filesLeft: 3 },
  ])('reports all that goes with the $kind', async ({ kind, removed, changed, filesLeft }) => {
    const { cursor } = await owner.page();

    await owner.save([remove(kind, saved[kind])]);

    const changes = await owner.changes(cursor);
    expect(kindsOf(changes, 'remove')).toEqual(new Set(removed));
    expect(kindsOf(changes, 'put')).toEqual(new Set(changed));
    expect(api.countFilesOf(owner.team)).toBe(filesLeft);
  });

  it('keeps a run in its engine’s hours when the kart is deleted', async () => {
    await owner.save([remove('vehicle', saved.vehicle)]);

    expect(await owner.list('run')).toEqual([{ ...saved.run, vehicleId: null }]);
  });

  it('removes the run of a deleted session whose driver another phone deleted first', async () => {
    await owner.save([remove('driver', saved.driver)]);

    await owner.save([remove('session', saved.session)]);

    expect(await owner.list('run')).toEqual([]);
  });

  it.each(['circuit', 'layout'])('keeps a %s that a session uses', async (kind) => {
    expect(await owner.edit([remove(kind, saved[kind])])).toEqual(refusal(409));
    expect(await owner.list(kind)).toEqual([saved[kind]]);
  });

  it('still takes an older edit to a record whose link it has cleared', async () => {
    api.passMinutes(5);
    await owner.save([remove('driver', saved.driver)]);

    await owner.save([update('logger', { ...saved.logger, name: 'Renamed' })], { ageMs: 60_000 });

    expect(await owner.list('logger')).toMatchObject([{ name: 'Renamed', lastDriverId: null }]);
  });

  it('keeps the files of a deletion that is rolled back', async () => {
    await owner.edit([remove('session', saved.session), remove('setup', saved.setup)]);

    expect(await (await owner.download(saved.session.rawKey)).text()).toBe('raw');
  });
});
