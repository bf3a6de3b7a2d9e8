import { joinBytes } from '../../../src/lib/joinBytes';
import type { FileStorage, Services } from '../../../src/services/services';

/** Files in a map, by path. An upload is a real multipart request through `fetch`. */
export function memoryFiles(
  fetch: Services['fetch'],
  contents = new Map<string, Uint8Array>(),
): FileStorage {
  const pathsIn = (folder: string): string[] =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return new Uint8Array(bytes);
  }

  return {
    read,
    write: async (path, bytes) => void contents.set(path, new Uint8Array(bytes)),
    sizeOf: async (path) => contents.get(path)?.length ?? null,
    uriOf: async (path) => `file:///${path}`,

    async append(path, bytes) {
      contents.set(path, joinBytes([contents.get(path) ?? new Uint8Array(), bytes]));
    },

    async remove(path) {
      for (const each of [path, ...pathsIn(path)]) contents.delete(each);
    },

    async upload(path, { url, headers, signal, onProgress }) {
      const bytes = await read(path);
      const body = new FormData();
      body.append('file', new Blob([bytes]), path.split('/').at(-1));
      onProgress(0, bytes.length);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(bytes.length, bytes.length);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },
  };
}
