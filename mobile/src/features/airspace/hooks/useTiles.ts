import { useQueries, useQueryClient } from '@tanstack/react-query';
import type { QueryFunctionContext } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@vencejo/core';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../../../hooks';
import type { AirspaceCache } from '../cache/AirspaceCache';
import type { TileContent, TileContents } from '../cache/tileContent';
import type { Tile } from '../cache/tiles';
import { useAirspaceCache } from './useAirspaceCache';

const TILE_QUERY_KEY = 'airspaceTile';
const REVALIDATION_INTERVAL_MS = 5 * MS_PER_MINUTE;
const UNUSED_TILE_LIFETIME_MS = MS_PER_MINUTE;
/** After these delays a pending request stops counting as loading, though it continues. */
const SLOW_REVALIDATION_MS = 3000;
const SLOW_DOWNLOAD_MS = 15_000;

export interface TilesState {
  contents: TileContents;
  isLoading: boolean;
  /** Some content could not be revalidated. */
  isUnconfirmed: boolean;
  refreshTiles(): Promise<void>;
}

async function loadTile(
  cache: AirspaceCache,
  tile: Tile,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<TileContent | null> {
  const known = client.getQueryData<TileContent | null>(queryKey) ?? (await cache.readTile(tile));
  const slowTimer = setTimeout(
    () => client.setQueryData(queryKey, known && { ...known, isRevalidated: false }),
    known ? SLOW_REVALIDATION_MS : SLOW_DOWNLOAD_MS,
  );
  return cache.refreshTile(tile, known, signal).finally(() => clearTimeout(slowTimer));
}

/** Loads `tiles`, and revalidates them periodically, on reconnecting and on returning to the app. */
export function useTiles(tiles: readonly Tile[]): TilesState {
  const cache = useAirspaceCache();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const queries = useQueries({
    queries: tiles.map(tile => ({
      queryKey: [TILE_QUERY_KEY, tile.key],
      queryFn: (context: QueryFunctionContext) => loadTile(cache, tile, context),
      refetchInterval: REVALIDATION_INTERVAL_MS,
      gcTime: UNUSED_TILE_LIFETIME_MS,
      // Structural sharing, which `combine` also applies, would compare every vertex.
      structuralSharing: false,
    })),
  });
  const selectContents = useShallow((results: typeof queries) =>
    results.map(query => query.data ?? null),
  );
  const contents = selectContents(queries);
  // Content that sat in memory while the app was in the background is not shown as current.
  const overdueBeforeMs = Date.now() - 2 * REVALIDATION_INTERVAL_MS;

  return {
    contents,
    isLoading: queries.some(
      query => query.isPending || (query.isFetching && query.dataUpdatedAt < overdueBeforeMs),
    ),
    isUnconfirmed: contents.some(content => content && !(content.isRevalidated && isOnline)),
    refreshTiles: useCallback(
      () => client.invalidateQueries({ queryKey: [TILE_QUERY_KEY] }),
      [client],
    ),
  };
}
