import type { Entity } from '../records';
import { listChangedFields, pickFields } from './fieldValues';
import type { Fields } from './protocol';

/** Fields that merge as one unit, because `derived` is only true of one set of `inputs`. */
export interface FieldGroup {
  inputs: readonly string[];
  derived: readonly string[];
}

export const FLIGHT_PLAN_GROUP: FieldGroup = {
  inputs: ['geometry', 'maxHeightM', 'plannedStart', 'durationMin'],
  derived: ['zoneHits', 'airspaceSnapshot', 'site'],
};

/** Together these state what is flown: where, when, by whom, with what and in which category. */
export const FLIGHT_FIELD_GROUPS: readonly FieldGroup[] = [
  FLIGHT_PLAN_GROUP,
  { inputs: ['droneId'], derived: ['droneName'] },
  { inputs: ['pilotId'], derived: ['pilotName'] },
  { inputs: ['category'], derived: [] },
];

export function listGroupFields({ inputs, derived }: FieldGroup): string[] {
  return [...inputs, ...derived];
}

/** Every field of the groups that contain one of `names`. */
export function listAffectedGroupFields(entity: Entity, names: readonly string[]): string[] {
  if (entity !== 'flight') return [];
  return FLIGHT_FIELD_GROUPS.map(listGroupFields)
    .filter(groupNames => groupNames.some(name => names.includes(name)))
    .flat();
}

/** Whether `after` has another area, height, time or duration than `before`. */
function hasFlightPlanChanged(before: Fields, after: Fields): boolean {
  return listChangedFields(before, pickFields(after, FLIGHT_PLAN_GROUP.inputs)).length > 0;
}

/** Completes a flight's `patch` so that it clears the results computed for the plan it replaces. */
export function clearStalePlanResults(current: Fields, patch: Fields): Fields {
  if (!hasFlightPlanChanged(current, patch)) return patch;
  const hasAreaChanged = hasFlightPlanChanged(current, pickFields(patch, ['geometry']));
  return { airspaceSnapshot: null, ...(hasAreaChanged && { zoneHits: [], site: null }), ...patch };
}
