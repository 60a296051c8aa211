import type { Device } from '../device/types';

type StorageDevice = Pick<Device, 'storage' | 'files'>;

export interface SessionStorage extends StorageDevice {
  /** Waits for the writes in progress and drops later ones. */
  close(): Promise<void>;
}

/** The phone's storage for one session, so that a late response cannot refill a cleared cache. */
export function createSessionStorage({ storage, files }: StorageDevice): SessionStorage {
  const pendingWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return;
    const pendingWrite = write();
    pendingWrites.add(pendingWrite);
    await pendingWrite.finally(() => pendingWrites.delete(pendingWrite));
  }

  return {
    storage: {
      getItem: key => storage.getItem(key),
      getMany: keys => storage.getMany(keys),
      getAllKeys: () => storage.getAllKeys(),
      removeItem: key => storage.removeItem(key),
      removeMany: keys => storage.removeMany(keys),
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      setMany: entries => runWrite(() => storage.setMany(entries)),
    },
    files: {
      ...files,
      writeText: (path, text) => runWrite(() => files.writeText(path, text)),
      copyPickedFile: (file, path) => runWrite(() => files.copyPickedFile(file, path)),
      // Signing out does not wait for a download, so the download removes its own file.
      async downloadFile(url, headers, path) {
        await files.downloadFile(url, headers, path);
        if (isClosed) await files.remove(path);
      },
    },
    async close() {
      isClosed = true;
      await Promise.allSettled([...pendingWrites]);
    },
  };
}
