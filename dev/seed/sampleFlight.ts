import {
  airspaceVerdict,
  checkAirspace,
  createWeatherSnapshot,
  getAreaBbox,
  getAreaCenter,
  indexZones,
  MS_PER_HOUR,
  siteSchema,
  toStoredHits,
} from '@vencejo/core';
import type { AirspaceResponse, EntityFields, Site, Weather } from '@vencejo/core';
import type { AxiosInstance } from 'axios';
import type { SampleJob } from './sampleData';

const NEARBY_PADDING_M = 100;

/** A sample job with the server's data for its area. */
export interface SurveyedJob extends SampleJob {
  airspace: AirspaceResponse;
  site: Site;
  weather: Weather | null;
}

export async function surveyJob(api: AxiosInstance, job: SampleJob): Promise<SurveyedJob> {
  const [lon, lat] = getAreaCenter(job.geometry);
  const [airspace, site, weather] = await Promise.all([
    api.get<AirspaceResponse>('/airspace', {
      params: { bbox: getAreaBbox(job.geometry, NEARBY_PADDING_M).join() },
    }),
    api.post('/site', { area: job.geometry }),
    api.get<Weather>('/weather', { params: { lat, lon }, validateStatus: null }),
  ]);
  return {
    ...job,
    airspace: airspace.data,
    site: siteSchema.parse(site.data),
    weather: weather.status === 200 ? weather.data : null,
  };
}

type CheckFields = Pick<
  EntityFields<'flight'>,
  'site' | 'isUrban' | 'zoneHits' | 'airspaceSnapshot' | 'weatherSnapshot'
>;

/** The results that the app would have stored. A past flight borrows the present forecast. */
export function computeCheckFields(
  job: SurveyedJob,
  start: string,
  durationMin: number,
): CheckFields {
  const { geometry: area, maxHeightM, airspace, site, weather } = job;
  const check = checkAirspace(indexZones(airspace.features), {
    area,
    maxHeightM,
    start,
    durationMin,
    ground: site.ground,
  });
  const checkedAt = new Date(Math.min(Date.now(), Date.parse(start) - MS_PER_HOUR)).toISOString();
  const layers = Object.fromEntries(
    Object.entries(airspace.layers).map(([id, state]) => [id, { ...state, updatedAt: checkedAt }]),
  );
  const { verdict, freeHeightM } = airspaceVerdict(check, layers, true);
  const forecastStart = new Date(Math.max(Date.now(), Date.parse(start))).toISOString();
  const snapshot = createWeatherSnapshot(weather, {
    start: forecastStart,
    durationMin,
    maxHeightM,
  });
  return {
    site,
    isUrban: false,
    zoneHits: toStoredHits(check.hits),
    airspaceSnapshot: { verdict, freeHeightM, covered: true, layers, checkedAt },
    weatherSnapshot: {
      ...snapshot,
      updatedAt: checkedAt,
      warnings: snapshot.warnings.filter(({ kind }) => kind !== 'night'),
    },
  };
}
