import type { LayerId } from '@vencejo/core';
import L from 'leaflet';
import { layerColors } from '../../src/theme/tokens';
import type { MapZone } from '../shared/messages';
import { CanvasTileLayer, TILE_SIZE } from './CanvasTileLayer';
import { toLatLng } from './coordinates';

/** As on an aeronautical chart, a band along the boundary shows which side is inside. */
const BAND_WIDTH = 7;
const CLIP_MARGIN = 2 * BAND_WIDTH;
/** Zones wider than this get a fainter fill, since several often cover the whole screen. */
const LARGE_ZONE_SIZE = 700;
const OPACITY = { fill: 0.09, largeFill: 0.03, band: 0.12, outline: 0.8 };
const NOTAM_DASH = [6, 4];

/** In pixels at zoom 0. */
interface ProjectedZone {
  layer: LayerId;
  rings: L.Point[][];
  bounds: L.Bounds;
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

function paintZone(context: CanvasRenderingContext2D, coords: L.Coords, zone: ProjectedZone): void {
  const scale = 2 ** coords.z;
  const toTilePoint = ({ x, y }: L.Point): L.Point =>
    L.point(x * scale - coords.x * TILE_SIZE, y * scale - coords.y * TILE_SIZE);
  const bounds = L.bounds(
    [zone.bounds.getTopLeft(), zone.bounds.getBottomRight()].map(toTilePoint),
  );
  if (!bounds.intersects(CLIP_BOUNDS)) return;

  const path = createClippedPath(zone.rings.map(ring => ring.map(toTilePoint)));
  const size = Math.min(bounds.getSize().x, bounds.getSize().y);
  context.fillStyle = context.strokeStyle = layerColors[zone.layer];
  context.lineJoin = 'round';
  context.globalAlpha = size > LARGE_ZONE_SIZE ? OPACITY.largeFill : OPACITY.fill;
  context.fill(path, 'evenodd');

  const hasBand = size > 10 * BAND_WIDTH;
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
  context.setLineDash(zone.layer === 'notams' ? NOTAM_DASH : []);
  context.stroke(path);
}

/** Adds the zone layer and returns the function that changes its zones. */
export function addZoneOverlay(map: L.Map): (upserted: MapZone[], removedIds: string[]) => void {
  const zones = new Map<string, ProjectedZone>();
  const tileLayer = new CanvasTileLayer(
    (context, coords) => zones.forEach(zone => paintZone(context, coords, zone)),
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
