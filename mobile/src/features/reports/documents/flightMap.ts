import { bboxClip } from '@turf/bbox-clip';
import { formatCoordinates, isApplyingHit, LAYER_IDS, padBbox } from '@vencejo/core';
import type { Flight, FlightArea, LayerId, ZoneFeature, ZoneHit } from '@vencejo/core';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import type { Formatter } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { colors, layerColors } from '../../../theme';
import { renderCaption, renderNotice, renderSwatch } from './blocks';
import { html } from './html';
import type { Content, Markup } from './html';
import { NORTH_ARROW, renderGraticule, renderScaleBar } from './mapAnnotations';
import { createMapProjection, MAP_HEIGHT, MAP_WIDTH } from './mapProjection';
import type { MapProjection } from './mapProjection';

/** In view box units. It keeps the edges that clipping creates outside the frame. */
const CLIP_MARGIN = 10;

interface ZoneShape {
  hit: ZoneHit;
  pathData: string;
  /** The zone's revision is not the one that the flight was checked against. */
  isChanged: boolean;
}

function createPathData(
  rings: Position[][],
  { projectLongitude, projectLatitude }: MapProjection,
): string {
  const formatPoint = ([longitude = 0, latitude = 0]: Position): string =>
    `${projectLongitude(longitude).toFixed(1)} ${projectLatitude(latitude).toFixed(1)}`;
  return rings.map(ring => `M${ring.map(formatPoint).join(' ')}Z`).join('');
}

/** The shapes of those `hits` whose zone is in `zones`. */
function listZoneShapes(
  hits: ZoneHit[],
  zones: ZoneFeature[],
  projection: MapProjection,
): ZoneShape[] {
  const zonesById = new Map(zones.map(zone => [zone.properties.id, zone]));
  const clipBbox = padBbox(projection.bbox, CLIP_MARGIN * projection.metresPerUnit);
  return hits.flatMap(hit => {
    const zone = zonesById.get(hit.zoneId);
    if (!zone?.geometry) return [];
    const clipped = bboxClip(zone.geometry, clipBbox).geometry as Polygon | MultiPolygon;
    const rings = clipped.type === 'Polygon' ? clipped.coordinates : clipped.coordinates.flat();
    return {
      hit,
      pathData: createPathData(rings, projection),
      isChanged: zone.properties.revision !== hit.revision,
    };
  });
}

/** The opacity is set on the group, so that overlapping zones of a layer do not darken the map. */
function renderLayer(layer: LayerId, shapes: ZoneShape[]): Markup {
  const layerShapes = shapes.filter(({ hit }) => hit.layer === layer);
  const fills = layerShapes
    .filter(({ hit }) => isApplyingHit(hit))
    .map(({ pathData }) => html`<path d="${pathData}" />`);
  const outlines = layerShapes.map(
    ({ pathData, isChanged }) =>
      html`<path d="${pathData}" stroke-dasharray="${isChanged ? '6 4' : 'none'}" />`,
  );
  return html`<g fill="${layerColors[layer]}" opacity="0.1">${fills}</g>
    <g fill="none" stroke="${layerColors[layer]}" stroke-width="1.5">${outlines}</g>`;
}

function renderArea(area: FlightArea, projection: MapProjection): Markup {
  const shape =
    area.type === 'Point'
      ? html`<circle
          cx="${projection.projectLongitude(area.coordinates[0])}"
          cy="${projection.projectLatitude(area.coordinates[1])}"
          r="${area.radiusM / projection.metresPerUnit}"
        />`
      : html`<path d="${createPathData(area.coordinates, projection)}" />`;
  return html`<g
    fill="${colors.accent}"
    fill-opacity="0.16"
    stroke="${colors.accent}"
    stroke-width="2.5"
    >${shape}</g
  >`;
}

function renderLegendEntry(color: string, label: string): Markup {
  return html`<span class="legend">${renderSwatch(color)}${label}</span>`;
}

function renderShapeWarnings(hits: ZoneHit[], shapes: ZoneShape[]): Content {
  const missingCount = hits.length - shapes.length;
  const changedCount = shapes.filter(shape => shape.isChanged).length;
  const warnings = [
    missingCount > 0 && i18n.t('reports.map.missingShapes', { count: missingCount }),
    changedCount > 0 && i18n.t('reports.map.changedShapes', { count: changedCount }),
  ].filter(warning => warning !== false);
  return warnings.length > 0 && renderNotice('warning', i18n.t('reports.map.warning'), warnings);
}

/** Draws the flight's area and its stored hits. A flight stores no shapes, so `zones` supplies them. */
export function renderFlightMap(
  { geometry, zoneHits }: Pick<Flight, 'geometry' | 'zoneHits'>,
  zones: ZoneFeature[],
  formatter: Formatter,
): Content {
  const projection = createMapProjection(geometry);
  const shapes = listZoneShapes(zoneHits, zones, projection);
  const layers = LAYER_IDS.filter(layer => shapes.some(({ hit }) => hit.layer === layer));
  const [west, south, east, north] = projection.bbox;
  const extent = i18n.t('reports.map.extent', {
    southWest: formatCoordinates([west, south]),
    northEast: formatCoordinates([east, north]),
  });
  const figure = html`<figure class="map">
    <svg
      viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}"
      font-size="10"
      fill="${colors.text}"
      fill-rule="evenodd"
      stroke-linejoin="round"
    >
      <rect width="${MAP_WIDTH}" height="${MAP_HEIGHT}" fill="${colors.page}" />
      ${layers.map(layer => renderLayer(layer, shapes))} ${renderGraticule(projection)}
      ${renderArea(geometry, projection)} ${renderScaleBar(projection, formatter)} ${NORTH_ARROW}
    </svg>
    ${renderLegendEntry(colors.accent, i18n.t('reports.map.area'))}
    ${layers.map(layer => renderLegendEntry(layerColors[layer], i18n.t(`airspace.layers.${layer}`)))}
    ${renderCaption(extent)} ${renderCaption(i18n.t('reports.map.scope'))}
  </figure>`;
  return [figure, renderShapeWarnings(zoneHits, shapes)];
}
