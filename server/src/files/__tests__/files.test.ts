import { randomBytes, randomUUID } from 'node:crypto';
import { aFileAsset } from '../../../../test/builders';
import { accepted, refusal, signInAgain, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { createTeam, formWith } from '../../../../test/server/team';

const LIMIT_BYTES = 25 * 1024 * 1024;
const DAY_MINUTES = 24 * 60;
const PART_HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

describeContract((api) => {
  let owner;
  const post = (body, headers) =>
    owner.request(`/files?teamId=${owner.team.id}`, { method: 'POST', body, headers });
  const read = async (storageKey) => (await owner.download(storageKey)).text();

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
  });

  it('stores a file of exactly 25 MB whole', async () => {
    const bytes = randomBytes(LIMIT_BYTES);

    const response = await owner.download(await owner.store(bytes));

    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
  });

  it.each([1, 1024 * 1024])(
    'refuses %d bytes more and leaves nothing behind',
    async (extraBytes) => {
      const id = randomUUID();

      const answer = await owner.upload(Buffer.alloc(LIMIT_BYTES + extraBytes), id);

      expect(answer).toEqual(refusal(413, 'file'));
      expect(await owner.get(`/files/${id}`)).toEqual(refusal(404));
      expect(api.countFilesOf(owner.team)).toBe(0);
    },
  );

  it('stores an empty file', async () => {
    expect(await read(await owner.store(''))).toBe('');
  });

  it('stores a repeated upload once, also when both copies arrive together', async () => {
    const id = randomUUID();

    const keys = await Promise.all([owner.store('abc', id), owner.store('abc', id)]);

    expect(keys).toEqual([id, id]);
    expect(api.countFilesOf(owner.team)).toBe(1);
  });

  it('never changes a stored file', async () => {
    const id = await owner.store('first');

    await owner.store('second', id);

    expect(await read(id)).toBe('first');
  });

  it('returns a file as an attachment, without the name or type that it came with', async () => {
    const page = formWith('<script></script>', { name: '../../page.html', type: 'text/html' });
    const { storageKey } = accepted(await post(page));

    const { headers } = await owner.download(storageKey);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': `attachment; filename="${storageKey}"`,
      'content-length': '17',
      'content-type': 'application/octet-stream',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['a form with no boundary', 'multipart/form-data', 'abc'],
    ['an empty form', 'multipart/form-data; boundary=x', ''],
    ['a form with no parts', 'multipart/form-data; boundary=x', 'abc'],
    ['a form that ends inside a header', 'multipart/form-data; boundary=x', PART_HEAD.slice(0, 20)],
    ['a form that ends inside the file', 'multipart/form-data; boundary=x', `${PART_HEAD}abc`],
  ])('refuses %s and leaves nothing behind', async (_what, type, body) => {
    expect(await post(body, { 'content-type': type })).toEqual(refusal(400, 'file'));
    expect(api.countFilesOf(owner.team)).toBe(0);
  });

  it('refuses a file in a field of another name', async () => {
    expect(await post(formWith('abc', { field: 'photo' }))).toEqual(refusal(400, 'file'));
  });

  it('takes a record only once its file is there', async () => {
    const { vehicle } = await fillTeam(owner);
    const asset = aFileAsset({ ownerId: vehicle.id });
    const id = randomUUID();

    expect(await owner.edit([create('fileAsset', asset)], { id })).toEqual(
      refusal(409, 'storageKey'),
    );
    await owner.store('abc', asset.storageKey);
    expect(await owner.outcomeOf([create('fileAsset', asset)], { id })).toBe('applied');
  });

  it('removes a file with the last record that points at it', async () => {
    const { session, vehicle } = await fillTeam(owner);
    const asset = aFileAsset({ ownerId: vehicle.id, storageKey: session.rawKey });
    await owner.save([create('fileAsset', asset)]);

    await owner.save([remove('session', session)]);
    expect(await read(session.rawKey)).toBe('raw');
    await owner.save([remove('fileAsset', asset)]);
    expect(await owner.get(`/files/${session.rawKey}`)).toEqual(refusal(404));
  });

  it('removes the file that a record exchanges for another', async () => {
    const { fileAsset } = await fillTeam(owner);

    await owner.save([update('fileAsset', { ...fileAsset, storageKey: await owner.store() })]);

    expect(await owner.get(`/files/${fileAsset.storageKey}`)).toEqual(refusal(404));
  });

  it('sweeps a file that no record has claimed in 30 days, and no other', async () => {
    await fillTeam(owner);
    const unclaimedKey = await owner.store();

    api.passMinutes(29 * DAY_MINUTES);
    await api.sweep();
    expect(api.countFilesOf(owner.team)).toBe(4);

    api.passMinutes(2 * DAY_MINUTES);
    await api.sweep();
    expect(api.countFilesOf(owner.team)).toBe(3);
    expect(await (await signInAgain(owner)).get(`/files/${unclaimedKey}`)).toEqual(refusal(404));
  });
});
