import { isTakeOff } from '../flights/stateMachine';
import type { Entity } from '../records';
import { listChangedFields, pickFields } from './fieldValues';
import { listAffectedGroupFields } from './flightFieldGroups';
import type { Fields } from './protocol';

/**
 * The `fields` and `base` of the change from `before` to `after`, or null if they are equal.
 * A flight's change states each affected field group in full, with the status it was edited in.
 * A take-off states every group.
 */
export function diffFields(
  entity: Entity,
  before: Fields,
  after: Fields,
): { fields: Fields; base: Fields } | null {
  const changedNames = listChangedFields(before, after);
  if (changedNames.length === 0) return null;
  const groupNames = listAffectedGroupFields(
    entity,
    isTakeOff(before.status, after.status) ? Object.keys(after) : changedNames,
  );
  const names = [...changedNames, ...groupNames];
  return {
    fields: pickFields(after, names),
    base: pickFields(before, groupNames.length > 0 ? [...names, 'status'] : names),
  };
}
