import type { Entity, EntityFields } from '@vencejo/core';
import type { RecordRow } from '../../db/schema/records';
import type { LockedAccount } from '../account/lockAccount';

export interface RecordPut<Fields> extends LockedAccount {
  id: string;
  /** Null on creation. */
  previous: Fields | null;
  fields: Fields;
  /** The records that `fields` refers to and the user can read. */
  referencedRows: RecordRow[];
}

export interface RecordDeletion<Fields> extends LockedAccount {
  id: string;
  previous: Fields;
}

/** An area's rules for a client's changes to one entity. Throwing an `HttpError` refuses the change. */
export interface RecordHandler<Fields> {
  /** Returns the fields to store. */
  preparePut?(put: RecordPut<Fields>): Promise<Fields>;
  prepareDelete?(deletion: RecordDeletion<Fields>): Promise<void>;
}

export type RecordHandlers = { [E in Entity]?: RecordHandler<EntityFields<E>> };
