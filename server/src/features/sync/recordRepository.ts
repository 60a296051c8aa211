import { ENTITIES, getReferencedIds } from '@vencejo/core';
import type { Entity, Fields, SyncRecord, User } from '@vencejo/core';
import { and, arrayContains, eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queryable, Transaction } from '../../db/client';
import { records, revisions } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { canReadRecord, computeSharing, inheritsSharing } from './access';
import type { Sharing } from './access';

/** The transaction must hold `lockAccount` for the record's owner or a member of their team. */
interface WriteScope {
  transaction: Transaction;
  now: Date;
}

interface RecordWrite extends Partial<Sharing> {
  id: string;
  entity: Entity;
  ownerId: string;
  fields: Fields;
  deleted?: boolean;
}

/** Includes deleted records. */
export async function findRecords(db: Queryable, ids: string[]): Promise<RecordRow[]> {
  return ids.length === 0 ? [] : db.select().from(records).where(inArray(records.id, ids));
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

/** Inserts or replaces `row` as its owner's next revision, in one statement. */
async function upsertRow(
  transaction: Transaction,
  row: Omit<RecordRow, 'revision' | 'version'>,
): Promise<void> {
  const { ownerId } = row;
  const revision = randomUUID();
  const nextVersion = sql`(select coalesce(max(${revisions.version}), 0) + 1 from ${revisions} where ${eq(revisions.ownerId, ownerId)})`;
  const newRevision = transaction
    .$with('new_revision')
    .as(
      transaction
        .insert(revisions)
        .values({ id: revision, ownerId, version: nextVersion })
        .returning({ version: revisions.version }),
    );
  const values = { ...row, revision, version: sql`(select version from ${newRevision})` };
  const { id, ...updatedValues } = values;
  await transaction
    .with(newRevision)
    .insert(records)
    .values(values)
    .onConflictDoUpdate({ target: records.id, set: updatedValues });
}

/**
 * The only writer of `records`. To update a record, pass its row with new `fields`; a change in
 * its sharing then carries over to the records that inherit it.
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
    ? await findRecords(transaction, referencedIds)
    : [];
  const sharing = computeSharing(write, referencedRows) ?? {
    teamId,
    audience: null,
    assigneeId: null,
  };
  const fieldsLength = JSON.stringify(fields).length;
  await upsertRow(transaction, {
    id,
    entity,
    ownerId,
    fields,
    fieldsLength,
    referencedIds,
    deleted,
    updatedAt: now,
    ...sharing,
  });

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
