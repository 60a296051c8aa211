import { LAYER_IDS, zonePropertiesSchema } from '@vencejo/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getSampleNotamEndMs,
  SAMPLE_ATTRIBUTION,
  SAMPLE_SITES,
} from '../../../dev/providers/enaire';
import { startAirspaceHarness } from './support';

const { api, checkSite, getAirspace, refreshAllSources } = await startAirspaceHarness();

describe('the mirrored sample airspace', () => {
  beforeEach(refreshAllSources);

  it('has valid zones of every layer around Madrid', async () => {
    const { features } = await getAirspace([-4, 40, -3, 41]);
    const layers = features.map(({ properties }) => zonePropertiesSchema.parse(properties).layer);
    expect(new Set(layers)).toEqual(new Set(LAYER_IDS));
  });

  it('attributes every layer as sample data', async () => {
    const { layers } = await getAirspace();
    expect(Object.values(layers)).toMatchObject(
      LAYER_IDS.map(() => ({ status: 'fresh', attribution: SAMPLE_ATTRIBUTION })),
    );
  });

  it('gives each named site its verdict and only its own zone', async () => {
    const { clear, restricted, prohibited, nature } = SAMPLE_SITES;
    const results = await Promise.all(
      [clear, restricted, prohibited, nature].map(site =>
        checkSite(site.position, { radiusM: 400 }),
      ),
    );
    expect(results).toMatchObject([
      { verdict: 'no_published_restriction', hits: [] },
      { verdict: 'permission_needed', hits: [{ name: restricted.name }] },
      { verdict: 'prohibited', hits: [{ name: prohibited.name }] },
      { verdict: 'conditions_apply', hits: [{ name: nature.name }] },
    ]);
  });

  it('clears the aerodrome ring only for a low flight after the NOTAM', async () => {
    const { position } = SAMPLE_SITES.aerodromeRing;
    const area = { type: 'Point', coordinates: position, radiusM: 400 };
    const { ground } = (await api.post('/site').send({ area }).expect(200)).body;
    const start = new Date(getSampleNotamEndMs(Date.now()) + 60_000).toISOString();
    const plans = [{ maxHeightM: 20 }, { maxHeightM: 120, start }, { maxHeightM: 20, start }];
    const results = await Promise.all(
      plans.map(plan => checkSite(position, { ...plan, ground, radiusM: 400 })),
    );
    expect(results).toMatchObject([
      { verdict: 'permission_needed', freeHeightM: 0 },
      { verdict: 'permission_needed', freeHeightM: 25 },
      { verdict: 'no_published_restriction' },
    ]);
  });
});
