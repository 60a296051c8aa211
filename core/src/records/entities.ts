import type { z } from 'zod';
import { checklistRunSchema } from './checklistRun';
import { credentialSchema } from './credential';
import { droneSchema } from './drone';
import { flightSchema } from './flight';
import { incidentSchema } from './incident';
import { maintenanceActionSchema, maintenanceLogSchema } from './maintenance';
import { permitApplicationSchema } from './permitApplication';
import { profileSchema } from './profile';

/** The schema of each synced entity's `fields`. */
export const ENTITY_SCHEMAS = {
  profile: profileSchema,
  drone: droneSchema,
  maintenanceLog: maintenanceLogSchema,
  maintenanceAction: maintenanceActionSchema,
  credential: credentialSchema,
  flight: flightSchema,
  checklistRun: checklistRunSchema,
  incident: incidentSchema,
  permitApplication: permitApplicationSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export const ENTITIES = Object.keys(ENTITY_SCHEMAS) as Entity[];

export type EntityFields<E extends Entity> = z.output<(typeof ENTITY_SCHEMAS)[E]>;
/** The fields as a caller supplies them: those with defaults may be omitted. */
export type EntityInput<E extends Entity> = z.input<(typeof ENTITY_SCHEMAS)[E]>;
export type EntityRecord<E extends Entity> = EntityFields<E> & { id: string };

export type Profile = EntityRecord<'profile'>;
export type Drone = EntityRecord<'drone'>;
export type MaintenanceLog = EntityRecord<'maintenanceLog'>;
export type MaintenanceAction = EntityRecord<'maintenanceAction'>;
export type Credential = EntityRecord<'credential'>;
export type Flight = EntityRecord<'flight'>;
export type ChecklistRun = EntityRecord<'checklistRun'>;
export type Incident = EntityRecord<'incident'>;
export type PermitApplication = EntityRecord<'permitApplication'>;
