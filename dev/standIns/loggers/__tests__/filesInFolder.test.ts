import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { filesInFolder } from '../filesInFolder';

let folder;

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'kerbline-'));
});

afterEach(() => rm(folder, { recursive: true }));

async function namesServedFor(files) {
  for (const file of files.map((name) => path.join(folder, name))) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, 'bytes');
  }
  return (await filesInFolder(folder)).map(({ name }) => name).sort();
}

it('finds recordings at any depth, and nothing else', async () => {
  const names = await namesServedFor(['heat.XRK', 'may/sunday/final.vbo', 'expected.json']);

  expect(names).toEqual(['final.vbo', 'heat.XRK']);
});

it('tells two files of one name apart by their folders', async () => {
  const files = [path.join('saturday', 'final.csv'), path.join('sunday', 'final.csv')];

  expect(await namesServedFor(files)).toEqual(files);
});
