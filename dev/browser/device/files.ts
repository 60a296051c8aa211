import { delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '../../../mobile/src/device';

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`File ${path} does not exist`);
  return blob;
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  return new Blob([await response.arrayBuffer()], {
    type: response.headers.get('Content-Type') ?? '',
  });
}

function toDirectoryPrefix(directory: string): string {
  return directory.replace(/\/?$/, '/');
}

async function listDescendants(directory: string): Promise<string[]> {
  return (await keys<string>()).filter(path => path.startsWith(toDirectoryPrefix(directory)));
}

/** Files are blobs in IndexedDB, keyed by path. */
export const files: FileStorage = {
  readText: async path => (await get<Blob>(path))?.text() ?? null,
  writeText: (path, text) => set(path, new Blob([text])),
  exists: async path => (await get(path)) !== undefined,
  async listFiles(directory) {
    const prefix = toDirectoryPrefix(directory);
    const names = (await listDescendants(directory))
      .map(path => path.slice(prefix.length))
      .filter(name => !name.includes('/'));
    return Promise.all(
      names.map(async name => ({ name, sizeBytes: (await get<Blob>(prefix + name))?.size ?? 0 })),
    );
  },
  remove: async path => delMany([path, ...(await listDescendants(path))]),
  copyPickedFile: async (file, path) => set(path, await fetchBlob(file.uri)),
  readPickedFile: async file => new Uint8Array(await (await fetchBlob(file.uri)).arrayBuffer()),
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  async readBase64(path) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  async createUploadBody(path, { name, mime }) {
    const body = new FormData();
    body.append('file', new File([await readBlob(path)], name, { type: mime }));
    return body;
  },
  downloadFile: async (url, headers, path) => set(path, await fetchBlob(url, headers)),
};
