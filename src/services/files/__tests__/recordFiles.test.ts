import { MAX_FILE_BYTES } from '../../../../domain/files';
import { importHeat, RAW_BYTES } from '../../../../test/paddock/heats';
import { openPaddock } from '../../../../test/paddock/openPaddock';

let paddock, owner, coach, session;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
  ({ session } = await importHeat(owner, paddock.aHeat()));
  await owner.sync();
  coach = await paddock.join('coach');
});

it('downloads a file once, and then has it offline', async () => {
  await coach.data.files.read(session.rawKey);
  coach.phone.setOnline(false);

  expect(await coach.data.files.read(session.rawKey)).toEqual(RAW_BYTES);
});

it('says that a file is not on the phone yet when offline', async () => {
  coach.phone.setOnline(false);

  await expect(coach.data.files.read(session.rawKey)).rejects.toThrow('isn’t on the phone yet');
});

it('reads a file from the server on a full phone', async () => {
  coach.phone.isFull = true;

  expect(await coach.data.files.read(session.rawKey)).toEqual(RAW_BYTES);
});

it('refuses to store a file over 25 MB', async () => {
  const storing = owner.data.files.store('key', new Uint8Array(MAX_FILE_BYTES + 1));

  await expect(storing).rejects.toThrow('larger than the 25 MB limit');
});

it('removes the files of a deleted driver’s sessions from every phone', async () => {
  await coach.data.files.read(session.rawKey);
  await owner.remove('driver', paddock.driver);

  for (const member of [owner, coach]) await member.sync();

  expect([owner.phone.stored.files.size, coach.phone.stored.files.size]).toEqual([0, 0]);
});

it('keeps a session’s files when its deletion is refused', async () => {
  await coach.data.files.read(session.rawKey);
  await coach.remove('session', session);

  await coach.sync();

  expect(await coach.data.files.sizeOf(session.rawKey)).toBe(RAW_BYTES.length);
});
