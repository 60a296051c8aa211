import type { Change, ChangeResult } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import { appliedChanges } from '../../db/schema/records';
import { defineStatement, matchIds } from '../../db/statement';
import type { LockedAccount } from '../account/lockAccount';

const selectResults = defineStatement('select_change_results', db =>
  db
    .select()
    .from(appliedChanges)
    .where(and(eq(appliedChanges.userId, sql.placeholder('userId')), matchIds(appliedChanges.id))),
);

const insertResults = defineStatement('insert_change_results', db =>
  db
    .insert(appliedChanges)
    .select(
      sql`select ${sql.placeholder('userId')}::uuid, (result->>'id')::uuid, result
        from jsonb_array_elements(${sql.placeholder('resultsJson')}) as result`,
    )
    .onConflictDoNothing(),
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
  const finalResults = results.filter(
    ({ outcome, code }) => outcome !== 'refused' && code !== 'record_deleted',
  );
  await insertResults(transaction, { userId: user.id, resultsJson: JSON.stringify(finalResults) });
}
