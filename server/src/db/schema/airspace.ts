import type { Bbox, LayerId } from '@vencejo/core';
import { customType, index, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { AirspaceSource } from '../../providers/enaire/types';

/** PostgreSQL's built-in rectangle. It is only written and compared, never selected. */
const box = customType<{ data: Bbox; driverData: string }>({
  dataType: () => 'box',
  toDriver: bbox => bbox.join(','),
});

/** The stored copy of each source. A source that was never loaded has no row. */
export const airspaceSources = pgTable('airspace_sources', {
  source: text().$type<AirspaceSource>().primaryKey(),
  /** When the mirror began its download, or the edition date of the imported files. */
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  attribution: text().notNull(),
  /** One box per imported file. Null for a mirrored copy, which covers all of Spain. */
  extents: jsonb().$type<Bbox[]>(),
  zoneCount: integer().notNull(),
  /** One reason per feature that could not be read. */
  rejections: text().array().notNull(),
});
export type AirspaceSourceRow = typeof airspaceSources.$inferSelect;

/** Why a source's latest refresh failed. The next successful replacement deletes the row. */
export const airspaceFailures = pgTable('airspace_failures', {
  source: text().$type<AirspaceSource>().primaryKey(),
  failedAt: timestamp({ withTimezone: true }).notNull(),
  reason: text().notNull(),
});

export const airspaceZones = pgTable(
  'airspace_zones',
  {
    id: text().primaryKey(),
    revision: text().notNull(),
    source: text().$type<AirspaceSource>().notNull(),
    layer: text().$type<LayerId>().notNull(),
    /** The bounding box, widened by the zone's `marginM`. */
    bounds: box().notNull(),
    // The remaining columns hold serialised JSON, which a response concatenates without parsing.
    bbox: text().notNull(),
    properties: text().notNull(),
    geometry: text().notNull(),
    fineOutline: text().notNull(),
    mediumOutline: text().notNull(),
    coarseOutline: text().notNull(),
  },
  table => [index('airspace_zones_bounds_index').using('gist', table.bounds)],
);
export type AirspaceZoneRow = typeof airspaceZones.$inferInsert;
