import { getDegreeLengths } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import type { FeatureCollection, Geometry } from 'geojson';
import { STARTER_GEODATA_DIRECTORY } from '../../../server/src/paths';
import { loadAirfields } from '../../../server/src/providers/geodata/airfields';
import type { Airfield } from '../../../server/src/providers/geodata/airfields';
import { readGeodataFile } from '../../../server/src/providers/geodata/readGeodataFile';
import { buildUasZone } from './features';
import { buildCircleRing, buildRectangleRing } from './shapes';
import type { EsriFeature } from './shapes';

interface Runway {
  lengthM: number;
  bearingRad: number;
}

interface ProtectionRings {
  floorM: number;
  inner: LonLat[];
  outer: LonLat[];
}

const DEFAULT_RUNWAY: Runway = { lengthM: 800, bearingRad: Math.PI / 2 };

/** Royal Decree 517/2024, article 41: metres beyond each runway end, and to each side of its axis. */
const PUBLIC_AERODROME = { inner: [6000, 5000], outer: [10_000, 7500] } as const;
const RESTRICTED_AERODROME = { inner: [3000, 3000], outer: [5000, 4500] } as const;
const HELIPORT_RADIUS_M = { inner: 2500, outer: 3300 };

const CONTACT_HTML = '<p><b>Contacto:</b> TEL: +34-900 000 000; Email: operaciones@example.org</p>';

export function buildControlledMessage(name: string, upperText: string): string {
  return (
    `Espacio aéreo controlado <elem>${name}.</elem><p><b>Se permiten vuelos VLOS hasta 60 m de ` +
    'altura fuera de las zonas de los aeródromos</b>.</p><p>Coordine cualquier otra operación en ' +
    `<a href='https://planea.enaire.es/nsf/login'>ENAIRE Planea</a>.</p><p>Nivel superior: ${upperText}</p>`
  );
}

function measureRunway([start, end]: [LonLat, LonLat]): Runway {
  const lengths = getDegreeLengths(start[1]);
  const eastM = (end[0] - start[0]) * lengths.longitudeM;
  const northM = (end[1] - start[1]) * lengths.latitudeM;
  return { lengthM: Math.hypot(eastM, northM), bearingRad: Math.atan2(eastM, northM) };
}

async function loadRunways(): Promise<Map<string, Runway>> {
  const { features }: FeatureCollection<Geometry, { ident: string }> = JSON.parse(
    await readGeodataFile(STARTER_GEODATA_DIRECTORY, 'airfields.geojson.gz'),
  );
  return new Map(
    features.flatMap(({ geometry, properties }) =>
      geometry.type === 'LineString'
        ? [[properties.ident, measureRunway(geometry.coordinates as [LonLat, LonLat])]]
        : [],
    ),
  );
}

function buildProtectionRings({ kind, position }: Airfield, runway: Runway): ProtectionRings {
  if (kind === 'heliport') {
    return {
      floorM: 90,
      inner: buildCircleRing(position, HELIPORT_RADIUS_M.inner),
      outer: buildCircleRing(position, HELIPORT_RADIUS_M.outer),
    };
  }
  const { inner, outer } = kind === 'small_airport' ? RESTRICTED_AERODROME : PUBLIC_AERODROME;
  const buildRing = ([beyondEndM, halfWidthM]: readonly [number, number]): LonLat[] =>
    buildRectangleRing(position, runway.lengthM / 2 + beyondEndM, halfWidthM, runway.bearingRad);
  return { floorM: 45, inner: buildRing(inner), outer: buildRing(outer) };
}

function buildProtectionZones(airfield: Airfield, runway = DEFAULT_RUNWAY): EsriFeature[] {
  const { kind, ident, name, elevationM } = airfield;
  const { floorM, inner, outer } = buildProtectionRings(airfield, runway);
  const buildZone = (lower: number, rule: string, ...rings: LonLat[][]): EsriFeature =>
    buildUasZone(
      {
        identifier: `${ident}${lower}`,
        name,
        extendedProperties: kind === 'heliport' ? 'Helipuerto' : 'Aeródromo',
        message: `Zona de seguridad operacional de <elem>${name}</elem>.<p>${rule}</p>${CONTACT_HTML}`,
        intervalBefore: kind === 'large_airport' ? 'P20D' : 'PT48H',
        lower,
      },
      ...rings,
    );
  const reference = `punto de referencia del aeródromo (${elevationM ? `${elevationM}m` : 'ARP'})`;
  const ringRule = `Es necesario coordinar los vuelos por encima de ${floorM} m, medidos desde el ${reference}.`;
  return [
    buildZone(0, 'Es necesario coordinar cualquier vuelo con su gestor.', inner),
    buildZone(floorM, ringRule, outer, inner.toReversed()),
  ];
}

function buildControlZone({ kind, ident, position }: Airfield): EsriFeature {
  const name = `CTR ${ident}`;
  return buildUasZone(
    {
      identifier: `${ident}_CT`,
      name,
      extendedProperties: 'CTR',
      message: buildControlledMessage(name, '1000ft AGL'),
      lower: 60,
      upper: 305,
    },
    buildCircleRing(position, kind === 'large_airport' ? 20_000 : 14_000, 72),
  );
}

export async function buildAirfieldZones(): Promise<EsriFeature[]> {
  const airfields = await loadAirfields(STARTER_GEODATA_DIRECTORY);
  const runways = await loadRunways();
  const airports = airfields.filter(
    ({ kind }) => kind === 'large_airport' || kind === 'medium_airport',
  );
  return [
    ...airfields.flatMap(airfield => buildProtectionZones(airfield, runways.get(airfield.ident))),
    ...airports.map(buildControlZone),
  ];
}
