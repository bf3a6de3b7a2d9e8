import { aDriver } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { MINUTE_MS, openPaddock } from '../../../../test/paddock/openPaddock';
import { until } from '../../../../test/until';

const SYNCED_AT = '2026-06-14T12:01:00.000Z';

let paddock, owner, status;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
  ({ status } = owner.workspace.sync);
  paddock.nowMs += MINUTE_MS;
  owner.workspace.sync.start();
  await until(status, ({ lastSyncAt }) => lastSyncAt === SYNCED_AT);
});
afterEach(() => owner.account.close());

const allIsSent = () => until(status, ({ waitingCount }) => waitingCount === 0);

it('sends an edit by itself', async () => {
  const driver = await owner.save('driver', aDriver());

  await allIsSent();

  expect((await paddock.join('coach')).records.get('driver', driver.id)).toEqual(driver);
});

it('says that it is offline, how many changes wait and when it last synced', async () => {
  owner.phone.setOnline(false);

  await owner.save('driver', aDriver());

  expect(owner.status).toMatchObject({ offline: true, waitingCount: 1, lastSyncAt: SYNCED_AT });
});

it('uploads an import and sends its session on reconnecting', async () => {
  owner.phone.setOnline(false);
  await importHeat(owner, paddock.aHeat());

  owner.phone.setOnline(true);
  await allIsSent();

  expect(owner.receipts).toMatchObject([{ outcome: 'applied' }]);
  expect(owner.status.offline).toBe(false);
});
