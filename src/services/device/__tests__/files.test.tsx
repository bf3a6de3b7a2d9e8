import { File, Paths, UploadType } from 'expo-file-system';
import { files } from '../files';

const request = {
  url: 'https://kerbline.example.com/files',
  headers: { Authorization: 'Bearer token' },
  onProgress: () => {},
  signal: new AbortController().signal,
};

async function bytesAt(path) {
  return [...(await files.read(path))];
}

beforeEach(() => files.write('raw/run', Uint8Array.of(1, 2)));

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('raw');
});

it('replaces a file', async () => {
  await files.write('raw/run', Uint8Array.of(3));

  expect(await bytesAt('raw/run')).toEqual([3]);
});

it('keeps the old file when a write stops half-way', async () => {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
    throw new Error('EIO');
  });

  await expect(files.write('raw/run', Uint8Array.of(3, 4))).rejects.toThrow('couldn’t save');
  expect(await bytesAt('raw/run')).toEqual([1, 2]);
});

it('appends to a file in a folder that doesn’t exist yet', async () => {
  await files.append('raw/partial/run', Uint8Array.of(1));
  await files.append('raw/partial/run', Uint8Array.of(2));

  expect(await bytesAt('raw/partial/run')).toEqual([1, 2]);
});

it.each(['write', 'append'])(
  'says that the storage is full before it tries to %s',
  async (call) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

    await expect(files[call]('raw/run', Uint8Array.of(3))).rejects.toThrow('storage is full');
    expect(await bytesAt('raw/run')).toEqual([1, 2]);
  },
);

it.each(['raw', 'raw/run'])('removes %s, and again without complaint', async (path) => {
  await files.remove(path);
  await files.remove(path);

  expect(await files.sizeOf('raw/run')).toBeNull();
});

it('says when a file to read is missing', async () => {
  await expect(files.read('raw/gone')).rejects.toThrow('no longer on the phone');
});

it('uploads as the multipart field "file", and resolves with a refusal', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '' });

  expect(await files.upload('raw/run', request)).toMatchObject({ status: 413 });
  expect(upload.mock.lastCall).toMatchObject([
    request.url,
    { uploadType: UploadType.MULTIPART, fieldName: 'file', headers: request.headers },
  ]);
});

it('counts an upload that gets no answer as offline', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Unable to upload'));

  await expect(files.upload('raw/run', request)).rejects.toMatchObject({ kind: 'offline' });
});

it('doesn’t count a missing file as offline', async () => {
  await expect(files.upload('raw/gone', request)).rejects.toMatchObject({ kind: 'storage' });
});
