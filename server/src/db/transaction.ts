// Replaces Drizzle's `transaction`, which cannot pipeline and leaks its connection if `begin` fails.
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { throwDatabaseUnavailable } from './availability';
import { DRIZZLE_CONFIG } from './client';
import type { Connection, Database, Transaction } from './client';

/** One instance per client, so that `defineStatement` builds each statement once for it. */
const connections = new WeakMap<pg.PoolClient, Connection>();

function isInTransaction(client: pg.PoolClient): boolean {
  return client.getTransactionStatus() !== 'I';
}

/** `task` must not use the pool, or concurrent tasks could exhaust it and wait for each other. */
export async function runOnConnection<Result>(
  db: Database,
  task: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch(throwDatabaseUnavailable);
  const connection = connections.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
  connections.set(client, connection);
  try {
    return await task(connection);
  } finally {
    client.release(isInTransaction(client));
  }
}

function runCommand(connection: Connection, command: string): Promise<pg.QueryResult> {
  return connection.$client.query(command).catch(throwDatabaseUnavailable);
}

/** Sends `command` and the first statements of `task` together, and waits until both have ended. */
async function runAfterCommand<Result>(
  connection: Connection,
  command: string,
  task: (connection: Connection) => Promise<Result>,
): Promise<PromiseSettledResult<Result>> {
  const [commandOutcome, taskOutcome] = await Promise.allSettled([
    runCommand(connection, command),
    task(connection),
  ]);
  unwrapOutcome(commandOutcome);
  return taskOutcome;
}

function unwrapOutcome<Value>(outcome: PromiseSettledResult<Value>): Value {
  if (outcome.status === 'rejected') throw outcome.reason;
  return outcome.value;
}

/** Commits in the same round trip as a task's `lastStatements`, which must all have been sent. */
export async function commitWith<Result>(
  transaction: Transaction,
  lastStatements: Promise<Result> | Result,
): Promise<Result> {
  const [statementsOutcome, commitOutcome] = await Promise.allSettled([
    lastStatements,
    runCommand(transaction, 'commit'),
  ]);
  const result = unwrapOutcome(statementsOutcome);
  if (unwrapOutcome(commitOutcome).command !== 'COMMIT')
    throw new Error('A failed statement rolled the transaction back');
  return result;
}

/**
 * Commits unless `task` throws. `start` is sent together with `begin`, so it must only read or
 * lock: if `begin` failed, a write would commit by itself.
 */
export function runTransactionFrom<State, Result>(
  db: Database,
  start: (transaction: Transaction) => Promise<State>,
  task: (state: State) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(db, async transaction => {
    try {
      const result = await task(unwrapOutcome(await runAfterCommand(transaction, 'begin', start)));
      return isInTransaction(transaction.$client) ? await commitWith(transaction, result) : result;
    } catch (error) {
      await runCommand(transaction, 'rollback');
      throw error;
    }
  });
}

/** Commits unless `task` throws. */
export function runTransaction<Result>(
  db: Database,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransactionFrom(db, async transaction => transaction, task);
}

/** Undoes the writes of `task` if it throws, and leaves the transaction usable. */
export async function runInSavepoint<Result>(
  transaction: Transaction,
  task: () => Promise<Result>,
): Promise<Result> {
  const outcome = await runAfterCommand(transaction, 'savepoint task', task);
  if (outcome.status === 'rejected') {
    await runCommand(transaction, 'rollback to savepoint task; release savepoint task');
    throw outcome.reason;
  }
  // Not awaited: a failure aborts the transaction, so the next statement or the commit reports it.
  runCommand(transaction, 'release savepoint task').catch(() => undefined);
  return outcome.value;
}
