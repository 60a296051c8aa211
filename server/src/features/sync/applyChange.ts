import {
  ENTITY_SCHEMAS,
  getReferencedIds,
  isImmutableRecord,
  isSameValue,
  listEntitiesByDeleteRule,
  MAX_RECORD_LENGTH,
  mergeChange,
  REFERENCES,
  setOwnerField,
} from '@vencejo/core';
import type { Change, ChangeResult, Entity, Fields, User } from '@vencejo/core';
import type { RecordRow } from '../../db/schema/records';
import { HttpError, parseInput } from '../../http/errors';
import type { LockedAccount } from '../account/lockAccount';
import { canReadRecord, canWriteRecord } from './access';
import type { RecordHandler } from './recordHandler';
import { findScopeRecords } from './recordLookup';
import type { RecordScope } from './recordLookup';
import { deleteRecord, findReferringRecords, writeRecord } from './recordRepository';
import { assertStorableJson } from './storableJson';

export type ChangeScope = LockedAccount & RecordScope;
type Outcome = Omit<ChangeResult, 'id'>;
type Handlers = RecordHandler<Fields>[];

const APPLIED: Outcome = { outcome: 'applied', code: null };

function canReferTo(user: User, entity: Entity, row: RecordRow): boolean {
  const reference = REFERENCES[entity];
  if (row.entity !== reference?.entity || !canReadRecord(user, row)) return false;
  return !row.deleted || reference.onDelete === 'keep';
}

/** Refuses a new reference to a record that does not exist or that the user cannot read. */
async function loadReferencedRows(
  account: ChangeScope,
  entity: Entity,
  fields: Fields,
  previousIds: string[] = [],
): Promise<RecordRow[]> {
  const ids = getReferencedIds(entity, fields);
  const rows = (await findScopeRecords(account, ids)).filter(row =>
    canReferTo(account.user, entity, row),
  );
  const missingId = ids.find(id => !previousIds.includes(id) && !rows.some(row => row.id === id));
  if (missingId)
    throw new HttpError(400, 'missing_reference', `Record ${missingId} does not exist`);
  return rows.filter(row => !row.deleted);
}

async function applyPut(
  account: ChangeScope,
  handlers: Handlers,
  change: Change,
  row?: RecordRow,
): Promise<Outcome> {
  if (row?.deleted && !change.undelete) return { outcome: 'conflict', code: 'record_deleted' };
  assertStorableJson(change.fields, 'fields');
  assertStorableJson(change.base, 'base');
  const { entity, recordId: id } = change;
  const ownerId = row?.ownerId ?? account.user.id;
  const previous = row && !row.deleted ? row.fields : null;
  const merged = previous
    ? mergeChange(previous, change)
    : { fields: change.fields, conflictFields: [] };
  if (JSON.stringify(merged.fields).length > MAX_RECORD_LENGTH)
    throw new HttpError(413, 'body_too_large', `fields: over ${MAX_RECORD_LENGTH} characters`);

  let fields: Fields = parseInput(
    ENTITY_SCHEMAS[entity],
    setOwnerField(entity, merged.fields, ownerId),
  );
  const referencedRows = await loadReferencedRows(account, entity, fields, row?.referencedIds);
  for (const handler of handlers) {
    fields =
      (await handler.preparePut?.({ ...account, id, previous, fields, referencedRows })) ?? fields;
  }
  if (!isSameValue(fields, previous))
    await writeRecord(account, { ...row, id, entity, ownerId, fields, deleted: false });

  const { conflictFields } = merged;
  return conflictFields.length > 0
    ? { outcome: 'conflict', code: 'field_conflict', conflictFields }
    : APPLIED;
}

async function assertDeletable(
  { transaction, user }: LockedAccount,
  row: RecordRow,
): Promise<void> {
  if (row.ownerId !== user.id)
    throw new HttpError(403, 'forbidden', `Only the owner of ${row.entity} ${row.id} deletes it`);
  if (isImmutableRecord(row.entity, row.fields))
    throw new HttpError(409, 'checklist_finished', `Checklist run ${row.id} is finished`);
  const [blocker] = await findReferringRecords(
    transaction,
    row.id,
    listEntitiesByDeleteRule('restrict'),
  );
  if (blocker)
    throw new HttpError(409, 'record_in_use', `A ${blocker.entity} refers to this ${row.entity}`);
}

async function applyDelete(
  account: ChangeScope,
  handlers: Handlers,
  { entity, recordId: id }: Change,
  row?: RecordRow,
): Promise<Outcome> {
  // The tombstone of a record that never arrived stops a delayed request from creating it.
  if (!row)
    await writeRecord(account, { id, entity, ownerId: account.user.id, fields: {}, deleted: true });
  if (!row || row.deleted) return APPLIED;

  await assertDeletable(account, row);
  for (const handler of handlers)
    await handler.prepareDelete?.({ ...account, id, previous: row.fields });
  const children = await findReferringRecords(
    account.transaction,
    id,
    listEntitiesByDeleteRule('cascade'),
  );
  // Parent first: a client that pulls its tombstone then still has the children to undelete.
  for (const deletedRow of [row, ...children]) await deleteRecord(account, deletedRow);
  return APPLIED;
}

/** Throws an `HttpError` to refuse the change. */
export async function applyChange(
  account: ChangeScope,
  handlers: Handlers,
  change: Change,
): Promise<Outcome> {
  const [row] = await findScopeRecords(account, [change.recordId]);
  if (row && (row.entity !== change.entity || !canWriteRecord(account.user, row))) {
    throw new HttpError(
      403,
      'forbidden',
      `Record ${change.recordId} is not the caller's ${change.entity}`,
    );
  }
  return change.op === 'put'
    ? applyPut(account, handlers, change, row)
    : applyDelete(account, handlers, change, row);
}
