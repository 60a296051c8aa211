import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { createId } from './createId';

const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

/** Allocates empty directories under `root`. The first call removes those of earlier launches. */
export class TemporaryDirectories {
  private cleanup?: Promise<void>;

  constructor(private readonly root: string) {}

  async createDirectory(): Promise<string> {
    // A failed cleanup only wastes space, so it must not fail the caller.
    this.cleanup ??= removeIfExists(this.root).catch(() => undefined);
    await this.cleanup;
    const directory = `${this.root}/${createId()}`;
    await mkdir(directory);
    return directory;
  }
}
