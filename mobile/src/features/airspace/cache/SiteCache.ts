import { siteSchema } from '@vencejo/core';
import type { FlightArea, Site } from '@vencejo/core';
import { z } from 'zod';
import type { ApiClient } from '../../../api/client';
import { fetchSite } from '../../../api/site';
import type { CacheFiles } from './TileStorage';

/** Leaves most of the rate limit of `POST /site` to the planner. */
const MAX_SITE_COUNT = 10;

const sitesByAreaSchema = z.record(z.string(), siteSchema);

/** Independent of key order, which PostgreSQL's jsonb does not keep. */
export function serializeArea(area: FlightArea | undefined): string {
  return JSON.stringify([area?.coordinates, area?.type === 'Point' && area.radiusM]);
}

/** Keeps the ground of upcoming flights that were saved without it, as happens offline. */
export class SiteCache {
  constructor(
    private readonly api: ApiClient,
    private readonly files: CacheFiles,
    private readonly path: string,
  ) {}

  async readSite(area: FlightArea): Promise<Site | undefined> {
    return (await this.readSites())[serializeArea(area)];
  }

  /** Stores the sites of the first `areas`, and forgets all others. */
  async prefetchSites(areas: readonly FlightArea[], signal?: AbortSignal): Promise<void> {
    const knownSites = await this.readSites();
    const sites: Record<string, Site> = {};
    for (const area of areas.slice(0, MAX_SITE_COUNT)) {
      const key = serializeArea(area);
      const site =
        sites[key] ??
        knownSites[key] ??
        (await fetchSite(this.api, area, signal).catch(() => null));
      if (site?.ground) sites[key] = site;
    }
    const text = JSON.stringify(sites);
    if (text !== JSON.stringify(knownSites)) await this.files.writeText(this.path, text);
  }

  private async readSites(): Promise<Record<string, Site>> {
    try {
      return sitesByAreaSchema.parse(JSON.parse((await this.files.readText(this.path)) ?? '{}'));
    } catch {
      return {};
    }
  }
}
