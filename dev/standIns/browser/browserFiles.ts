import { delMany, get, keys, set } from 'idb-keyval';
import { Failure } from '../../../src/lib/errors';
import type { FileStorage, UploadRequest } from '../../../src/services/services';

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No such file: ${path}`);
  return blob;
}

async function pathsIn(folder: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));
}

function headersOf(request: XMLHttpRequest): Record<string, string> {
  const lines = request.getAllResponseHeaders().trim().split('\r\n');
  return Object.fromEntries(lines.map((line) => line.split(': ')));
}

/** Through XMLHttpRequest, because a browser's fetch reports no upload progress. */
function post(
  blob: Blob,
  { url, headers, signal, onProgress }: UploadRequest,
): ReturnType<FileStorage['upload']> {
  const form = new FormData();
  form.append('file', blob);
  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
  signal.addEventListener('abort', () => request.abort());

  return new Promise((resolve, reject) => {
    request.onloadend = () => {
      if (request.status === 0) reject(new Failure('offline'));
      else
        resolve({
          status: request.status,
          headers: headersOf(request),
          body: request.responseText,
        });
    };
    request.send(form);
  });
}

/** The app's folder, kept in IndexedDB so that it outlives a reload. */
export function browserFiles(): FileStorage {
  return {
    read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
    write: (path, bytes) => set(path, new Blob([bytes.slice()])),
    append: async (path, bytes) =>
      set(path, new Blob([(await get<Blob>(path)) ?? '', bytes.slice()])),
    sizeOf: async (path) => (await get<Blob>(path))?.size ?? null,
    uriOf: async (path) => URL.createObjectURL(await blobAt(path)),
    remove: async (path) => delMany([path, ...(await pathsIn(path))]),
    upload: async (path, request) => post(await blobAt(path), request),
  };
}
