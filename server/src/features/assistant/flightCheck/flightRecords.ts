import { droneSchema, flightSchema } from '@vencejo/core';
import type { Drone, Flight, User } from '@vencejo/core';
import type { z } from 'zod';
import type { Database } from '../../../db/client';
import type { RecordRow } from '../../../db/schema/records';
import { HttpError } from '../../../http/errors';
import { canReadRecord, canWriteRecord } from '../../sync/access';
import { findRecords } from '../../sync/recordLookup';

/** A flight and its drone, as `user` may read them. */
export interface FlightRecords {
  user: User;
  flight: Flight;
  drone: Drone | undefined;
  /** `user` is a team admin who neither owns nor pilots the flight. */
  isReadOnly: boolean;
}

export function parseRecord<Fields>(
  schema: z.ZodType<Fields>,
  row: RecordRow,
): Fields & { id: string } {
  return { ...schema.parse(row.fields), id: row.id };
}

export function isVisibleRecord(user: User, row: RecordRow): boolean {
  return !row.deleted && canReadRecord(user, row);
}

/** A flight that `user` may not read is reported exactly like one that does not exist. */
export async function loadFlightRecords(
  db: Database,
  user: User,
  flightId: string,
): Promise<FlightRecords> {
  const [flightRow] = await findRecords(db, [flightId]);
  if (flightRow?.entity !== 'flight' || !isVisibleRecord(user, flightRow))
    throw new HttpError(404, 'flight_not_found', `flightId ${flightId} does not exist`);
  const flight = parseRecord(flightSchema, flightRow);
  const [droneRow] = await findRecords(db, flight.droneId ? [flight.droneId] : []);
  return {
    user,
    flight: { ...flight, isUrban: flight.isUrban ?? flight.site?.urban ?? null },
    drone:
      droneRow && isVisibleRecord(user, droneRow) ? parseRecord(droneSchema, droneRow) : undefined,
    isReadOnly: !canWriteRecord(user, flightRow),
  };
}
