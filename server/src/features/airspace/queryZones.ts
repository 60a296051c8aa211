import { getOutlineLevel, LAYER_MIN_ZOOM } from '@vencejo/core';
import type { Bbox, LayerId, LayerStates, OutlineLevel } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { airspaceSources as sources, airspaceZones as zones } from '../../db/schema/airspace';
import { computeDigest } from './digest';
import { getLayerState } from './layerStates';
import type { StoredCopy } from './layerStates';
import type { AirspaceContext } from './replaceSource';

export interface ZoneQuery {
  bbox: Bbox;
  layers: LayerId[];
  /** Absent for full precision. */
  zoom?: number;
}

export interface ZoneSelection {
  layers: LayerStates;
  /** Covers everything except `updatedAt`, so it survives a refresh that changes nothing. */
  digest: string;
  byteCount: number;
  /** Comma-separated GeoJSON features. Empty unless `includesFeatures` is set. */
  featuresJson: string;
}

/** The aggregates are null for a source with no zones in the box. */
type SourceMatches = StoredCopy & Record<'digest' | 'byteCount' | 'features', string | null>;

interface Statement {
  execute(parameters: { bbox: string; layers: LayerId[] }): Promise<SourceMatches[]>;
}

const FEATURE_TEMPLATE = '{"type":"Feature","id":%s,"bbox":%s,"properties":%s,"geometry":%s}';

/** One statement reads the zones and their sources, so that both come from the same snapshot. */
function prepareStatement(
  db: Database,
  level: OutlineLevel | null,
  includesFeatures: boolean,
): Statement {
  const geometry = level ? zones[`${level}Outline`] : zones.geometry;
  const feature = includesFeatures
    ? sql`format(${FEATURE_TEMPLATE}, to_json(${zones.id}), ${zones.bbox}, ${zones.properties}, ${geometry})`
    : sql`null`;
  const zoneBytes = sql`octet_length(${zones.properties}) + octet_length(${geometry})`;
  const matches = db
    .select({
      source: zones.source,
      digest: sql<string | null>`
        md5(string_agg(${zones.id} || ${zones.revision}, ',' order by ${zones.id}))`.as('digest'),
      byteCount: sql<string | null>`sum(${zoneBytes})`.as('byte_count'),
      features: sql<string | null>`string_agg(${feature}, ',')`.as('features'),
    })
    .from(zones)
    .where(
      and(
        sql`${zones.bounds} && ${sql.placeholder('bbox')}::box`,
        sql`${zones.layer} = any(${sql.placeholder('layers')})`,
      ),
    )
    .groupBy(zones.source)
    .as('matches');
  return db
    .select({
      source: sources.source,
      updatedAt: sources.updatedAt,
      attribution: sources.attribution,
      extents: sources.extents,
      digest: matches.digest,
      byteCount: matches.byteCount,
      features: matches.features,
    })
    .from(sources)
    .leftJoin(matches, eq(matches.source, sources.source))
    .orderBy(sources.source)
    .prepare(`airspace_${level ?? 'full'}_${includesFeatures ? 'features' : 'summary'}`);
}

export function createZoneSelector(
  { db, getNow }: AirspaceContext,
  { includesFeatures }: { includesFeatures: boolean },
): (query: ZoneQuery) => Promise<ZoneSelection> {
  const statements = new Map<OutlineLevel | null, Statement>();
  return async ({ bbox, layers, zoom = Infinity }) => {
    const level = getOutlineLevel(zoom);
    const statement = statements.get(level) ?? prepareStatement(db, level, includesFeatures);
    statements.set(level, statement);
    const rows = await statement.execute({
      bbox: bbox.join(),
      layers: layers.filter(layer => zoom >= LAYER_MIN_ZOOM[layer]),
    });
    const states = layers.map(
      layer => [layer, getLayerState(layer, rows, bbox, getNow())] as const,
    );
    return {
      layers: Object.fromEntries(states),
      digest: computeDigest(
        level ?? 'full',
        ...states.map(([layer, { status, attribution }]) => `${layer} ${status} ${attribution}`),
        ...rows.flatMap(row => row.digest ?? []),
      ),
      byteCount: rows.reduce((total, row) => total + Number(row.byteCount), 0),
      featuresJson: rows.flatMap(row => row.features ?? []).join(','),
    };
  };
}
