import { checkAirspace, indexZones } from '@vencejo/core';
import type { FlightArea, LonLat } from '@vencejo/core';
import { describe, expect, it } from 'vitest';
import { getSamplePath, HAS_SAMPLES, readSampleJson } from '../../../core/test/support/samples';
import { importAirspaceFiles } from '../../src/features/airspace/importFiles';
import type { AirspaceSource } from '../../src/providers/enaire/types';
import { readRecordedNotams, startAirspaceHarness } from './support';

const CATALAN_FILE = 'ed318-aero-catalonia-2025-05.geojson.gz';

interface OverlapCase {
  area: FlightArea;
  touched: string[];
  either: string[];
}

describe.skipIf(!HAS_SAMPLES)('recorded ENAIRE data', async () => {
  // Vitest also evaluates a skipped suite, but would not run the harness's clean-up.
  if (!HAS_SAMPLES) return it('needs SAMPLES_DIR', () => expect.unreachable());
  const { enaire, server, getAirspace, checkSite, refreshAllSources } =
    await startAirspaceHarness();

  function importSamples(source: AirspaceSource, ...fileNames: string[]) {
    const paths = fileNames.map(fileName => getSamplePath(`airspace/${fileName}`));
    return importAirspaceFiles(server.context, source, paths);
  }

  it.each<[AirspaceSource, string[], number]>([
    ['aero', [CATALAN_FILE, 'ed318-urbano-national-2025-07.geojson'], 200],
    ['aero', ['ed318-feature-0006-4.json', 'ed318-feature-GCPU0.json'], 2],
    ['aero', ['v2-aero-four-zones.geojson', 'v2-aero-getafe-shapes.esri.json'], 17],
    ['infrastructure', ['v1-infra-madrid.esri.json'], 5],
    ['nature', ['nature-madrid-zepa.geojson', 'nature-madrid-national-park.geojson'], 9],
    ['nature', ['nature-madrid-regional-parks.geojson.gz'], 68],
  ])('imports every %s zone of %j with a name', async (source, fileNames, zoneCount) => {
    expect(await importSamples(source, ...fileNames)).toMatchObject({ zoneCount, rejections: [] });
    const { features } = await getAirspace();
    expect(features.filter(zone => zone.properties.name)).toHaveLength(zoneCount);
  });

  it('answers all overlap cases from the served zones', async () => {
    await importSamples('aero', CATALAN_FILE);
    const index = indexZones((await getAirspace()).features);
    const cases: OverlapCase[] = readSampleJson('airspace/overlap-cases.json');
    const plan = { maxHeightM: 120, start: '2027-01-01T10:00:00Z', durationMin: 30, ground: null };
    for (const { area, touched, either } of cases) {
      const identifiers = checkAirspace(index, { ...plan, area })
        .hits.filter(hit => hit.applies !== 'nearby')
        .map(hit => hit.identifier);
      expect(identifiers).toEqual(expect.arrayContaining(touched));
      expect([...touched, ...either]).toEqual(expect.arrayContaining(identifiers));
    }
  });

  it.each<[LonLat, string, string[]]>([
    [[2.1744, 41.4036], 'permission_needed', ['LEBL45', 'LESP0']],
    [[0.569, 41.2], 'prohibited', ['LEP136']],
    [[0.83, 40.71], 'permission_needed', ['LER30']],
  ])('judges %j as %s', async (position, verdict, identifiers) => {
    await importSamples('aero', CATALAN_FILE);
    const result = await checkSite(position);
    expect([result.verdict, Object.keys(result.applies).sort()]).toEqual([verdict, identifiers]);
  });

  it('leaves Barajas incomplete after importing only Catalonia', async () => {
    await refreshAllSources();
    await importSamples('aero', CATALAN_FILE);
    const { layers } = await getAirspace([-3.6, 40.45, -3.55, 40.5]);
    expect(layers.airfields?.status).toBe('unavailable');
    expect((await checkSite([-3.5722, 40.4934])).verdict).toBe('check_incomplete');
  });

  it('repairs the heliport whose hole is a second polygon', async () => {
    await importSamples('aero', 'ed318-feature-_90.json');
    expect((await getAirspace()).features).toMatchObject([
      {
        properties: {
          name: 'Cuenca Emergencias',
          lowerReference: 'aerodrome',
          referenceElevationM: null,
        },
        geometry: { type: 'Polygon', coordinates: [expect.any(Array), expect.any(Array)] },
      },
    ]);
  });

  it("mirrors Getafe's shapes and matches ENAIRE's own answer for a point", async () => {
    const { features } = readSampleJson('airspace/v2-aero-getafe-shapes.esri.json');
    enaire.overrides = { layers: { aero: features }, maxRecordCount: 5 };
    await server.runJob('airspace-aero');
    const { applies } = await checkSite([-3.7329, 40.3057], { radiusM: 10 });
    expect(Object.keys(applies).sort()).toEqual([
      '0582-1',
      'LECM_TMA',
      'LECU/LEVS45',
      'LEGT AT',
      'LEGT0',
      'LEMD_CT',
    ]);
  });

  it('mirrors NOTAMs with their floors and schedules', async () => {
    enaire.overrides = { layers: { notams: readRecordedNotams() } };
    await server.runJob('airspace-notam');
    const plan = { start: '2026-11-23T20:00:00Z', ground: { minM: 180, maxM: 190 } };
    expect((await getAirspace()).features).toHaveLength(12);
    expect((await checkSite([-6.8214, 38.8914], plan)).applies).toEqual({
      'V56061/26': 'yes',
      'V56062/26': 'above',
      'V56069/26': 'above',
    });
  });
});
