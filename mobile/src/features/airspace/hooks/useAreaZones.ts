import type { FlightArea, LayerStates, ZoneIndex } from '@vencejo/core';
import { useMemo } from 'react';
import { indexTiles, mergeLayerStates } from '../cache/tileContent';
import { listAreaTiles } from '../cache/tiles';
import { useTiles } from './useTiles';
import type { TilesState } from './useTiles';

interface AreaZones extends TilesState {
  index: ZoneIndex;
  layers: LayerStates;
}

/** The full-precision zones of all seven layers around `area`. */
export function useAreaZones(area: FlightArea | undefined): AreaZones {
  const tiles = useMemo(() => (area ? listAreaTiles(area) : []), [area]);
  const state = useTiles(tiles);
  const index = useMemo(() => indexTiles(state.contents), [state.contents]);
  const layers = useMemo(() => mergeLayerStates(tiles, state.contents), [tiles, state.contents]);
  return { ...state, index, layers };
}
