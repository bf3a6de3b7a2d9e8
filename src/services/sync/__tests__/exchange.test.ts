import { aDriver, aKart, aNote } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { answerWith, loseRequest } from '../../../../test/paddock/requests';

let paddock, owner, mechanic;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
  mechanic = await paddock.join('mechanic');
});

it('rolls back a refused edit with the server’s message, and sends the next', async () => {
  const { session } = await importHeat(mechanic, paddock.aHeat());
  await mechanic.sync();
  await paddock.changeRole(mechanic, 'coach');
  await mechanic.save('vehicle', aKart({ name: 'Kart 2' }));
  await mechanic.save('note', aNote({ sessionId: session.id }));

  await mechanic.sync();

  expect(mechanic.records.list('vehicle')).toEqual([paddock.kart]);
  expect(mechanic.records.list('note')).toHaveLength(1);
  expect(mechanic.status.waitingCount).toBe(0);
  expect(mechanic.notices).toEqual([
    expect.stringMatching(/^Couldn’t save the kart “Kart 2”.*coach/),
  ]);
});

it('keeps a notice across a restart until it is dismissed', async () => {
  await mechanic.save('driver', aDriver());
  await mechanic.sync();
  await mechanic.restart();
  const [notice] = mechanic.workspace.notices.state.getState();

  await mechanic.workspace.notices.dismiss(notice.id);
  await mechanic.restart();

  expect(mechanic.notices).toEqual([]);
});

it('keeps an edit that the server fails on, and still reads the team’s changes', async () => {
  const driver = await owner.save('driver', aDriver());
  await owner.sync();
  await mechanic.save('vehicle', aKart());
  mechanic.intercept(/edits/, answerWith(500, { message: 'Down' }));

  await expect(mechanic.sync()).rejects.toMatchObject({ kind: 'server' });

  expect(mechanic.records.get('driver', driver.id)).toEqual(driver);
  expect(mechanic.status).toMatchObject({
    waitingCount: 1,
    offline: false,
    problem: 'The server has a problem. Try again in a moment.',
  });
});

it('keeps showing an accepted edit when the connection drops before its result is read', async () => {
  const kart = await mechanic.save('vehicle', aKart());
  mechanic.intercept(/changes/, loseRequest);

  await expect(mechanic.sync()).rejects.toMatchObject({ kind: 'offline' });
  await mechanic.restart();

  expect(mechanic.records.get('vehicle', kart.id)).toEqual(kart);
});

it('reads a long history page by page, and shows it once', async () => {
  const manyDrivers = () =>
    Array.from({ length: 600 }, () => ({ kind: 'driver', record: aDriver() }));
  for (const drafts of [manyDrivers(), manyDrivers(), manyDrivers()])
    await owner.data.book.save(drafts);
  await owner.sync();
  const shownCounts = [];
  mechanic.data.book.state.subscribe(({ records }) =>
    shownCounts.push(records.list('driver').length),
  );

  await mechanic.sync();

  expect(shownCounts).toEqual([1801]);
});

it('leaves the records untouched when nothing is new', async () => {
  const before = mechanic.records;

  await mechanic.sync();

  expect(mechanic.records).toBe(before);
});

it('reads everything again from a server that is behind the phone’s cursor', async () => {
  await mechanic.data.book.takePage({ changes: [], cursor: 1000, hasMore: false });
  const driver = await owner.save('driver', aDriver());
  await owner.sync();

  await mechanic.sync();

  expect(mechanic.records.get('driver', driver.id)).toEqual(driver);
});

it('passes over a kind of record that only a newer server knows', async () => {
  const driver = aDriver();
  const changes = [
    { action: 'put', kind: 'trailer', record: { id: driver.id } },
    { action: 'put', kind: 'driver', record: driver },
  ];
  mechanic.intercept(/teams.*changes/, answerWith(200, { changes, cursor: 99, hasMore: false }));

  await mechanic.sync();

  expect(mechanic.records.get('driver', driver.id)).toEqual(driver);
});
