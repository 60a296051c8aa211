import type { User } from '@vencejo/core';
import { and, eq, getTableColumns, gt, lt, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { defineStatement } from '../../db/statement';
import { canHoldRecord, canReadRecord } from './access';
import type { StreamPosition } from './revisions';

/** A page ends at `rowCount` records, or with the record that takes it past `length` characters. */
const PAGE_CAPACITY = { rowCount: 500, length: 2_000_000 };
type Capacity = typeof PAGE_CAPACITY;

export interface PullScope {
  db: Queryable;
  user: User;
  heads: StreamPosition[];
}

interface Page {
  rows: RecordRow[];
  positions: StreamPosition[];
  isFull: boolean;
}

const selectStream = defineStatement('select_stream', db => {
  const offset = sql`sum(${records.fieldsLength}) over (order by ${records.version}) - ${records.fieldsLength}`;
  const candidates = db
    .select({ ...getTableColumns(records), offset: offset.as('page_offset') })
    .from(records)
    .where(
      and(
        eq(records.ownerId, sql.placeholder('ownerId')),
        gt(records.version, sql.placeholder('version')),
        or(sql`${sql.placeholder('isOwnStream')}`, eq(records.teamId, sql.placeholder('teamId'))),
      ),
    )
    .orderBy(records.version)
    .limit(sql.placeholder('rowCount'))
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(lt(candidates.offset, sql.placeholder('length')))
    .orderBy(candidates.version);
});

/** Reads past the head if need be: a record rewritten since then would otherwise be left out. */
function readStream(
  { db, user }: PullScope,
  { ownerId, version }: StreamPosition,
  capacity: Capacity,
): Promise<RecordRow[]> {
  const isOwnStream = ownerId === user.id;
  return selectStream(db, { ownerId, version, isOwnStream, teamId: user.teamId, ...capacity });
}

function getEndPosition(head: StreamPosition, rows: RecordRow[], isFull: boolean): StreamPosition {
  const lastRow = rows.at(-1);
  if (!lastRow) return head;
  const { version, revision } = lastRow;
  if (version > head.version) return { ...head, version, revision };
  return isFull ? { ...head, version } : head;
}

/** The records written after `startPositions`, taking each owner's stream in turn. */
export async function readPage(scope: PullScope, startPositions: StreamPosition[]): Promise<Page> {
  const page: Page = { rows: [], positions: [], isFull: false };
  const capacity = { ...PAGE_CAPACITY };
  for (const head of scope.heads) {
    const version = startPositions.find(({ ownerId }) => ownerId === head.ownerId)?.version ?? 0;
    const start = { ...head, version };
    if (page.isFull || version >= head.version) {
      page.positions.push(start);
      continue;
    }
    const rows = await readStream(scope, start, capacity);
    capacity.rowCount -= rows.length;
    capacity.length -= rows.reduce((total, row) => total + row.fieldsLength, 0);
    page.isFull = capacity.rowCount <= 0 || capacity.length <= 0;
    page.positions.push(getEndPosition(head, rows, page.isFull));
    // An unreadable record goes out as a tombstone, which a client new to the stream does not need.
    const isNeeded = version > 0 ? canHoldRecord : canReadRecord;
    page.rows.push(...rows.filter(row => isNeeded(scope.user, row)));
  }
  return page;
}
