import type { Change, ChangeResult } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import { appliedChanges } from '../../db/schema/records';
import { defineStatement } from '../../db/statement';
import type { LockedAccount } from '../plans/limits';

const selectResults = defineStatement('select_change_results', db =>
  db
    .select()
    .from(appliedChanges)
    .where(
      and(
        eq(appliedChanges.userId, sql.placeholder('userId')),
        sql`${appliedChanges.id} = any(${sql.placeholder('ids')})`,
      ),
    ),
);

/** The results, by change id, of those `changes` that have already taken effect. */
export async function loadChangeResults(
  { transaction, user }: LockedAccount,
  changes: Change[],
): Promise<Map<string, ChangeResult>> {
  const ids = changes.map(change => change.id);
  const rows = await selectResults(transaction, { userId: user.id, ids });
  return new Map(rows.map(row => [row.id, row.result]));
}

/** A refused change and an edit of a deleted record had no effect, so they can be sent again. */
export async function saveChangeResults(
  { transaction, user }: LockedAccount,
  results: ChangeResult[],
): Promise<void> {
  const rows = results
    .filter(({ outcome, code }) => outcome !== 'refused' && code !== 'record_deleted')
    .map(result => ({ userId: user.id, id: result.id, result }));
  if (rows.length > 0) await transaction.insert(appliedChanges).values(rows).onConflictDoNothing();
}
