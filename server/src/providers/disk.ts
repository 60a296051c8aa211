import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, stat, unlink, writeFile } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { z } from 'zod';

export interface FileLocation {
  ownerId: string;
  storageKey: string;
}

const DIRECTORY_MODE = 0o700;
const FILE_MODE = 0o600;
/** Large chunks shorten the copy, during which the account is locked. */
const COPY_CHUNK_BYTES = 2 ** 20;

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function listUuidNames(directory: string): Promise<string[]> {
  const names = (await readdir(directory).catch(ignoreMissingPath)) ?? [];
  return names.filter(name => z.uuid().safeParse(name).success);
}

/** Stores each file at `<root>/<ownerId>/<storageKey>`. Other names under the root are ignored. */
export class DiskStorage {
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = resolve(rootDirectory);
  }

  getPath({ ownerId, storageKey }: FileLocation): string {
    return join(this.rootDirectory, ownerId, storageKey);
  }

  /** The file has no name, so the system frees it when it is closed or the process is killed. */
  async openTemporaryFile(): Promise<FileHandle> {
    await mkdir(this.rootDirectory, { recursive: true, mode: DIRECTORY_MODE });
    const path = join(this.rootDirectory, `${randomUUID()}.tmp`);
    const handle = await open(path, 'wx+', FILE_MODE);
    await unlink(path);
    return handle;
  }

  /** Copies `source` and flushes the copy to disk. A failure leaves nothing at `location`. */
  async saveFile(location: FileLocation, source: FileHandle): Promise<void> {
    const path = this.getPath(location);
    await mkdir(dirname(path), { recursive: true, mode: DIRECTORY_MODE });
    try {
      await writeFile(
        path,
        source.createReadStream({ start: 0, highWaterMark: COPY_CHUNK_BYTES }),
        {
          mode: FILE_MODE,
          flush: true,
        },
      );
    } catch (error) {
      await this.removeFile(location);
      throw error;
    }
  }

  /** Resolves to null if the file does not exist. */
  async getFileSize(location: FileLocation): Promise<number | null> {
    const stats = await stat(this.getPath(location)).catch(ignoreMissingPath);
    return stats && stats.size;
  }

  removeFile(location: FileLocation): Promise<void> {
    return rm(this.getPath(location), { force: true });
  }

  removeOwnerDirectory(ownerId: string): Promise<void> {
    return rm(join(this.rootDirectory, ownerId), { recursive: true, force: true });
  }

  listOwnerIds(): Promise<string[]> {
    return listUuidNames(this.rootDirectory);
  }

  listStorageKeys(ownerId: string): Promise<string[]> {
    return listUuidNames(join(this.rootDirectory, ownerId));
  }
}
