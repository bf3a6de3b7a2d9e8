import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildMemoryApi } from '../../../../dev/memoryApi/buildMemoryApi';
import { signUp } from '../../../../test/server/client';
import { addMember, createTeam } from '../../../../test/server/team';
import { folderFileStore } from '../folderFileStore';

const PART_HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const folder = mkdtempSync(join(tmpdir(), 'kerbline-files-'));
const store = folderFileStore(folder);
const writes = new EventEmitter();

// Each write waits for the test, which so decides what happens before it.
const { app } = buildMemoryApi({
  files: {
    ...store,
    async write(location, content) {
      await Promise.all([once(writes, 'go'), writes.emit('waiting')]);
      return store.write(location, content).finally(() => writes.emit('ended'));
    },
  },
});

let url;
let owner;
let mechanic;
let upload;
let received;
const storedFiles = () => readdirSync(join(folder, owner.team.id));
const letWriteEnd = () => Promise.all([once(writes, 'ended'), writes.emit('go')]);

beforeAll(async () => {
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  owner = await createTeam(await signUp({ url }));
  mechanic = await addMember(owner, 'mechanic');
  upload = request(`${url}/files?teamId=${owner.team.id}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${mechanic.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  }).on('error', () => {});
  upload.write(`${PART_HEAD}the first half`);
  [[received]] = await Promise.all([once(app.server, 'request'), once(writes, 'waiting')]);
});

afterAll(async () => {
  await app.close();
  rmSync(folder, { recursive: true });
});

it('leaves nothing behind when the connection drops in the middle of the file', async () => {
  received.once('resume', () => upload.destroy());

  await letWriteEnd();

  expect(storedFiles()).toEqual([]);
});

it('leaves nothing behind when the connection drops before the server starts reading', async () => {
  upload.destroy();
  await new Promise((resolve) => received.on('close', resolve));

  await letWriteEnd();

  expect(storedFiles()).toEqual([]);
});

it('refuses the file of a member who is removed during the upload', async () => {
  await owner.delete(`${owner.teamPath}/members/${mechanic.id}`);

  writes.emit('go');
  const [response] = await once(upload.end('\r\n--x--\r\n'), 'response');

  expect(response.resume().statusCode).toBe(404);
  expect(storedFiles()).toEqual([]);
});
