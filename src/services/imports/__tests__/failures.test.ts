import { aDriver, aNote } from '../../../../test/builders';
import { MINUTE_MS, openPaddock } from '../../../../test/paddock/openPaddock';
import { HEAT, importer } from './importing';

const LETTER = { ...HEAT, name: 'letter.csv', bytes: Buffer.from('See you at the track.') };

let paddock, owner, queue;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
});

describe('a file that is no recording', () => {
  it('fails with that cause, and imports nothing', async () => {
    await queue.pick(LETTER);

    expect(queue.job.failure).toEqual({
      message: expect.stringMatching(/recording/),
      isBadFile: true,
    });
    expect(owner.status.waitingCount).toBe(0);
  });

  it('is kept, also after a restart', async () => {
    await queue.pick(LETTER);

    await owner.restart().then(queue.idle);

    expect(Buffer.from(await owner.data.files.read(queue.job.id))).toEqual(LETTER.bytes);
  });

  it('holds up no other file', async () => {
    await queue.importAllFrom(await queue.addLogger([LETTER, HEAT])).then(queue.sync);

    expect(queue.jobs).toMatchObject([{ failure: { isBadFile: true } }, { stage: 'ready' }]);
  });

  it('leaves nothing once it is discarded', async () => {
    await queue.pick(LETTER);

    await queue.discard();

    expect([queue.jobs.length, owner.phone.stored.files.size]).toEqual([0, 0]);
  });
});

describe('an import whose driver was deleted meanwhile', () => {
  let mechanic;
  beforeEach(async () => {
    mechanic = await paddock.join('mechanic');
    queue = importer(paddock, mechanic);
    await queue.pick(HEAT);
    paddock.nowMs += MINUTE_MS;
    await owner.remove('driver', paddock.driver).then(owner.sync);
    await queue.sync();
  });

  it('goes back to failed, and keeps its raw file', async () => {
    expect(queue.job.failure.message).toMatch(/was deleted/);
    expect(await mechanic.data.files.sizeOf(queue.job.id)).toBe(HEAT.bytes.length);
  });

  it('reaches the team once it is assigned again', async () => {
    const driver = await owner.save('driver', aDriver());
    await owner.sync().then(mechanic.restart).then(queue.sync);

    await queue.answer({ assignment: queue.assignment({ driverId: driver.id }) });
    await queue.sync().then(owner.sync);

    expect(owner.records.list('session')).toMatchObject([{ driverId: driver.id }]);
  });

  it('leaves nothing once it is discarded, not even a note that waits for it', async () => {
    await mechanic.save('note', aNote({ sessionId: queue.job.sessionId }));

    await queue.discard();

    expect(mechanic.phone.stored.files.size).toBe(0);
    expect([mechanic.receipts.length, mechanic.status.waitingCount]).toEqual([0, 0]);
  });
});

it('retries an import that was refused for its role, once the role is back', async () => {
  const mechanic = await paddock.join('mechanic');
  queue = importer(paddock, mechanic);
  await queue.pick(HEAT);
  await paddock.changeRole(mechanic, 'parent').then(queue.sync);
  expect(queue.job.failure).not.toBeNull();

  await paddock.changeRole(mechanic, 'mechanic');
  await queue.retry().then(queue.sync);

  expect(queue.job.stage).toBe('ready');
});

it('forgets an import whose session is deleted before it is sent', async () => {
  await queue.pick(HEAT);

  await owner.remove('session', queue.session).then(queue.idle);

  expect([queue.jobs.length, owner.phone.stored.files.size]).toEqual([0, 0]);
});

it('writes nothing more once the user has signed out in mid-import', async () => {
  const { imports } = owner.data;
  await imports.answer(await imports.addFile(HEAT), { assignment: queue.assignment() });

  await owner.account.signOut().then(imports.idle);

  expect([owner.phone.stored.values.size, owner.phone.stored.files.size]).toEqual([0, 0]);
});
