import { ENTITIES, isFlownStatus, setOwnerField } from '@vencejo/core';
import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { randomUUID } from 'node:crypto';
import { records } from '../../db/schema/records';
import type { RecordRow } from '../../db/schema/records';
import { inheritsSharing } from '../sync/access';
import { findReferringRecords, unshareRecords, writeRecord } from '../sync/recordRepository';
import {
  findMemberFlights,
  matchFlightsOf,
  matchMemberIds,
  patchRecord,
  releasePendingFlights,
} from './teamFlights';
import type { TeamScope } from './teamScope';

const CHILD_ENTITIES = ENTITIES.filter(inheritsSharing);
const parents = alias(records, 'parents');

function transferRecord(scope: TeamScope, row: RecordRow, ownerId: string): Promise<void> {
  const fields = setOwnerField(row.entity, row.fields, ownerId);
  return writeRecord(scope, { ...row, ownerId, fields });
}

/** Copies a flight, with its checklists and permits, for its owner, whose incidents follow the copy. */
async function copyFlight(scope: TeamScope, flight: RecordRow): Promise<void> {
  const { ownerId } = flight;
  const copyId = randomUUID();
  await writeRecord(scope, { ...flight, id: copyId });
  for (const child of await findReferringRecords(scope.transaction, flight.id, CHILD_ENTITIES)) {
    if (child.entity !== 'incident') {
      await patchRecord(scope, { ...child, id: randomUUID(), ownerId }, { flightId: copyId });
    } else if (child.ownerId === ownerId) {
      const flightIds = child.referencedIds.map(id => (id === flight.id ? copyId : id));
      await patchRecord(scope, child, { flightIds });
    }
  }
}

/**
 * Gives a pilot the flights created for them that they flew, and also the unflown ones if it is
 * the creator who leaves. The pilot gets the original id, to which unsent changes may refer.
 */
async function transferAssignedFlights(scope: TeamScope, memberId: string): Promise<void> {
  const isAssigned = matchMemberIds(scope, records.assigneeId);
  for (const flight of await findMemberFlights(scope, isAssigned, matchFlightsOf(memberId))) {
    const { assigneeId, ownerId, fields } = flight;
    if (!assigneeId || (ownerId !== memberId && !isFlownStatus(fields.status))) continue;
    await copyFlight(scope, flight);
    await transferRecord(scope, flight, assigneeId);
  }
}

/**
 * A child inherits its parent's readers, so none may link the member to the team afterwards.
 * An incident loses such links; any other child goes to its parent's owner.
 */
async function separateChildRecords(scope: TeamScope, memberId: string): Promise<void> {
  const links = await scope.transaction
    .select({ child: records, parentId: parents.id, parentOwnerId: parents.ownerId })
    .from(records)
    .innerJoin(parents, sql`${parents.id} = any(${records.referencedIds})`)
    .where(
      and(
        matchMemberIds(scope, records.ownerId),
        inArray(records.entity, CHILD_ENTITIES),
        ne(records.ownerId, parents.ownerId),
        or(eq(records.ownerId, memberId), eq(parents.ownerId, memberId)),
      ),
    );
  for (const { child, parentOwnerId } of links) {
    if (child.entity === 'incident') {
      const flightIds = child.referencedIds.filter(
        id => !links.some(link => link.child.id === child.id && link.parentId === id),
      );
      await patchRecord(scope, child, { flightIds });
    } else {
      await transferRecord(scope, child, parentOwnerId);
    }
  }
}

/**
 * Unassigns the flights that match `condition` and whose pilot is not their owner. Each
 * keeps its `pilotName` under a `pilotId` that belongs to no account, so it counts in nobody's
 * history and a later account deletion has no other team's records to search.
 */
export async function replacePilotIds(scope: TeamScope, condition: SQL): Promise<void> {
  const hasOtherPilot = sql`${records.fields}->>'pilotId' <> ${records.ownerId}::text`;
  const replacementIds = new Map<unknown, string>();
  for (const flight of await findMemberFlights(scope, hasOtherPilot, condition)) {
    const pilotId = replacementIds.get(flight.fields.pilotId) ?? randomUUID();
    replacementIds.set(flight.fields.pilotId, pilotId);
    await patchRecord(scope, flight, { pilotId });
  }
}

/** Ends sharing in both directions. Call while `memberId` is still in the team. */
export async function separateRecords(scope: TeamScope, memberId: string): Promise<void> {
  await releasePendingFlights(scope, 'draft', matchFlightsOf(memberId));
  await transferAssignedFlights(scope, memberId);
  await separateChildRecords(scope, memberId);
  await replacePilotIds(scope, matchFlightsOf(memberId));
  await unshareRecords(scope, memberId);
}
