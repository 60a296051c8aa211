import { ENTITIES, getReferencedIds } from '@vencejo/core';
import type { Entity, Fields, SyncRecord, User } from '@vencejo/core';
import { and, arrayContains, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { randomUUID } from 'node:crypto';
import type { Queryable, Transaction } from '../../db/client';
import { records, revisions } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { createPlaceholders, defineStatement } from '../../db/statement';
import { canReadRecord, computeSharing, inheritsSharing } from './access';
import type { Sharing } from './access';
import { findScopeRecords } from './recordLookup';
import type { RecordScope } from './recordLookup';

/** The transaction must hold `lockAccount` for the record's owner or a member of their team. */
interface WriteScope extends RecordScope {
  now: Date;
}

interface RecordWrite extends Partial<Sharing> {
  id: string;
  entity: Entity;
  ownerId: string;
  fields: Fields;
  deleted?: boolean;
}

export function findReferringRecords(
  db: Queryable,
  id: string,
  entities: Entity[],
): Promise<RecordRow[]> {
  return db
    .select()
    .from(records)
    .where(and(arrayContains(records.referencedIds, [id]), inArray(records.entity, entities)));
}

/** Inserts or replaces a record as its owner's next revision. */
const upsertRecord = defineStatement('upsert_record', db => {
  const columnNames = Object.keys(getTableColumns(records)) as (keyof RecordRow)[];
  const row = createPlaceholders(columnNames);
  const nextVersion = sql`(select coalesce(max(${revisions.version}), 0) + 1 from ${revisions} where ${eq(revisions.ownerId, row.ownerId)})`;
  const newRevision = db
    .$with('new_revision')
    .as(
      db
        .insert(revisions)
        .values({ id: row.revision, ownerId: row.ownerId, version: nextVersion })
        .returning({ version: revisions.version }),
    );
  const updates = columnNames
    .filter(name => name !== 'id')
    .map(name => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
  const formerEditorIds = sql`array(
    select unnest(${records.formerEditorIds} || array[${records.ownerId}, ${records.assigneeId}])
    except select unnest(array[excluded.owner_id, excluded.assignee_id, null]))`;
  return db
    .with(newRevision)
    .insert(records)
    .values({ ...row, version: sql`(select version from ${newRevision})` })
    .onConflictDoUpdate({
      target: records.id,
      set: { ...Object.fromEntries(updates), formerEditorIds },
    });
});

/**
 * Only this module writes `records`. To update a record, pass its row with new `fields`; a change
 * in its sharing then carries over to the records that inherit it.
 */
export async function writeRecord(scope: WriteScope, write: RecordWrite): Promise<void> {
  const { transaction, now } = scope;
  const {
    id,
    entity,
    ownerId,
    fields,
    deleted = false,
    teamId = null,
    audience = null,
    assigneeId = null,
  } = write;
  const referencedIds = getReferencedIds(entity, fields);
  const referencedRows = inheritsSharing(entity)
    ? await findScopeRecords(scope, referencedIds)
    : [];
  const sharing = computeSharing(write, referencedRows) ?? {
    teamId,
    audience: null,
    assigneeId: null,
  };
  const fieldsLength = JSON.stringify(fields).length;
  scope.prefetchedRows?.delete(id);
  await upsertRecord(transaction, {
    id,
    entity,
    ownerId,
    fields,
    fieldsLength,
    referencedIds,
    deleted,
    formerEditorIds: [],
    updatedAt: now,
    revision: randomUUID(),
    ...sharing,
  } satisfies Omit<RecordRow, 'version'>);

  if (
    sharing.teamId === teamId &&
    sharing.audience === audience &&
    sharing.assigneeId === assigneeId
  )
    return;
  for (const child of await findReferringRecords(
    transaction,
    id,
    ENTITIES.filter(inheritsSharing),
  )) {
    await writeRecord(scope, child);
  }
}

export function deleteRecord(scope: WriteScope, row: RecordRow): Promise<void> {
  return writeRecord(scope, { ...row, fields: {}, deleted: true });
}

/** Ends the sharing of all of an owner's records in one statement, as there can be thousands. */
export async function unshareRecords(
  { transaction, now, prefetchedRows }: WriteScope,
  ownerId: string,
): Promise<void> {
  prefetchedRows?.clear();
  await transaction.execute(sql`
    with shared as materialized (
      select id, gen_random_uuid() as revision,
        (select max(version) from ${revisions} where owner_id = ${ownerId})
          + row_number() over (order by version) as version
      from ${records} where owner_id = ${ownerId} and audience is not null
    ), new_revisions as (
      insert into ${revisions} (id, owner_id, version)
      select revision, ${ownerId}, version from shared
    )
    update ${records}
    set fields = jsonb_set(fields, '{teamId}', 'null', create_if_missing => false),
      audience = null, assignee_id = null,
      former_editor_ids = array_remove(former_editor_ids || assignee_id, null),
      revision = shared.revision, version = shared.version, updated_at = ${now}
    from shared where ${records.id} = shared.id`);
}

/** The column only routes tombstones, so changing it needs no revision. */
export async function removeFormerEditor(transaction: Transaction, userId: string): Promise<void> {
  const { formerEditorIds } = records;
  await transaction
    .update(records)
    .set({ formerEditorIds: sql`array_remove(${formerEditorIds}, ${userId})` })
    .where(and(sql`${formerEditorIds} <> '{}'`, arrayContains(formerEditorIds, [userId])));
}

/** A record that `user` may no longer read is reported as deleted. */
export function toSyncRecord(user: User, row: RecordRow): SyncRecord {
  const { entity, id, ownerId, revision } = row;
  const deleted = row.deleted || !canReadRecord(user, row);
  return {
    entity,
    id,
    ownerId,
    revision,
    updatedAt: row.updatedAt.toISOString(),
    deleted,
    fields: deleted ? {} : row.fields,
  };
}
