import type { User } from '@vencejo/core';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { canReadRecord } from './access';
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

/** Reads past the head if need be: a record rewritten since then would otherwise be left out. */
function readStream(
  { db, user }: PullScope,
  { ownerId, version }: StreamPosition,
  capacity: Capacity,
): Promise<RecordRow[]> {
  const teamFilter =
    ownerId !== user.id && user.teamId ? eq(records.teamId, user.teamId) : undefined;
  const offset = sql`sum(${records.fieldsLength}) over (order by ${records.version}) - ${records.fieldsLength}`;
  const candidates = db
    .select({ ...getTableColumns(records), offset: offset.as('page_offset') })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), gt(records.version, version), teamFilter))
    .orderBy(records.version)
    .limit(capacity.rowCount)
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(lt(candidates.offset, capacity.length))
    .orderBy(candidates.version);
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
    page.rows.push(...rows.filter(row => version > 0 || canReadRecord(scope.user, row)));
  }
  return page;
}
