import { aDriver, aKart } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { aRecording, asCsv, HEAT, importer, STARTED_AT } from './importing';
import stored from './queue-v1.json';

const [dropped, undated] = Object.values(stored).map(({ item }) => item);

// The fixture is what a released app has left on phones. Never regenerate it.
describe('an import queue that was stored in format 1', () => {
  let owner, queue;
  beforeEach(async () => {
    const paddock = await openPaddock();
    owner = paddock.owner;
    queue = importer(paddock);
    await owner.save('driver', aDriver({ id: dropped.assignment.driverId }));
    await owner.save('vehicle', aKart({ id: dropped.assignment.vehicleId }));

    const prefix = `kerbline/v1/users/${owner.workspace.user.id}/teams/${paddock.team.id}/`;
    for (const [key, value] of Object.entries(stored))
      owner.phone.stored.values.set(prefix + key, JSON.stringify(value));
    await owner.data.files.store(undated.id, asCsv({ ...aRecording(), startedAt: null }).bytes);
    await owner.restart().then(queue.idle);
  });

  it('finishes its dropped download on a retry', async () => {
    const logger = await queue.addLogger([HEAT]);
    await owner.save('logger', { ...logger, id: dropped.source.loggerId });

    await owner.data.imports.answer(dropped.id, {}).then(queue.idle);

    expect(owner.records.list('session')).toMatchObject([{ fileName: 'a_0001.xrz' }]);
  });

  it('finishes its waiting run once that has a date', async () => {
    await queue.answer({ enteredStart: STARTED_AT });

    expect(owner.records.list('session')).toMatchObject([{ fileName: 'heat.csv' }]);
  });
});
