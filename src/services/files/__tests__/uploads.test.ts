import { aDriver, aFileAsset, aNote } from '../../../../test/builders';
import { importHeat, RAW_BYTES } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { answerWith, loseRequest } from '../../../../test/paddock/requests';

let paddock, owner;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
});

const syncWithoutUploading = () => owner.workspace.sync.refresh();
const sendOnward = (sendOn) => sendOn();

async function attachFile() {
  const asset = aFileAsset({ ownerId: paddock.kart.id });
  await owner.data.files.store(asset.storageKey, RAW_BYTES);
  return owner.save('fileAsset', asset);
}

describe('while an import waits for its upload', () => {
  let session;
  beforeEach(async () => {
    ({ session } = await importHeat(owner, paddock.aHeat()));
  });

  it('sends an unrelated edit', async () => {
    const driver = await owner.save('driver', aDriver());

    await syncWithoutUploading();

    expect(owner.records.isPending('driver', driver.id)).toBe(false);
    expect(owner.records.isPending('session', session.id)).toBe(true);
  });

  it('holds back a note on the session and the deletion of its driver', async () => {
    await owner.save('note', aNote({ sessionId: session.id }));
    await owner.remove('driver', paddock.driver);
    const onEdit = jest.fn(sendOnward);
    owner.intercept(/edits/, onEdit);

    await syncWithoutUploading();

    expect(onEdit).not.toHaveBeenCalled();
  });

  it('reports the recording and the laps as one fraction, by their size', async () => {
    const fractions = new Set();
    owner.data.uploads.progress.subscribe((progress) => fractions.add(progress[session.id]));

    await owner.sync();

    expect([...fractions]).toEqual([0, 0.75, 1, undefined]);
  });

  it('goes on after a restart with the files that are still missing', async () => {
    const onUpload = jest.fn(sendOnward);
    onUpload.mockImplementationOnce(sendOnward).mockImplementationOnce(loseRequest);
    owner.intercept(/files/, onUpload);
    await owner.sync().catch(owner.restart);
    onUpload.mockClear();

    await owner.sync();

    expect(onUpload).toHaveBeenCalledTimes(1);
    expect(owner.receipts).toMatchObject([{ outcome: 'applied' }]);
  });
});

it('uploads a file again when the server turns out not to have it', async () => {
  const asset = await attachFile();
  owner.intercept(/files/, answerWith(200, { storageKey: asset.storageKey }));
  await owner.sync();
  owner.stopIntercepting();

  await owner.sync();

  const coach = await paddock.join('coach');
  expect(coach.records.list('fileAsset')).toEqual([asset]);
  expect(await coach.data.files.read(asset.storageKey)).toEqual(RAW_BYTES);
});

it('does not let a file that the server fails on hold up the next', async () => {
  const [first, second] = [await attachFile(), await attachFile()];
  owner.intercept(new RegExp(first.storageKey), answerWith(500, { message: 'Down' }));

  await owner.sync().catch(syncWithoutUploading);

  expect(owner.records.isPending('fileAsset', first.id)).toBe(true);
  expect(owner.records.isPending('fileAsset', second.id)).toBe(false);
});

describe('an upload that the server fails on', () => {
  beforeEach(async () => {
    await attachFile();
    owner.intercept(/files/, answerWith(500, { message: 'Down' }));
    await owner.sync().catch(syncWithoutUploading);
  });

  it('shows in the sync status, although the records sync', () => {
    expect(owner.status.problem).toBe('The server has a problem. Try again in a moment.');
  });

  it('leaves the sync status once it has gone through', async () => {
    owner.stopIntercepting();

    await owner.sync();

    expect(owner.status.problem).toBeNull();
  });
});

it('rolls back an edit whose file has gone from the phone, and says so', async () => {
  await attachFile();
  owner.phone.stored.files.clear();

  await owner.sync();

  expect(owner.notices).toEqual([
    'Couldn’t save the file “invoice.pdf”. One of its files is no longer on this phone.',
  ]);
});
