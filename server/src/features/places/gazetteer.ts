import { pointOnFeature } from '@turf/point-on-feature';
import type { LonLat, Place } from '@vencejo/core';
import type { Airfield } from '../../providers/geodata/airfields';
import type { Boundaries, Division } from '../../providers/geodata/boundaries';
import type { Settlement } from '../../providers/geodata/settlements';
import { listSearchKeys } from './searchKeys';

export interface GazetteerEntry {
  place: Place;
  /** The search key of each of the place's names. */
  keys: string[];
  /** Words that can narrow a search but do not match alone, such as the province. */
  qualifiers: string;
  population: number;
}

/** Airfields are ranked as towns of these sizes would be. */
const AIRFIELD_TRAITS: Record<Airfield['kind'], { population: number; qualifiers: string }> = {
  large_airport: { population: 50_000, qualifiers: 'aeropuerto aeroport airport' },
  medium_airport: { population: 10_000, qualifiers: 'aeropuerto aeroport airport base aérea' },
  small_airport: { population: 200, qualifiers: 'aeródromo aeropuerto airfield' },
  heliport: { population: 100, qualifiers: 'helipuerto heliport' },
};

/** By INE code, for the provinces whose official name is only in the regional language. */
const CASTILIAN_PROVINCE_NAMES: Record<string, string> = {
  '07': 'Islas Baleares',
  '17': 'Gerona',
  '20': 'Guipúzcoa',
  '25': 'Lérida',
  '32': 'Orense',
  '48': 'Vizcaya',
};

const ICAO_CODE = /^[A-Z]{4}$/;

function buildQualifiers(detail: string, municipalityCode: string): string {
  return `${detail} ${CASTILIAN_PROVINCE_NAMES[municipalityCode.slice(0, 2)] ?? ''}`;
}

function buildAirfieldEntry({ kind, ident, name, position }: Airfield): GazetteerEntry {
  const detail = ICAO_CODE.test(ident) ? ident : null;
  return {
    place: { id: `airfield:${ident}`, kind: 'airfield', name, detail, position },
    keys: listSearchKeys([name, ident]),
    ...AIRFIELD_TRAITS[kind],
  };
}

function buildMunicipalityEntry(
  { code, name, geometry }: Division,
  province: string,
  largestSettlement: Settlement | undefined,
): GazetteerEntry {
  const position =
    largestSettlement?.position ?? (pointOnFeature(geometry).geometry.coordinates as LonLat);
  return {
    place: { id: `municipality:${code}`, kind: 'town', name, detail: province, position },
    keys: listSearchKeys([name]),
    qualifiers: buildQualifiers(province, code),
    population: largestSettlement?.population ?? 0,
  };
}

/** One entry per settlement, plus one per municipality that has no settlement of its own name. */
function buildTownEntries(settlements: Settlement[], boundaries: Boundaries): GazetteerEntry[] {
  const provinceNames = new Map(boundaries.provinces.map(({ code, name }) => [code, name]));
  const municipalityNames = new Map(
    boundaries.municipalities.map(({ code, name }) => [code, name]),
  );
  const largestSettlements = new Map<string, Settlement>();
  const representedCodes = new Set<string>();

  const settlementEntries = settlements
    .toSorted((first, second) => second.population - first.population)
    .map((settlement, index): GazetteerEntry => {
      const { name, alternativeNames, municipalityCode: code, population, position } = settlement;
      const municipality = municipalityNames.get(code) ?? '';
      const keys = listSearchKeys([name, ...alternativeNames]);
      const municipalityKeys = listSearchKeys([municipality]);
      const isSeat =
        !representedCodes.has(code) && municipalityKeys.some(key => keys.includes(key));
      if (isSeat) representedCodes.add(code);
      if (!largestSettlements.has(code)) largestSettlements.set(code, settlement);
      const parents = new Set([isSeat ? '' : municipality, provinceNames.get(code.slice(0, 2))]);
      const detail = [...parents].filter(Boolean).join(', ');
      return {
        place: {
          id: `settlement:${index}`,
          kind: settlement.isDistrict ? 'district' : 'town',
          name: isSeat ? municipality : name,
          detail: detail || null,
          position,
        },
        keys: isSeat ? [...new Set([...municipalityKeys, ...keys])] : keys,
        qualifiers: buildQualifiers(detail, code),
        population,
      };
    });

  const municipalityEntries = boundaries.municipalities.flatMap(municipality => {
    // Common land shared between municipalities has a code outside every province.
    const province = provinceNames.get(municipality.code.slice(0, 2));
    if (!province || representedCodes.has(municipality.code)) return [];
    return buildMunicipalityEntry(
      municipality,
      province,
      largestSettlements.get(municipality.code),
    );
  });
  return [...settlementEntries, ...municipalityEntries];
}

export function buildGazetteer(
  settlements: Settlement[],
  boundaries: Boundaries,
  airfields: Airfield[],
): GazetteerEntry[] {
  return [...buildTownEntries(settlements, boundaries), ...airfields.map(buildAirfieldEntry)];
}
