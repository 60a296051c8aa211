import { ENTITIES } from '../records';
import type { Entity } from '../records';
import type { Fields } from './protocol';

interface Reference {
  field: string;
  entity: Entity;
  /** What deleting the referenced record does to the referring one. */
  onDelete: 'cascade' | 'restrict' | 'keep';
}

/** The field through which each entity refers to other records. */
export const REFERENCES: Partial<Record<Entity, Reference>> = {
  maintenanceLog: { field: 'droneId', entity: 'drone', onDelete: 'cascade' },
  maintenanceAction: { field: 'droneId', entity: 'drone', onDelete: 'cascade' },
  flight: { field: 'droneId', entity: 'drone', onDelete: 'restrict' },
  checklistRun: { field: 'flightId', entity: 'flight', onDelete: 'cascade' },
  permitApplication: { field: 'flightId', entity: 'flight', onDelete: 'cascade' },
  incident: { field: 'flightIds', entity: 'flight', onDelete: 'keep' },
};

/** The field in which each entity names its owner. The server sets it. */
const OWNER_FIELDS: Partial<Record<Entity, string>> = {
  drone: 'ownerId',
  flight: 'ownerId',
  credential: 'userId',
  incident: 'reporterId',
};

export function getReferencedIds(entity: Entity, fields: Fields): string[] {
  const reference = REFERENCES[entity];
  return reference ? [fields[reference.field]].flat().filter(id => typeof id === 'string') : [];
}

/** Names `ownerId` as the owner, and as the pilot of a flight that has none. */
export function setOwnerField(entity: Entity, fields: Fields, ownerId: string): Fields {
  const ownerField = OWNER_FIELDS[entity];
  return {
    ...fields,
    ...(ownerField && { [ownerField]: ownerId }),
    ...(entity === 'flight' && { pilotId: fields.pilotId ?? ownerId }),
  };
}

/** The entities whose references have the rule `onDelete`. */
export function listEntitiesByDeleteRule(onDelete: Reference['onDelete']): Entity[] {
  return ENTITIES.filter(entity => REFERENCES[entity]?.onDelete === onDelete);
}
