import {
  credentialSchema,
  findDroneFindings,
  findPaperworkFindings,
  getLocalDate,
  MADRID_TIME_ZONE,
  maintenanceActionSchema,
  permitApplicationSchema,
  sumFlownMinutes,
} from '@vencejo/core';
import type { BriefingFindings, Credential, Entity, FlightStatus } from '@vencejo/core';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../../context';
import type { Database } from '../../../db/client';
import { records } from '../../../db/schema/records';
import type { RecordRow } from '../../../db/schema/records';
import { findReferringRecords } from '../../sync/recordRepository';
import { isVisibleRecord, parseRecord } from './flightRecords';
import type { FlightRecords } from './flightRecords';

/** Covers every pilot's flights, and leaves their areas and zone hits in the database. */
async function loadFlownMinutes(db: Database, droneId: string): Promise<number> {
  const flights = await db
    .select({
      status: sql<FlightStatus>`${records.fields}->>'status'`,
      actualStart: sql<string | null>`${records.fields}->>'actualStart'`,
      actualEnd: sql<string | null>`${records.fields}->>'actualEnd'`,
    })
    .from(records)
    .where(and(eq(records.entity, 'flight'), arrayContains(records.referencedIds, [droneId])));
  return sumFlownMinutes(flights);
}

async function loadCredentials(db: Database, userId: string): Promise<Credential[]> {
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.ownerId, userId),
        eq(records.entity, 'credential'),
        eq(records.deleted, false),
      ),
    );
  return rows.map(row => parseRecord(credentialSchema, row));
}

/** The briefing's drone and paperwork findings, from the records that `user` has synced. */
export async function loadFindings(
  { db, getNow }: AppContext,
  { user, flight, drone }: FlightRecords,
): Promise<BriefingFindings> {
  const loadChildRows = async (parentId: string, entity: Entity): Promise<RecordRow[]> =>
    (await findReferringRecords(db, parentId, [entity])).filter(row => isVisibleRecord(user, row));

  const actionRows = drone ? await loadChildRows(drone.id, 'maintenanceAction') : [];
  const permitRows = await loadChildRows(flight.id, 'permitApplication');
  return {
    drone: findDroneFindings({
      flight,
      drone,
      actions: actionRows.map(row => parseRecord(maintenanceActionSchema, row)),
      flownMinutes: drone ? await loadFlownMinutes(db, drone.id) : 0,
    }),
    paperwork: findPaperworkFindings({
      flight,
      drone,
      permits: permitRows.map(row => parseRecord(permitApplicationSchema, row)),
      operatorRegNo: user.operatorRegNo,
      credentials: flight.pilotId === user.id ? await loadCredentials(db, user.id) : null,
      today: getLocalDate(getNow().getTime(), MADRID_TIME_ZONE),
    }),
  };
}
