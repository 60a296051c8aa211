import { checkAirspace, isAreaCovered, MADRID_TIME_ZONE } from '@vencejo/core';
import type { FlightArea } from '@vencejo/core';
import { basename, dirname } from 'node:path';
import { createApiClient } from '../../mobile/src/api/client';
import { createAirspaceResult } from '../../mobile/src/features/airspace/airspaceResult';
import { AirspaceCache } from '../../mobile/src/features/airspace/cache/AirspaceCache';
import { indexTiles, mergeLayerStates } from '../../mobile/src/features/airspace/cache/tileContent';
import { listAreaTiles } from '../../mobile/src/features/airspace/cache/tiles';
import type { Tile } from '../../mobile/src/features/airspace/cache/tiles';
import type { CacheFiles } from '../../mobile/src/features/airspace/cache/TileStorage';

export interface AirspaceClientOptions {
  /** File contents by path. Passing an earlier client's simulates a restart. */
  disk?: Map<string, string>;
  isOffline?: boolean;
  maxSizeBytes?: number;
}

function createMemoryFiles(disk: Map<string, string>): CacheFiles {
  return {
    readText: async path => disk.get(path) ?? null,
    writeText: async (path, text) => void disk.set(path, text),
    exists: async path => disk.has(path),
    remove: async path => void disk.delete(path),
    listFiles: async directory =>
      [...disk]
        .filter(([path]) => dirname(path) === directory)
        .map(([path, text]) => ({ name: basename(path), sizeBytes: text.length })),
  };
}

/** The phone's airspace cache and check, without React. */
export function openAirspaceClient(
  baseUrl: string,
  token: string,
  { disk = new Map(), isOffline, maxSizeBytes }: AirspaceClientOptions = {},
) {
  const api = createApiClient({ baseUrl, token });
  const responseStatuses: number[] = [];
  api.http.interceptors.request.use(config =>
    isOffline ? Promise.reject(new Error('Offline')) : config,
  );
  api.http.interceptors.response.use(response => {
    responseStatuses.push(response.status);
    return response;
  });
  const files = createMemoryFiles(disk);
  const cache = new AirspaceCache(api, files, 'airspace', maxSizeBytes);

  async function loadTiles(tiles: Tile[]) {
    const contents = await Promise.all(
      tiles.map(async tile => cache.refreshTile(tile, await cache.readTile(tile))),
    );
    // The in-memory writes are microtasks, which all run before the next macrotask.
    await new Promise(resolve => setImmediate(resolve));
    return contents;
  }

  async function checkArea(area: FlightArea, nowMs = Date.now()) {
    const tiles = listAreaTiles(area);
    const contents = await loadTiles(tiles);
    const plan = {
      area,
      maxHeightM: 120,
      start: new Date().toISOString(),
      durationMin: 30,
      ground: null,
    };
    const findings = {
      hits: checkAirspace(indexTiles(contents), plan).hits,
      layers: mergeLayerStates(tiles, contents),
      covered: isAreaCovered(area),
      site: null,
      maxHeightM: plan.maxHeightM,
      timeZone: MADRID_TIME_ZONE,
      isLoading: false,
      isStale: contents.some(content => content?.isRevalidated === false),
    };
    return createAirspaceResult(findings, nowMs);
  }

  return { api, cache, disk, files, responseStatuses, loadTiles, checkArea };
}
