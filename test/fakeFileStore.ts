import { Readable } from 'node:stream';
import type { FileLocation, FileStore } from '../server/src/files/fileStores';

const keyOf = ({ teamId, contentId }: FileLocation) => `${teamId}/${contentId}`;

/** Keeps the server's files in `contents`. */
export function fakeFileStore(contents = new Map<string, Buffer>()): FileStore {
  return {
    async write(location, content) {
      const chunks: Uint8Array[] = [];
      for await (const chunk of content) chunks.push(chunk);
      const bytes = Buffer.concat(chunks);
      contents.set(keyOf(location), bytes);
      return bytes.length;
    },
    async read(location) {
      const bytes = contents.get(keyOf(location));
      return bytes && Readable.from(bytes);
    },
    async remove(locations) {
      for (const location of locations) contents.delete(keyOf(location));
    },
    async removeAllOf(teamId) {
      for (const key of contents.keys()) if (key.startsWith(teamId)) contents.delete(key);
    },
  };
}
