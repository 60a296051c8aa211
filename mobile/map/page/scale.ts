import L from 'leaflet';
import { colors } from '../../src/theme/tokens';
import { getMetresPerPixel } from './coordinates';
import { formatLength } from './labels';

const MIN_STEP_PIXELS = 48;
const GRID_MIN_ZOOM = 13;
const METRES_PER_DEGREE = 111_195;

/** The smallest of 1, 2, 5, 10, 20, 50… that is at least `minimum`. */
function roundUpToStep(minimum: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimum) ?? 10);
}

function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  const length = Math.floor(max / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

function getGridLines(bounds: L.LatLngBounds, stepM: number): L.LatLng[][] {
  const { lng: west, lat: south } = bounds.getSouthWest();
  const { lng: east, lat: north } = bounds.getNorthEast();
  // A rounded latitude keeps the lines still during a pan, at a cost of under 1% in cell width.
  const referenceLatitude = Math.round(bounds.getCenter().lat);
  const latitudeStep = stepM / METRES_PER_DEGREE;
  const longitudeStep = latitudeStep / Math.cos((referenceLatitude * Math.PI) / 180);
  return [
    ...listMultiples(latitudeStep, south, north).map(lat => [
      L.latLng(lat, west),
      L.latLng(lat, east),
    ]),
    ...listMultiples(longitudeStep, west, east).map(lng => [
      L.latLng(south, lng),
      L.latLng(north, lng),
    ]),
  ];
}

/** Adds a scale bar and, at close zooms, a grid whose cells are as wide as the bar. */
export function addScale(map: L.Map): void {
  const bar = L.DomUtil.create('div', 'scale-bar', map.getContainer());
  const label = L.DomUtil.create('span', '', bar);
  const grid = L.polyline([], { color: colors.navy, opacity: 0.07, weight: 1, interactive: false });
  grid.addTo(map);

  map.on('moveend', () => {
    const metresPerPixel = getMetresPerPixel(map, map.getCenter());
    const stepM = roundUpToStep(MIN_STEP_PIXELS * metresPerPixel);
    bar.style.width = `${stepM / metresPerPixel}px`;
    label.textContent = formatLength(stepM);
    grid.setLatLngs(
      map.getZoom() < GRID_MIN_ZOOM ? [] : getGridLines(map.getBounds().pad(0.5), stepM),
    );
  });
}
