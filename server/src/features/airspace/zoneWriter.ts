import { padBbox } from '@vencejo/core';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { airspaceZones } from '../../db/schema/airspace';
import type { AirspaceZoneRow } from '../../db/schema/airspace';
import type { AirspaceSource, NormalizedZone } from '../../providers/enaire/types';
import { computeDigest } from './digest';
import { createOutline } from './outlines';

export interface ZoneWriter {
  writeZone(zone: NormalizedZone): Promise<void>;
  /** Keeps the stored version, if any, of a zone whose new version is unreadable. */
  retainZone(key: string): void;
  /** Deletes the stored zones that were not written, and returns the number that remain. */
  finish(): Promise<number>;
}

type RowIdentity = Pick<AirspaceZoneRow, 'id' | 'revision' | 'source' | 'geometry'>;

const MAX_BATCH_ROW_COUNT = 200;
const MAX_BATCH_BYTES = 2 * 2 ** 20;

/** Identifiers repeat, so a zone without a publisher's key is also identified by its location. */
function deriveKey({ content, bbox }: NormalizedZone): string {
  const location = bbox.map(degrees => degrees.toFixed(2));
  return computeDigest(content.identifier, content.name, ...location);
}

function buildRow(
  { content, bbox, geometry }: NormalizedZone,
  identity: RowIdentity,
): AirspaceZoneRow {
  const fineOutline = createOutline(geometry, 'fine');
  const mediumOutline = createOutline(fineOutline, 'medium');
  return {
    ...identity,
    layer: content.layer,
    bounds: padBbox(bbox, content.marginM),
    bbox: JSON.stringify(bbox),
    properties: JSON.stringify({ id: identity.id, revision: identity.revision, ...content }),
    fineOutline: JSON.stringify(fineOutline),
    mediumOutline: JSON.stringify(mediumOutline),
    coarseOutline: JSON.stringify(createOutline(mediumOutline, 'coarse')),
  };
}

async function deleteZones(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.delete(airspaceZones).where(sql`${airspaceZones.id} = any(${sql.param(ids)})`);
}

/** Replaces the zones of `source` in batches. Unchanged zones are not rewritten. */
export async function createZoneWriter(
  transaction: Transaction,
  source: AirspaceSource,
): Promise<ZoneWriter> {
  const storedRows = await transaction
    .select({ id: airspaceZones.id, revision: airspaceZones.revision })
    .from(airspaceZones)
    .where(eq(airspaceZones.source, source));
  const storedRevisions = new Map(storedRows.map(({ id, revision }) => [id, revision]));
  const writtenRevisions = new Map<string, string>();
  const batch: AirspaceZoneRow[] = [];
  let batchBytes = 0;

  async function flushBatch(): Promise<void> {
    if (batch.length === 0) return;
    await deleteZones(
      transaction,
      batch.map(row => row.id),
    );
    await transaction.insert(airspaceZones).values(batch.splice(0));
    batchBytes = 0;
  }

  return {
    async writeZone(zone) {
      const geometry = JSON.stringify(zone.geometry);
      const revision = computeDigest(JSON.stringify([zone.content, zone.bbox]), geometry);
      const keyId = `${source}:${zone.key || deriveKey(zone)}`;
      // Different zones under one key are all kept; an exact duplicate is stored once.
      const isKeyTaken = (writtenRevisions.get(keyId) ?? revision) !== revision;
      const id = isKeyTaken ? `${keyId}:${revision}` : keyId;
      if (writtenRevisions.has(id)) return;
      writtenRevisions.set(id, revision);
      if (storedRevisions.get(id) === revision) return;
      batch.push(buildRow(zone, { id, revision, source, geometry }));
      batchBytes += geometry.length;
      if (batch.length >= MAX_BATCH_ROW_COUNT || batchBytes >= MAX_BATCH_BYTES) await flushBatch();
    },

    retainZone(key) {
      const id = `${source}:${key}`;
      const revision = storedRevisions.get(id);
      if (revision && !writtenRevisions.has(id)) writtenRevisions.set(id, revision);
    },

    async finish() {
      await flushBatch();
      const removedIds = [...storedRevisions.keys()].filter(id => !writtenRevisions.has(id));
      await deleteZones(transaction, removedIds);
      return writtenRevisions.size;
    },
  };
}
