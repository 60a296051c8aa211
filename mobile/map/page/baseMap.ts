import L from 'leaflet';
import { leafletLayer } from 'protomaps-leaflet';
import type { LeafletLayerOptions } from 'protomaps-leaflet';
import { MAX_DATA_ZOOM, RELIEF_FILE, TILE_DIRECTORY } from '../shared/tilePacks';
import { baseColors, labelRules, paintRules } from './baseStyle';
import { CanvasTileLayer, PIXEL_RATIO, TILE_LAYER_OPTIONS, TILE_SIZE } from './CanvasTileLayer';
import { MAP_BOUNDS } from './coordinates';
import { tileSource } from './tileSource';

const RELIEF = { west: -31, north: 51, pixelsPerDegree: 30, maxZoom: 8 };
const RELIEF_OPACITY_PER_ZOOM = 0.14;
const MAX_RELIEF_OPACITY = 0.36;
const STRIP_HEIGHT = 16;

/** Reprojects the plate carrée `image` to Web Mercator in horizontal strips. */
function paintRelief(
  image: HTMLImageElement,
  context: CanvasRenderingContext2D,
  coords: L.Coords,
): void {
  function toImagePoint(x: number, y: number): L.Point {
    const worldPoint = coords.multiplyBy(TILE_SIZE).add([x, y]);
    const { lng, lat } = L.CRS.EPSG3857.pointToLatLng(worldPoint, coords.z);
    return L.point(lng - RELIEF.west, RELIEF.north - lat).multiplyBy(RELIEF.pixelsPerDegree);
  }

  const opacity = (RELIEF.maxZoom + 1 - coords.z) * RELIEF_OPACITY_PER_ZOOM;
  context.globalAlpha = Math.min(opacity, MAX_RELIEF_OPACITY);
  for (let y = 0; y < TILE_SIZE; y += STRIP_HEIGHT) {
    const origin = toImagePoint(0, y);
    const size = toImagePoint(TILE_SIZE, y + STRIP_HEIGHT).subtract(origin);
    context.drawImage(image, origin.x, origin.y, size.x, size.y, 0, y, TILE_SIZE, STRIP_HEIGHT);
  }
}

async function addRelief(map: L.Map): Promise<void> {
  const image = new Image();
  image.src = `${TILE_DIRECTORY}/${RELIEF_FILE}`;
  await image.decode();
  new CanvasTileLayer((context, coords) => paintRelief(image, context, coords), {
    bounds: MAP_BOUNDS,
    maxZoom: RELIEF.maxZoom,
    className: 'relief',
    zIndex: 2,
  }).addTo(map);
}

async function addVectorTiles(map: L.Map): Promise<void> {
  // A canvas does not repaint its text when a font arrives.
  await Promise.all([500, 600].map(weight => document.fonts.load(`${weight} 12px Inter`)));
  leafletLayer({
    ...TILE_LAYER_OPTIONS,
    url: tileSource as LeafletLayerOptions['url'],
    bounds: MAP_BOUNDS,
    maxDataZoom: MAX_DATA_ZOOM,
    devicePixelRatio: PIXEL_RATIO,
    backgroundColor: baseColors.water,
    className: 'base-map',
    paintRules,
    labelRules,
  }).addTo(map);
}

export async function addBaseMap(map: L.Map): Promise<void> {
  await Promise.all([addVectorTiles(map), addRelief(map)]);
}
