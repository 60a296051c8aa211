import {
  ENTITIES,
  ENTITY_SCHEMAS,
  getReferencedIds,
  isSameValue,
  mergeChange,
  REFERENCES,
  setOwnerField,
} from '@vencejo/core';
import type { Change, ChangeResult, Entity, Fields } from '@vencejo/core';
import type { RecordRow } from '../../db/schema/records';
import { HttpError, parseInput } from '../../http/errors';
import type { LockedAccount } from '../plans/limits';
import { canReadRecord, canWriteRecord } from './access';
import type { RecordHandler } from './recordHandler';
import { deleteRecord, findRecords, findReferringRecords, writeRecord } from './recordRepository';

type Outcome = Omit<ChangeResult, 'id'>;
type Handlers = RecordHandler<Fields>[];

const APPLIED: Outcome = { outcome: 'applied', code: null };

/** Refuses a new reference to a record that does not exist or that the user cannot read. */
async function loadReferencedRows(
  { transaction, user }: LockedAccount,
  entity: Entity,
  fields: Fields,
  previousIds: string[] = [],
): Promise<RecordRow[]> {
  const ids = getReferencedIds(entity, fields);
  const rows = (await findRecords(transaction, ids)).filter(
    row => row.entity === REFERENCES[entity]?.entity && !row.deleted && canReadRecord(user, row),
  );
  const missingId = ids.find(id => !previousIds.includes(id) && !rows.some(row => row.id === id));
  if (missingId)
    throw new HttpError(400, 'missing_reference', `Record ${missingId} does not exist`);
  return rows;
}

async function applyPut(
  account: LockedAccount,
  handlers: Handlers,
  change: Change,
  row?: RecordRow,
): Promise<Outcome> {
  if (row?.deleted) return { outcome: 'conflict', code: 'record_deleted' };
  const { entity, recordId: id } = change;
  const ownerId = row?.ownerId ?? account.user.id;
  const merged = row
    ? mergeChange(row.fields, change)
    : { fields: change.fields, conflictFields: [] };

  let fields: Fields = parseInput(
    ENTITY_SCHEMAS[entity],
    setOwnerField(entity, merged.fields, ownerId),
  );
  const referencedRows = await loadReferencedRows(account, entity, fields, row?.referencedIds);
  const previous = row?.fields ?? null;
  for (const handler of handlers) {
    fields =
      (await handler.preparePut?.({ ...account, id, previous, fields, referencedRows })) ?? fields;
  }
  if (!isSameValue(fields, previous))
    await writeRecord(account, { ...row, id, entity, ownerId, fields });

  const { conflictFields } = merged;
  return conflictFields.length > 0
    ? { outcome: 'conflict', code: 'field_conflict', conflictFields }
    : APPLIED;
}

function getEntitiesByDeleteRule(onDelete: 'cascade' | 'restrict'): Entity[] {
  return ENTITIES.filter(entity => REFERENCES[entity]?.onDelete === onDelete);
}

async function applyDelete(
  account: LockedAccount,
  handlers: Handlers,
  row?: RecordRow,
): Promise<Outcome> {
  if (!row || row.deleted) return APPLIED;
  const [blocker] = await findReferringRecords(
    account.transaction,
    row.id,
    getEntitiesByDeleteRule('restrict'),
  );
  if (blocker)
    throw new HttpError(409, 'record_in_use', `A ${blocker.entity} refers to this ${row.entity}`);
  for (const handler of handlers)
    await handler.prepareDelete?.({ ...account, id: row.id, previous: row.fields });

  const children = await findReferringRecords(
    account.transaction,
    row.id,
    getEntitiesByDeleteRule('cascade'),
  );
  for (const deletedRow of [...children, row]) await deleteRecord(account, deletedRow);
  return APPLIED;
}

/** Throws an `HttpError` to refuse the change. */
export async function applyChange(
  account: LockedAccount,
  handlers: Handlers,
  change: Change,
): Promise<Outcome> {
  const [row] = await findRecords(account.transaction, [change.recordId]);
  if (row && (row.entity !== change.entity || !canWriteRecord(account.user, row))) {
    throw new HttpError(
      403,
      'forbidden',
      `Record ${change.recordId} is not the caller's ${change.entity}`,
    );
  }
  return change.op === 'put'
    ? applyPut(account, handlers, change, row)
    : applyDelete(account, handlers, row);
}
