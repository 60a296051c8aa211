import type { ZoneFeature } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import type { FileStorage } from '../../../device/types';
import { selectRetainedRecords } from './eviction';
import type { TileRecord } from './tiles';

export type CacheFiles = Pick<
  FileStorage,
  'readText' | 'writeText' | 'exists' | 'listFiles' | 'remove'
>;

/** The features in each data file, by file name. */
export type DataFiles = ReadonlyMap<string, ZoneFeature[]>;

/** Eviction reads every record, so it runs after this fraction of the size limit has been written. */
const EVICTION_INTERVAL_FRACTION = 0.1;

/** Tile records and their data files on disk. A file that cannot be read is a cache miss. */
export class TileStorage {
  /** Exempt from eviction and from `maxSizeBytes`. */
  pinnedKeys: ReadonlySet<string> = new Set();
  private readonly writeMutex = new Mutex();
  private readonly recordDirectory: string;
  private readonly dataDirectory: string;
  /** Starts over the threshold, so that short sessions also evict. */
  private bytesSinceEviction = Infinity;

  constructor(
    private readonly files: CacheFiles,
    directory: string,
    private readonly maxSizeBytes: number,
  ) {
    this.recordDirectory = `${directory}/tiles`;
    this.dataDirectory = `${directory}/zones`;
  }

  readRecord(key: string): Promise<TileRecord | null> {
    return this.readJson(`${this.recordDirectory}/${key}`);
  }

  async listRecords(): Promise<TileRecord[]> {
    const entries = await this.files.listFiles(this.recordDirectory);
    const records = await Promise.all(entries.map(({ name }) => this.readRecord(name)));
    return records.filter(record => record !== null);
  }

  async readDataFile(name: string): Promise<ZoneFeature[] | null> {
    const path = `${this.dataDirectory}/${name}`;
    const features = await this.readJson<ZoneFeature[]>(path);
    // `writeTile` skips the files that exist, so a corrupt one must go.
    if (!features) await this.files.remove(path);
    return features;
  }

  async hasDataFiles({ fileNames }: TileRecord): Promise<boolean> {
    const paths = fileNames.map(name => `${this.dataDirectory}/${name}`);
    return (await Promise.all(paths.map(path => this.files.exists(path)))).every(Boolean);
  }

  /** The record is written last, so that an interrupted write leaves the previous copy intact. */
  writeTile(record: TileRecord, dataFiles: DataFiles): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.bytesSinceEviction > this.maxSizeBytes * EVICTION_INTERVAL_FRACTION)
        await this.evictTiles(record);
      for (const [name, features] of dataFiles) {
        const path = `${this.dataDirectory}/${name}`;
        if (!(await this.files.exists(path))) await this.writeJson(path, features);
      }
      await this.writeJson(`${this.recordDirectory}/${record.tile.key}`, record);
    });
  }

  waitForWrites(): Promise<void> {
    return this.writeMutex.waitForUnlock();
  }

  /** Keeps the files that `incoming`, which is about to be written, refers to. */
  private async evictTiles(incoming: TileRecord): Promise<void> {
    this.bytesSinceEviction = 0;
    const dataEntries = await this.files.listFiles(this.dataDirectory);
    const retained = selectRetainedRecords(await this.listRecords(), {
      fileSizes: new Map(dataEntries.map(({ name, sizeBytes }) => [name, sizeBytes])),
      pinnedKeys: this.pinnedKeys,
      maxSizeBytes: this.maxSizeBytes,
    });
    await this.removeFilesExcept(
      this.recordDirectory,
      retained.map(record => record.tile.key),
    );
    await this.removeFilesExcept(
      this.dataDirectory,
      [...retained, incoming].flatMap(record => record.fileNames),
    );
  }

  private async removeFilesExcept(directory: string, names: string[]): Promise<void> {
    const retainedNames = new Set(names);
    for (const { name } of await this.files.listFiles(directory))
      if (!retainedNames.has(name)) await this.files.remove(`${directory}/${name}`);
  }

  private async readJson<Content>(path: string): Promise<Content | null> {
    try {
      return JSON.parse((await this.files.readText(path)) ?? 'null');
    } catch {
      return null;
    }
  }

  private writeJson(path: string, content: unknown): Promise<void> {
    const text = JSON.stringify(content);
    this.bytesSinceEviction += text.length;
    return this.files.writeText(path, text);
  }
}
