import type { Formatter } from '../../../i18n/format';
import { colors } from '../../../theme';
import { html } from './html';
import type { Markup } from './html';
import { MAP_HEIGHT, MAP_WIDTH } from './mapProjection';
import type { MapProjection } from './mapProjection';

const MAX_SCALE_BAR_WIDTH = 160;
const MAX_GRID_SPACING = 220;
/** Grid lines this close to the frame are omitted, because their labels would collide or be cut. */
const GRID_INSET = 50;

/** The greatest of 1, 2 and 5 times a power of ten that does not exceed `limit`. */
function getRoundStep(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= limit) ?? 1);
}

/** Round degrees between `start` and `end`, which are `length` view box units apart. */
function listGridDegrees(start: number, end: number, length: number): number[] {
  const degreesPerUnit = (end - start) / length;
  const step = getRoundStep(MAX_GRID_SPACING * degreesPerUnit);
  const firstIndex = Math.ceil((start + GRID_INSET * degreesPerUnit) / step);
  const lastIndex = Math.floor((end - GRID_INSET * degreesPerUnit) / step);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

export function renderGraticule(projection: MapProjection): Markup {
  const [west, south, east, north] = projection.bbox;
  const meridians = listGridDegrees(west, east, MAP_WIDTH).map(
    longitude =>
      html`<g transform="translate(${projection.projectLongitude(longitude)} 0)">
        <rect width="0.5" height="${MAP_HEIGHT}" opacity="0.4" />
        <text x="4" y="13">${longitude.toFixed(4)}°</text>
      </g>`,
  );
  const parallels = listGridDegrees(south, north, MAP_HEIGHT).map(
    latitude =>
      html`<g transform="translate(0 ${projection.projectLatitude(latitude)})">
        <rect width="${MAP_WIDTH}" height="0.5" opacity="0.4" />
        <text x="4" y="-4">${latitude.toFixed(4)}°</text>
      </g>`,
  );
  return html`<g fill="${colors.textSecondary}">${meridians}${parallels}</g>`;
}

export function renderScaleBar({ metresPerUnit }: MapProjection, formatter: Formatter): Markup {
  const lengthM = getRoundStep(MAX_SCALE_BAR_WIDTH * metresPerUnit);
  return html`<g transform="translate(16 ${MAP_HEIGHT - 18})">
    <path
      d="M0 0v6h${lengthM / metresPerUnit}v-6"
      fill="none"
      stroke="${colors.text}"
      stroke-width="1.5"
    />
    <text x="6" y="1">${formatter.formatDistance(lengthM)}</text>
  </g>`;
}

export const NORTH_ARROW = html`<g transform="translate(${MAP_WIDTH - 22} ${MAP_HEIGHT - 30})">
  <path d="M0 0l6 18-6-4-6 4z" />
  <text y="-4" text-anchor="middle" font-weight="bold">N</text>
</g>`;
