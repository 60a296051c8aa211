import type { Change, Entity, Fields, PullResponse, SyncRecord } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { TestAccount } from './testServer';

export function buildCreation(
  entity: Entity,
  fields: Fields,
  recordId: string = randomUUID(),
): Change {
  return { id: randomUUID(), entity, recordId, op: 'put', fields };
}

export function buildEdit(entity: Entity, recordId: string, fields: Fields, base: Fields): Change {
  return { ...buildCreation(entity, fields, recordId), base };
}

export function buildDeletion(entity: Entity, recordId: string): Change {
  return { ...buildCreation(entity, {}, recordId), op: 'delete' };
}

export function postChanges(account: TestAccount, ...changes: Change[]) {
  return account.api.post('/sync').send({ changes });
}

/** Creates a record through `POST /sync` and returns its id. */
export async function createRecord(account: TestAccount, entity: Entity, fields: Fields) {
  const change = buildCreation(entity, fields);
  const { body } = await postChanges(account, change);
  expect(body.results[0]).toMatchObject({ outcome: 'applied', code: null });
  return change.recordId;
}

/** Every record that the account can read, without deletions. */
export async function pullAllRecords(account: TestAccount) {
  const records: SyncRecord[] = [];
  let page: PullResponse | undefined;
  do {
    page = (await account.api.get('/sync').query({ since: page?.cursor }).expect(200)).body;
    records.push(...page!.records);
  } while (page!.more);
  return records.filter(record => !record.deleted);
}
