import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Queryable } from '../src/db/client';
import { commitWith, runInSavepoint, runOnConnection, runTransaction } from '../src/db/transaction';
import { startTestServer } from './support/testServer';
import type { TestServer } from './support/testServer';

const INVALID_NUMBER = -1;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.db.execute('create table numbers (value integer check (value > 0))');
});
beforeEach(async () => {
  await server.db.execute('truncate numbers');
});
afterAll(() => server.stop());

async function insertNumber(db: Queryable, value: number) {
  await db.execute(sql`insert into numbers values (${value})`).execute();
}

async function listNumbers() {
  const { rows } = await server.db.execute('select value from numbers order by value');
  return rows.map(row => row.value);
}

test('a task that returns is committed', async () => {
  await runTransaction(server.db, transaction => insertNumber(transaction, 1));
  expect(await listNumbers()).toEqual([1]);
});

test('a task that throws is rolled back', async () => {
  const outcome = runTransaction(server.db, async transaction => {
    await insertNumber(transaction, 1);
    throw new Error('Refused');
  });
  await expect(outcome).rejects.toThrow('Refused');
  expect(await listNumbers()).toEqual([]);
});

test('a task that ignores a failed statement is not reported as committed', async () => {
  const outcome = runTransaction(server.db, transaction =>
    Promise.allSettled([insertNumber(transaction, 1), insertNumber(transaction, INVALID_NUMBER)]),
  );
  await expect(outcome).rejects.toThrow('rolled the transaction back');
});

test('a commit sent together with a failing statement commits nothing', async () => {
  const outcome = runTransaction(server.db, transaction =>
    commitWith(
      transaction,
      Promise.all([insertNumber(transaction, 1), insertNumber(transaction, INVALID_NUMBER)]),
    ),
  );
  await expect(outcome).rejects.toThrow('insert into numbers');
  expect(await listNumbers()).toEqual([]);
});

test('a failed savepoint undoes only its own writes', async () => {
  await runTransaction(server.db, async transaction => {
    await runInSavepoint(transaction, () => insertNumber(transaction, 1));
    const failure = runInSavepoint(transaction, async () => {
      await insertNumber(transaction, 2);
      await insertNumber(transaction, INVALID_NUMBER);
    });
    await expect(failure).rejects.toThrow('insert into numbers');
    await runInSavepoint(transaction, () => insertNumber(transaction, 3));
  });
  expect(await listNumbers()).toEqual([1, 3]);
});

test('a connection left inside a transaction is not reused', async () => {
  const abandonedClient = await runOnConnection(server.db, async connection => {
    await connection.execute('begin');
    return connection.$client;
  });
  const nextClient = await runOnConnection(server.db, async connection => connection.$client);
  expect(nextClient === abandonedClient).toBe(false);
});
