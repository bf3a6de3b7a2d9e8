import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileLocation, FileStore } from './fileStores';

function undefinedIfMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

/** Keeps each team's files in a folder of its own. */
export function folderFileStore(folder: string): FileStore {
  const pathOf = ({ teamId, contentId }: FileLocation): string => join(folder, teamId, contentId);

  return {
    async write(location, content) {
      const path = pathOf(location);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const file = (await open(path, 'wx')).createWriteStream({ flush: true });
      try {
        await pipeline(content, file);
        return file.bytesWritten;
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    },

    async read(location) {
      const file = await open(pathOf(location)).catch(undefinedIfMissing);
      return file?.createReadStream();
    },

    async remove(locations) {
      for (const location of locations) await rm(pathOf(location), { force: true });
    },

    removeAllOf: (teamId) => rm(join(folder, teamId), { recursive: true, force: true }),
  };
}
