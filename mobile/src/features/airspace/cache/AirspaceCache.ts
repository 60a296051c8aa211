import { BYTES_PER_MB, doBboxesIntersect, getZoneRevisionKey } from '@vencejo/core';
import type { Bbox, FlightArea, ZoneFeature } from '@vencejo/core';
import { fetchAirspace } from '../../../api/airspace';
import type { ApiClient } from '../../../api/client';
import { SiteCache } from './SiteCache';
import { dedupeZones, listTileFeatures, prepareTile } from './tileContent';
import type { TileContent } from './tileContent';
import { listAreaTiles } from './tiles';
import type { Tile, TileRecord } from './tiles';
import { TileStorage } from './TileStorage';
import type { CacheFiles, DataFiles } from './TileStorage';

const MAX_CACHE_SIZE_BYTES = 64 * BYTES_PER_MB;
const LOAD_ZONES_TIMEOUT_MS = 8000;
const MAX_SUBSTITUTE_TILE_COUNT = 24;

/** Escapes like `encodeURIComponent`, without the `%` that native file APIs may decode. */
function toFileName(text: string): string {
  return text.replace(/[^a-z0-9-]/gi, character => `_${character.charCodeAt(0).toString(16)}`);
}

/** Downloads, revalidates and stores airspace tiles, holding each zone once on disk and in memory. */
export class AirspaceCache {
  readonly sites: SiteCache;
  private readonly storage: TileStorage;
  /** A file stays in memory for as long as some `TileContent` refers to it. */
  private readonly loadedFiles = new Map<string, WeakRef<ZoneFeature[]>>();

  constructor(
    private readonly api: ApiClient,
    files: CacheFiles,
    directory: string,
    maxSizeBytes = MAX_CACHE_SIZE_BYTES,
  ) {
    this.sites = new SiteCache(api, files, `${directory}/sites.json`);
    this.storage = new TileStorage(files, directory, maxSizeBytes);
  }

  /** The stored copy, or null unless every part of it is readable. */
  async readTile(tile: Tile): Promise<TileContent | null> {
    const record = await this.storage.readRecord(tile.key);
    if (!record) return null;
    const entries = await Promise.all(record.fileNames.map(name => this.readDataFile(name)));
    if (!entries.every(entry => entry !== null)) return null;
    const content = { record, dataFiles: new Map(entries), isRevalidated: false };
    if (tile.zoom === null) await prepareTile(content);
    return content;
  }

  /** Asks the server for the current tile. On any failure, returns `known` as not revalidated. */
  async refreshTile(
    tile: Tile,
    known: TileContent | null,
    signal?: AbortSignal,
  ): Promise<TileContent | null> {
    try {
      const content = await this.downloadTile(tile, known, signal);
      if (tile.zoom === null) await prepareTile(content);
      // The check does not wait for the disk, and still works when the disk is full.
      this.storage.writeTile(content.record, content.dataFiles).catch(() => undefined);
      return content;
    } catch {
      return known && { ...known, isRevalidated: false };
    }
  }

  /** Updates the stored copy, without reading its zones, unless it was validated within `maxAgeMs`. */
  async prefetchTile(tile: Tile, maxAgeMs: number, signal?: AbortSignal): Promise<void> {
    const record = await this.storage.readRecord(tile.key);
    const isStored = record !== null && (await this.storage.hasDataFiles(record));
    if (isStored && Math.abs(Date.now() - record.validatedAtMs) < maxAgeMs) return;
    const content = await this.downloadTile(
      tile,
      isStored ? { record, dataFiles: new Map() } : null,
      signal,
    );
    await this.storage.writeTile(content.record, content.dataFiles);
  }

  /** Replaces the set of tiles that are never evicted. */
  pinTiles(tiles: readonly Tile[]): void {
    this.storage.pinnedKeys = new Set(tiles.map(tile => tile.key));
  }

  /**
   * The full-precision zones of the cells around `area`, for drawing. Stored cells are used at any
   * age; the others are downloaded, or omitted if that fails.
   */
  async loadZones(area: FlightArea): Promise<ZoneFeature[]> {
    const tiles = listAreaTiles(area);
    await this.storage.waitForWrites();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), LOAD_ZONES_TIMEOUT_MS);
    await Promise.allSettled(
      tiles.map(tile => this.prefetchTile(tile, Infinity, controller.signal)),
    );
    clearTimeout(timer);
    return this.readTileZones(tiles);
  }

  /** Stored zones in `bbox`, from the tiles nearest to it in size. For drawing when offline. */
  async readSubstituteZones(bbox: Bbox): Promise<ZoneFeature[]> {
    const getWidth = ([west, , east]: Bbox): number => east - west;
    const getScaleGap = (tile: Tile): number =>
      Math.abs(Math.log(getWidth(tile.bbox) / getWidth(bbox)));
    const tiles = (await this.storage.listRecords())
      .map(record => record.tile)
      .filter(tile => doBboxesIntersect(tile.bbox, bbox))
      .sort((first, second) => getScaleGap(first) - getScaleGap(second))
      .slice(0, MAX_SUBSTITUTE_TILE_COUNT);
    // The most precise outline of a zone comes last, and so wins.
    return this.readTileZones(
      tiles.sort((first, second) => getWidth(second.bbox) - getWidth(first.bbox)),
    );
  }

  private async readTileZones(tiles: Tile[]): Promise<ZoneFeature[]> {
    return dedupeZones(listTileFeatures(await Promise.all(tiles.map(tile => this.readTile(tile)))));
  }

  private async downloadTile(
    tile: Tile,
    known: { record: TileRecord; dataFiles: DataFiles } | null,
    signal?: AbortSignal,
  ): Promise<TileContent> {
    const reply = await fetchAirspace(this.api, tile, known?.record.etag ?? null, signal);
    const validation = { layers: reply.layers, validatedAtMs: Date.now() };
    if (!reply.isModified) {
      if (!known) throw new Error(`Tile ${tile.key} was reported unmodified without a known copy`);
      return { ...known, record: { ...known.record, ...validation }, isRevalidated: true };
    }
    const dataFiles = this.createDataFiles(tile, reply.features, validation.validatedAtMs);
    const record = { tile, etag: reply.etag, fileNames: [...dataFiles.keys()], ...validation };
    return { record, dataFiles, isRevalidated: true };
  }

  /** A cell has a file for each zone. A tile of outlines, with thousands of tiny ones, has one file. */
  private createDataFiles(tile: Tile, features: ZoneFeature[], version: number): DataFiles {
    if (tile.zoom !== null) return new Map([this.internFile(`${tile.key}_${version}`, features)]);
    return new Map(
      features.map(feature => this.internFile(toFileName(getZoneRevisionKey(feature)), [feature])),
    );
  }

  private async readDataFile(name: string): Promise<[string, ZoneFeature[]] | null> {
    const features = this.loadedFiles.get(name)?.deref() ?? (await this.storage.readDataFile(name));
    return features && this.internFile(name, features);
  }

  /** Prefers the copy already in memory, whose edges are already indexed. */
  private internFile(name: string, features: ZoneFeature[]): [string, ZoneFeature[]] {
    const sharedFeatures = this.loadedFiles.get(name)?.deref() ?? features;
    this.loadedFiles.set(name, new WeakRef(sharedFeatures));
    return [name, sharedFeatures];
  }
}
