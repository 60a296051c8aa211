import {
  airspaceVerdict,
  checkAirspace,
  createWeatherSnapshot,
  getAreaBbox,
  getAreaCenter,
  getFlightStart,
  getSiteTimeZone,
  getSpanBounds,
  indexZones,
  isApplyingHit,
  isAreaCovered,
  isBlockingHit,
  LAYER_IDS,
  listLayerGaps,
  NEARBY_DISTANCE_M,
  parseWeatherSnapshot,
  sortHits,
  toStoredHits,
} from '@vencejo/core';
import type {
  Flight,
  FlightCheck,
  LayerStates,
  WeatherFlight,
  ZoneFeature,
  ZoneHit,
} from '@vencejo/core';
import type { AppContext } from '../../../context';
import { createZoneSelector } from '../../airspace/queryZones';
import type { WeatherLoader } from '../../weather/service';
import type { FlightRecords } from './flightRecords';
import { loadFindings } from './loadFindings';

const MAX_LISTED_HIT_COUNT = 5;

type CheckResults = Omit<FlightCheck, 'title' | 'start' | 'timeZone' | 'maxHeightM'>;

function summarizeAirspace(
  flight: Flight,
  hits: ZoneHit[],
  layers: LayerStates,
): FlightCheck['airspace'] {
  const { verdict, isUncertain, freeHeightM } = airspaceVerdict(
    { hits },
    layers,
    isAreaCovered(flight.geometry),
  );
  const applyingHits = sortHits(hits).filter(isApplyingHit);
  const listedHits = toStoredHits(applyingHits.slice(0, MAX_LISTED_HIT_COUNT));
  return {
    verdict,
    isUncertain,
    layers,
    hits: listedHits.map(({ name, identifier, type, applies }) => ({
      name,
      identifier,
      type,
      applies,
    })),
    omittedHitCount: applyingHits.length - listedHits.length,
    suggestedHeightM: freeHeightM && hits.some(isBlockingHit) ? freeHeightM : null,
  };
}

async function checkCurrentAirspace(
  context: AppContext,
  flight: Flight,
  span: WeatherFlight,
): Promise<FlightCheck['airspace']> {
  const { geometry: area, site } = flight;
  const query = { bbox: getAreaBbox(area, NEARBY_DISTANCE_M), layers: [...LAYER_IDS] };
  const selectZones = createZoneSelector(context, { includesFeatures: true });
  const { layers, featuresJson } = await selectZones(query);
  const index = indexZones(JSON.parse(`[${featuresJson}]`) as ZoneFeature[]);
  const { hits } = checkAirspace(index, { ...span, area, ground: site?.ground ?? null });

  // A layer that is missing or too old cannot show that a stored hit has ceased to apply.
  const gaps = listLayerGaps(layers);
  const currentIds = new Set(hits.map(hit => hit.zoneId));
  const unconfirmedHits = flight.zoneHits.filter(
    hit => gaps.includes(hit.layer) && !currentIds.has(hit.zoneId),
  );
  return summarizeAirspace(flight, [...hits, ...unconfirmedHits], layers);
}

async function computeResults(
  context: AppContext,
  loadWeather: WeatherLoader,
  flightRecords: FlightRecords,
): Promise<CheckResults> {
  const { flight, drone, isReadOnly } = flightRecords;
  const { durationMin, maxHeightM } = flight;
  const span = { start: getFlightStart(flight), durationMin, maxHeightM };
  const [airspace, weather, findings] = await Promise.all([
    checkCurrentAirspace(context, flight, span),
    loadWeather(getAreaCenter(flight.geometry), flightRecords.user.id),
    isReadOnly ? flight.briefingSnapshot : loadFindings(context, flightRecords),
  ]);
  return {
    basis: getSpanBounds(span).endMs < context.getNow().getTime() ? 'elapsed' : 'current',
    airspace,
    weather: createWeatherSnapshot(weather, { ...span, windLimitMs: drone?.windLimitMs }),
    findings,
    areFindingsRecorded: isReadOnly,
  };
}

function readStoredResults(flight: Flight): CheckResults {
  return {
    basis: 'recorded',
    airspace: summarizeAirspace(flight, flight.zoneHits, flight.airspaceSnapshot?.layers ?? {}),
    weather: parseWeatherSnapshot(flight.startWeatherSnapshot ?? flight.weatherSnapshot),
    findings: flight.briefingSnapshot,
    areFindingsRecorded: true,
  };
}

/** A closed flight gets its stored results: current NOTAMs and forecasts do not describe the past. */
export async function checkFlight(
  context: AppContext,
  loadWeather: WeatherLoader,
  flightRecords: FlightRecords,
): Promise<FlightCheck> {
  const { flight } = flightRecords;
  const isClosed = flight.status === 'completed' || flight.status === 'cancelled';
  return {
    title: flight.title,
    start: getFlightStart(flight),
    timeZone: getSiteTimeZone(flight.geometry),
    maxHeightM: flight.maxHeightM,
    ...(isClosed
      ? readStoredResults(flight)
      : await computeResults(context, loadWeather, flightRecords)),
  };
}
