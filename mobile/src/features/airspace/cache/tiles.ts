import {
  createBboxShape,
  createDistanceQuery,
  doBboxesIntersect,
  getAreaBbox,
  LAYER_IDS,
  NEARBY_DISTANCE_M,
} from '@vencejo/core';
import type { Bbox, FlightArea, LayerStates } from '@vencejo/core';
import type { AirspaceRequest } from '../../../api/airspace';

/** The unit of download and storage: one grid square of one layer group. */
export interface Tile extends AirspaceRequest {
  key: string;
}

export interface TileRecord {
  tile: Tile;
  etag: string | null;
  layers: LayerStates;
  /** Tiles that contain the same zone name the same file. */
  fileNames: string[];
  validatedAtMs: number;
}

interface Grid {
  tilesPerDegree: number;
  zoom: number | null;
}

/** Full-precision tiles, called cells, are about 5 km across. */
const CELL_GRID: Grid = { tilesPerDegree: 20, zoom: null };
const COUNTRY_GRID: Grid = { tilesPerDegree: 1 / 16, zoom: 6 };

/** The zooms in a band share their layers and outline level, and a phone's view spans few tiles. */
const ZOOM_BANDS: { minZoom: number; grid: Grid }[] = [
  { minZoom: 14, grid: CELL_GRID },
  { minZoom: 11, grid: { tilesPerDegree: 4, zoom: 13 } },
  { minZoom: 9, grid: { tilesPerDegree: 1, zoom: 10 } },
  { minZoom: 8, grid: { tilesPerDegree: 1 / 2, zoom: 8 } },
  { minZoom: 7, grid: { tilesPerDegree: 1 / 4, zoom: 7 } },
];

/** NOTAMs change far more often than zones, so each group has its own ETag. */
const LAYER_GROUPS = {
  notams: LAYER_IDS.filter(layer => layer === 'notams'),
  zones: LAYER_IDS.filter(layer => layer !== 'notams'),
};

/** Spain's flight information regions. */
const AIRSPACE_EXTENT: Bbox = [-25, 19, 5, 45];
/** A sliver under 10 km² can cross the country. Over these limits an area gets no cells. */
const MAX_BBOX_SQUARE_COUNT = 2500;
const MAX_AREA_SQUARE_COUNT = 100;

function listSquares(bbox: Bbox, { tilesPerDegree }: Grid): Bbox[] {
  const [west, south, east, north] = bbox.map(degrees =>
    Math.floor(degrees * tilesPerDegree),
  ) as Bbox;
  if ((east - west + 1) * (north - south + 1) > MAX_BBOX_SQUARE_COUNT) return [];
  const squares: Bbox[] = [];
  for (let column = west; column <= east; column++) {
    for (let row = south; row <= north; row++)
      squares.push([column, row, column + 1, row + 1].map(index => index / tilesPerDegree) as Bbox);
  }
  return squares;
}

function createTiles(squares: Bbox[], { zoom }: Grid): Tile[] {
  return squares.flatMap(bbox =>
    Object.entries(LAYER_GROUPS).map(([group, layers]) => ({
      key: [group, zoom ?? 'full', ...bbox].join('_'),
      bbox,
      layers,
      zoom,
    })),
  );
}

/** The cells that a check of `area` needs. */
export function listAreaTiles(area: FlightArea): Tile[] {
  const measureDistanceM = createDistanceQuery(area);
  const squares = listSquares(getAreaBbox(area, NEARBY_DISTANCE_M), CELL_GRID).filter(
    square => measureDistanceM(createBboxShape(square), NEARBY_DISTANCE_M) <= NEARBY_DISTANCE_M,
  );
  return squares.length > MAX_AREA_SQUARE_COUNT ? [] : createTiles(squares, CELL_GRID);
}

export function listViewportTiles(bbox: Bbox, zoom: number): Tile[] {
  const grid = ZOOM_BANDS.find(band => zoom >= band.minZoom)?.grid ?? COUNTRY_GRID;
  const squares = listSquares(bbox, grid).filter(square =>
    doBboxesIntersect(square, AIRSPACE_EXTENT),
  );
  return createTiles(squares, grid);
}
