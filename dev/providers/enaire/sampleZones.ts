import type { LonLat } from '@vencejo/core';
import { buildAirfieldZones, buildControlledMessage } from './airfieldZones';
import { buildUasZone } from './features';
import { SAMPLE_CITIES, SAMPLE_SITES } from './sampleSites';
import { buildCircleRing, buildRadialRing, buildRectangleRing, offsetPosition } from './shapes';
import type { EsriFeature } from './shapes';

interface ZoneSite {
  position: LonLat;
  identifier: string;
  name: string;
}

/** One site per sample city, at the given offset from its centre. */
function listCitySites(
  code: string,
  namePrefix: string,
  eastM: number,
  northM: number,
): ZoneSite[] {
  return SAMPLE_CITIES.map(({ name, center }, index) => ({
    position: offsetPosition(center, eastM, northM),
    identifier: `${code}${901 + index}`,
    name: `${namePrefix} ${name}`,
  }));
}

function buildZones(
  sites: ZoneSite[],
  attributes: EsriFeature['attributes'],
  buildRing: (position: LonLat) => LonLat[],
): EsriFeature[] {
  return sites.map(({ position, ...labels }) =>
    buildUasZone({ ...labels, ...attributes }, buildRing(position)),
  );
}

function buildIrregularRing(center: LonLat, radiusM: number): LonLat[] {
  return buildRadialRing(
    center,
    160,
    bearingRad => radiusM * (1 + 0.2 * Math.sin(3 * bearingRad) + 0.06 * Math.cos(8 * bearingRad)),
  );
}

export const SAMPLE_AERO_ZONES = [
  ...(await buildAirfieldZones()),
  ...buildZones(
    [SAMPLE_SITES.prohibited, ...listCitySites('LEP', 'Sede institucional de', -2700, 3000)],
    {
      extendedProperties: 'P-Prohibida',
      message: 'Zona prohibida. No se permite el vuelo de drones.',
    },
    position => buildCircleRing(position, 900),
  ),
  ...buildZones(
    [SAMPLE_SITES.restricted, ...listCitySites('LER', 'Campo de maniobras de', -1000, 17_000)],
    {
      extendedProperties: 'R-Restringida',
      message: 'Zona restringida. Se requiere autorización del Ministerio de Defensa.',
      email: 'autorizaciones@example.org',
      intervalBefore: 'P10D',
    },
    position => buildRectangleRing(position, 2500, 1800, 1.2),
  ),
  ...buildZones(
    listCitySites('TMA', 'TMA', 0, 0),
    {
      extendedProperties: 'TMA',
      message: buildControlledMessage('(área terminal)', 'FL245'),
      lower: 305,
      upper: 7468,
      upperReference: 'AMSL',
    },
    position => buildCircleRing(position, 60_000, 9),
  ),
  ...buildZones(
    listCitySites('RVF', 'Hoja de', 0, -9000),
    {
      extendedProperties: 'RVF',
      message: 'Zona restringida al vuelo fotográfico. Pida autorización antes de captar imágenes.',
      email: 'fotografia@example.org',
      upper: 3000,
      uom: 'FT',
    },
    position => buildRectangleRing(position, 7000, 4600),
  ),
  ...buildZones(
    listCitySites('UAV', 'Club de aeromodelismo de', -16_000, 6000),
    { extendedProperties: 'ENR_5_5', message: 'Campo de vuelo de aeromodelismo.', upper: 122 },
    position => buildCircleRing(position, 500),
  ),
];

export const SAMPLE_INFRASTRUCTURE_ZONES = [
  ...buildZones(
    listCitySites('INF1', 'Línea ferroviaria de', 2500, 9000),
    {
      type: 'CONDITIONAL',
      message: 'Protección de infraestructura ferroviaria. Se requiere autorización de su gestor.',
      siteURL: 'https://example.org/ferrocarril',
      intervalBefore: 'P20D',
      upper: 120,
    },
    position => buildRectangleRing(position, 7000, 60, 0.15),
  ),
  ...buildZones(
    listCitySites('INF2', 'Subestación eléctrica de', -4500, -2500),
    {
      message: 'Por debajo de 95 m se requiere permiso previo del titular de la instalación.',
      email: 'permisos@example.org',
      upper: 95,
    },
    position => buildRectangleRing(position, 250, 180, 0.6),
  ),
];

export const SAMPLE_PROTECTED_AREAS: EsriFeature[] = [
  SAMPLE_SITES.nature,
  ...listCitySites('ES9', 'Parque natural de', -9000, 12_000),
].map(({ position, identifier, name }) => ({
  attributes: { SITECODE: identifier, SITENAME: name },
  geometry: { rings: [buildIrregularRing(position, 4000)] },
}));

export const SAMPLE_BIRD_AREAS: EsriFeature[] = listCitySites('ES8', 'ZEPA de', 23_000, 14_000).map(
  ({ position, identifier, name }) => ({
    attributes: { SITE_CODE: identifier, SITE_NAME: name },
    geometry: { rings: [buildIrregularRing(position, 3000)] },
  }),
);

export const SAMPLE_DANGER_AREAS: EsriFeature[] = listCitySites(
  'LED',
  'Polígono de tiro de',
  14_000,
  -22_000,
).map(({ position, identifier, name }) => ({
  attributes: {
    IDENT_TXT: identifier,
    NAME_TXT: name,
    REMARKS_TXT: 'Ejercicios de tiro terrestre.',
    WORKHRRMK_TXT: 'Actividad anunciada por NOTAM.',
    RESTRICCION_LOWER: 0,
    RESTRICCION_UPPER: 1500,
  },
  geometry: { rings: [buildRectangleRing(position, 3000, 2000, 0.8)] },
}));
