import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { ageLayerStates, LAYER_MIN_ZOOM } from '@vencejo/core';
import type { Bbox, LayerId, LayerStates, ZoneFeature } from '@vencejo/core';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useNow } from '../../../hooks';
import { dedupeZones, listTileFeatures, mergeLayerStates } from '../cache/tileContent';
import type { TileContents } from '../cache/tileContent';
import { listViewportTiles } from '../cache/tiles';
import { useAirspaceCache } from './useAirspaceCache';
import { useTiles } from './useTiles';

interface OutlineViewport {
  bbox: Bbox;
  zoom: number;
  /** The visible layers. `features` keeps its identity while this array and the tiles do. */
  layers: readonly LayerId[];
}

export interface ZoneOutlines {
  /** For drawing only: they may be simplified. */
  features: ZoneFeature[];
  /** The drawn layers' worst states among the tiles that have loaded. */
  layers: LayerStates;
  layersNeedingZoom: LayerId[];
  isLoading: boolean;
  /** Some outlines come from a copy that could not be revalidated. */
  isStale: boolean;
  /** Part of the view could not be loaded, so zones may be missing from it. */
  isIncomplete: boolean;
}

/** Zones that were stored for other zooms or for planned flights. */
function useSubstituteZones(bbox: Bbox | undefined): ZoneFeature[] | undefined {
  const cache = useAirspaceCache();
  const { data } = useQuery({
    queryKey: ['substituteZones', bbox],
    queryFn: bbox ? () => cache.readSubstituteZones(bbox) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return bbox && data;
}

function mergeLoadedLayerStates(contents: TileContents, layers: LayerId[]): LayerStates {
  const loadedContents = contents.filter(content => content !== null);
  const tiles = loadedContents.map(content => content.record.tile);
  const states = mergeLayerStates(tiles, loadedContents);
  const loadedLayers = layers.filter(layer => tiles.some(tile => tile.layers.includes(layer)));
  return Object.fromEntries(loadedLayers.map(layer => [layer, states[layer]]));
}

export function useZoneOutlines(viewport: OutlineViewport | null): ZoneOutlines {
  const { bbox, layers } = viewport ?? {};
  const zoom = Math.floor(viewport?.zoom ?? 0);
  const tiles = bbox ? listViewportTiles(bbox, zoom) : [];
  const { contents, isLoading, isUnconfirmed } = useTiles(tiles);
  const nowMs = useNow();

  // The last loaded view stays drawn until the next has loaded, so that zones do not flicker.
  const [loadedContents, setLoadedContents] = useState(isLoading ? [] : contents);
  if (!isLoading && !shallow(loadedContents, contents)) setLoadedContents(contents);

  const isIncomplete = loadedContents.includes(null);
  const substitutes = useSubstituteZones(isIncomplete ? bbox : undefined);
  const features = useMemo(
    () =>
      dedupeZones([
        ...(substitutes ?? []),
        ...listTileFeatures([...loadedContents, ...contents]),
      ]).filter(
        ({ geometry, properties: { layer } }) =>
          geometry && layers?.includes(layer) && zoom >= LAYER_MIN_ZOOM[layer],
      ),
    [substitutes, loadedContents, contents, layers, zoom],
  );

  const drawnLayers = layers?.filter(layer => zoom >= LAYER_MIN_ZOOM[layer]) ?? [];
  return {
    features,
    layers: ageLayerStates(mergeLoadedLayerStates(contents, drawnLayers), nowMs),
    layersNeedingZoom: layers?.filter(layer => zoom < LAYER_MIN_ZOOM[layer]) ?? [],
    isLoading,
    isStale: isUnconfirmed || isIncomplete,
    isIncomplete,
  };
}
