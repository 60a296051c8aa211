import { flightSchema } from '@vencejo/core';
import type { EntityFields, Fields, FlightStatus } from '@vencejo/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { users } from '../../db/schema/users';
import { HttpError } from '../../http/errors';
import { findRecords } from '../sync/recordLookup';
import { writeRecord } from '../sync/recordRepository';
import type { TeamScope } from './teamScope';

export function matchField(name: keyof EntityFields<'flight'>, value: string): SQL {
  return sql`${records.fields}->>${name}::text = ${value}`;
}

/** Matches the rows whose `column` holds the id of a current member of the team. */
export function matchMemberIds({ transaction, team }: TeamScope, column: Column): SQL {
  const memberIds = transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.teamId, team.id));
  return inArray(column, memberIds);
}

/** Includes the members' private flights. */
export function findMemberFlights(
  scope: TeamScope,
  ...conditions: (SQL | undefined)[]
): Promise<RecordRow[]> {
  return scope.transaction
    .select()
    .from(records)
    .where(
      and(matchMemberIds(scope, records.ownerId), eq(records.entity, 'flight'), ...conditions),
    );
}

/** Throws a 404 unless the flight is shared with the team. */
export async function loadTeamFlight(
  scope: TeamScope,
  flightId: string,
): Promise<{ row: RecordRow; flight: EntityFields<'flight'> }> {
  const [row] = await findRecords(scope.transaction, [flightId]);
  if (row?.entity !== 'flight' || row.fields.teamId !== scope.team.id)
    throw new HttpError(404, 'flight_not_in_team', `The team has no flight ${flightId}`);
  return { row, flight: flightSchema.parse(row.fields) };
}

export function patchRecord(scope: TeamScope, row: RecordRow, patch: Fields): Promise<void> {
  return writeRecord(scope, { ...row, fields: { ...row.fields, ...patch } });
}

/** Moves the flights that await approval and match `condition` to `status`. Their usage claims stay. */
export async function releasePendingFlights(
  scope: TeamScope,
  status: FlightStatus,
  condition?: SQL,
): Promise<void> {
  const rows = await findMemberFlights(scope, matchField('status', 'pending_approval'), condition);
  for (const row of rows) await patchRecord(scope, row, { status });
}

/** Matches the flights that the member created or pilots. */
export function matchFlightsOf(memberId: string): SQL {
  return sql`(${eq(records.ownerId, memberId)} or ${matchField('pilotId', memberId)})`;
}
