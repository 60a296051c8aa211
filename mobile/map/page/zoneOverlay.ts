import type { LayerId } from '@vencejo/core';
import L from 'leaflet';
import { layerColors } from '../../src/theme/tokens';
import type { MapZone } from '../shared/messages';
import { CanvasTileLayer, TILE_SIZE } from './CanvasTileLayer';
import { toLatLng } from './coordinates';

/** As on an aeronautical chart, a band along the boundary shows which side is inside. */
const BAND_WIDTH = 7;
const CLIP_MARGIN = 2 * BAND_WIDTH;
const MIN_SIZE_FOR_BAND = 10 * BAND_WIDTH;
const OPACITY = { fill: 0.1, closeFill: 0.06, band: 0.12, outline: 0.8 };
/** From this zoom one zone often covers the whole screen, so its fill is fainter. */
const CLOSE_ZOOM = 12;
/** Where zones overlap, the later layer's fill hides the others. Blended fills would turn grey. */
const PAINT_ORDER: LayerId[] = [
  'photography',
  'nature',
  'controlled',
  'infrastructure',
  'airfields',
  'notams',
  'geozones',
];
const NOTAM_DASH = [6, 4];

/** In pixels at zoom 0. */
interface ProjectedZone {
  layer: LayerId;
  rings: L.Point[][];
  bounds: L.Bounds;
}

interface TileZone {
  layer: LayerId;
  path: Path2D;
  hasBand: boolean;
}

function projectZone({ layer, rings }: MapZone): ProjectedZone {
  const projectedRings = rings.map(ring =>
    ring.map(position => L.CRS.EPSG3857.latLngToPoint(toLatLng(position), 0)),
  );
  return { layer, rings: projectedRings, bounds: L.bounds(projectedRings.flat()) };
}

const CLIP_BOUNDS = L.bounds(
  [-CLIP_MARGIN, -CLIP_MARGIN],
  [TILE_SIZE + CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN],
);

function createClippedPath(rings: L.Point[][]): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    L.PolyUtil.clipPolygon(ring, CLIP_BOUNDS).forEach(({ x, y }, index) =>
      index === 0 ? path.moveTo(x, y) : path.lineTo(x, y),
    );
    path.closePath();
  }
  return path;
}

function clipToTile(zone: ProjectedZone, coords: L.Coords): TileZone | null {
  const scale = 2 ** coords.z;
  const toTilePoint = ({ x, y }: L.Point): L.Point =>
    L.point(x * scale - coords.x * TILE_SIZE, y * scale - coords.y * TILE_SIZE);
  const bounds = L.bounds(
    [zone.bounds.getTopLeft(), zone.bounds.getBottomRight()].map(toTilePoint),
  );
  if (!bounds.intersects(CLIP_BOUNDS)) return null;
  return {
    layer: zone.layer,
    path: createClippedPath(zone.rings.map(ring => ring.map(toTilePoint))),
    hasBand: Math.min(bounds.getSize().x, bounds.getSize().y) > MIN_SIZE_FOR_BAND,
  };
}

function paintFills(context: CanvasRenderingContext2D, zones: TileZone[], zoom: number): void {
  for (const { layer, path } of zones) {
    context.fillStyle = layerColors[layer];
    context.fill(path, 'evenodd');
  }
  context.globalCompositeOperation = 'destination-in';
  context.globalAlpha = zoom < CLOSE_ZOOM ? OPACITY.fill : OPACITY.closeFill;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.globalCompositeOperation = 'source-over';
}

function paintBoundary(
  context: CanvasRenderingContext2D,
  { layer, path, hasBand }: TileZone,
): void {
  context.strokeStyle = layerColors[layer];
  context.lineJoin = 'round';
  if (hasBand) {
    context.save();
    context.clip(path, 'evenodd');
    context.globalAlpha = OPACITY.band;
    context.lineWidth = 2 * BAND_WIDTH;
    context.setLineDash([]);
    context.stroke(path);
    context.restore();
  }
  context.globalAlpha = OPACITY.outline;
  context.lineWidth = hasBand ? 1.25 : 0.75;
  context.setLineDash(layer === 'notams' ? NOTAM_DASH : []);
  context.stroke(path);
}

function paintTile(
  context: CanvasRenderingContext2D,
  coords: L.Coords,
  zones: ProjectedZone[],
): void {
  const tileZones = zones
    .flatMap(zone => clipToTile(zone, coords) ?? [])
    .sort((a, b) => PAINT_ORDER.indexOf(a.layer) - PAINT_ORDER.indexOf(b.layer));
  paintFills(context, tileZones, coords.z);
  for (const zone of tileZones) paintBoundary(context, zone);
}

/** Adds the zone layer and returns the function that changes its zones. */
export function addZoneOverlay(map: L.Map): (upserted: MapZone[], removedIds: string[]) => void {
  const zones = new Map<string, ProjectedZone>();
  const tileLayer = new CanvasTileLayer(
    (context, coords) => paintTile(context, coords, [...zones.values()]),
    { className: 'zones', zIndex: 3 },
  ).addTo(map);

  return (upserted, removedIds) => {
    for (const id of removedIds) zones.delete(id);
    for (const zone of upserted) {
      const projectedZone = projectZone(zone);
      if (projectedZone.bounds.isValid()) zones.set(zone.id, projectedZone);
    }
    tileLayer.repaintTiles();
  };
}
