import { getReferencedIds, idSchema } from '@vencejo/core';
import type { Change } from '@vencejo/core';
import { sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { defineStatement, matchIds } from '../../db/statement';

/** Null for an id that has no record. */
type PrefetchedRows = Map<string, RecordRow | null>;

export interface RecordScope {
  transaction: Transaction;
  /** Writing a record removes its entry, so neither a write nor a rollback leaves a stale one. */
  prefetchedRows?: PrefetchedRows;
}

const referenceSchema = idSchema.optional();

const selectRecords = defineStatement('select_records', db =>
  db.select().from(records).where(matchIds(records.id)),
);

const selectRecordsAndReferences = defineStatement('select_records_and_references', db => {
  const references = db
    .select({ id: sql`unnest(${records.referencedIds})` })
    .from(records)
    .where(matchIds(records.id));
  const ids = sql`${sql.placeholder('ids')}::uuid[] || array${references}`;
  return db
    .select()
    .from(records)
    .where(sql`${records.id} = any(${ids})`);
});

/** Includes deleted records. */
export async function findRecords(db: Queryable, ids: string[]): Promise<RecordRow[]> {
  return ids.length === 0 ? [] : selectRecords(db, { ids });
}

/** As `findRecords`, but with no query when all of `ids` are prefetched. */
export async function findScopeRecords(
  { transaction, prefetchedRows }: RecordScope,
  ids: string[],
): Promise<RecordRow[]> {
  if (!ids.every(id => prefetchedRows?.has(id))) return findRecords(transaction, ids);
  return ids.flatMap(id => prefetchedRows?.get(id) ?? []);
}

/** `fields` is not validated yet, so this takes at most one reference, and only a well-formed one. */
function listChangeIds({ recordId, entity, fields }: Change): string[] {
  const referencedId = referenceSchema.safeParse(getReferencedIds(entity, fields)[0]).data;
  return referencedId ? [recordId, referencedId] : [recordId];
}

/** Reads the records that `changes` name or refer to. The transaction must hold `lockAccount`. */
export async function prefetchRows(
  transaction: Transaction,
  changes: Change[],
): Promise<PrefetchedRows> {
  const ids = changes.flatMap(listChangeIds);
  const rowsById: PrefetchedRows = new Map(ids.map(id => [id, null]));
  for (const row of await selectRecordsAndReferences(transaction, { ids }))
    rowsById.set(row.id, row);
  return rowsById;
}
