import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { StandInFile } from './standInLogger';

const RECORDING_NAME = /\.(xrk|xrz|hrz|csv|vbo|rcz|zip)$/i;

/** Every recording in a folder and the folders under it, for a stand-in logger to serve. */
export async function filesInFolder(folder: string): Promise<StandInFile[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const recordings = entries.filter((entry) => entry.isFile() && RECORDING_NAME.test(entry.name));

  return Promise.all(
    recordings.map(async ({ name, parentPath }) => {
      const file = path.join(parentPath, name);
      const isNameShared = recordings.filter((other) => other.name === name).length > 1;
      return {
        name: isNameShared ? path.relative(folder, file) : name,
        date: (await stat(file)).mtime.toISOString(),
        bytes: await readFile(file),
      };
    }),
  );
}
