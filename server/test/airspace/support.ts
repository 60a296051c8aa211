import { airspaceVerdict, checkAirspace, getAreaBbox, indexZones } from '@vencejo/core';
import type { AirspaceResponse, Bbox, FlightArea, Ground, LonLat } from '@vencejo/core';
import { afterAll, beforeEach } from 'vitest';
import { readSampleJson } from '../../../core/test/support/samples';
import { startProviderStandIns } from '../../../dev/providers';
import { buildNotam } from '../../../dev/providers/enaire';
import { airspaceFailures, airspaceSources, airspaceZones } from '../../src/db/schema/airspace';
import { SPANISH_AIRSPACE_BBOX } from '../../src/providers/enaire/geometry';
import { startTestServer } from '../support/testServer';

interface PlanOverrides {
  radiusM?: number;
  maxHeightM?: number;
  start?: string;
  ground?: Ground;
}

/** Starts the server and the stand-ins for one test file. Each test begins with no zones. */
export async function startAirspaceHarness(environment: Record<string, string> = {}) {
  const standIns = await startProviderStandIns();
  const server = await startTestServer({
    environment: { ...standIns.environment, AIRSPACE_RETRY_DELAY_MS: '1', ...environment },
  });
  const { api } = await server.createAccount();

  beforeEach(async () => {
    standIns.enaire.overrides = {};
    server.clock.reset();
    for (const table of [airspaceZones, airspaceSources, airspaceFailures])
      await server.db.delete(table);
  });
  afterAll(async () => {
    await server.stop();
    await standIns.stop();
  });

  async function getAirspace(
    bbox: Bbox = SPANISH_AIRSPACE_BBOX,
    query = {},
  ): Promise<AirspaceResponse> {
    return (
      await api
        .get('/airspace')
        .query({ bbox: bbox.join(), ...query })
        .expect(200)
    ).body;
  }

  /** Runs the phone's check on the zones that the server sends for a circle at `position`. */
  async function checkSite(position: LonLat, { radiusM = 100, ...overrides }: PlanOverrides = {}) {
    const area: FlightArea = { type: 'Point', coordinates: position, radiusM };
    const { features, layers } = await getAirspace(getAreaBbox(area, 100));
    const start = new Date().toISOString();
    const plan = { area, maxHeightM: 120, start, durationMin: 30, ground: null, ...overrides };
    const check = checkAirspace(indexZones(features), plan);
    const applies = Object.fromEntries(check.hits.map(hit => [hit.identifier, hit.applies]));
    return { ...check, ...airspaceVerdict(check, layers, true), applies };
  }

  async function refreshAllSources() {
    const jobNames = server.jobNames.filter(name => name.startsWith('airspace-'));
    await Promise.all(jobNames.map(server.runJob));
  }

  return {
    standIns,
    enaire: standIns.enaire,
    server,
    api,
    getAirspace,
    checkSite,
    refreshAllSources,
  };
}

interface RecordedNotam extends Record<'notam' | 'sched' | 'lower' | 'upper' | 'text', string> {
  from: number;
  to: number;
  rings: LonLat[][];
}

/** Converts the recorded NOTAMs, which a third party transformed, back to the service's fields. */
export function readRecordedNotams() {
  const notams: RecordedNotam[] = readSampleJson('airspace/notams-2026-11-21.json').zonas;
  return notams.map(notam =>
    buildNotam(
      {
        notamId: notam.notam,
        itemB: notam.from,
        itemC: notam.to,
        itemD: notam.sched,
        itemF: notam.lower,
        itemG: notam.upper,
        icaoFormatText: notam.text,
        qcode: null,
        affectedElement: /LOC\)(\S+)/.exec(notam.text)![1],
      },
      notam.rings[0]!.map(([latitude, longitude]) => [longitude, latitude]),
    ),
  );
}
