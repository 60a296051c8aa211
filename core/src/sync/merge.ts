import isEqual from 'fast-deep-equal';
import { isFlownStatus } from '../flights/stateMachine';
import type { Entity } from '../records';
import type { Change, Fields } from './protocol';

/** Hits are only true for one area, height and time, so these fields merge as one unit. */
const PLAN_FIELDS = ['geometry', 'maxHeightM', 'plannedStart', 'durationMin', 'zoneHits'];
/** These win or lose with the plan, but never cause a conflict themselves. */
const PLAN_DEPENDENT_FIELDS = ['site', 'airspaceSnapshot'];
const PLAN_UNIT = [...PLAN_FIELDS, ...PLAN_DEPENDENT_FIELDS];

export function isSameValue(first: unknown, second: unknown): boolean {
  return isEqual(first ?? null, second ?? null);
}

export function pickFields(fields: Fields, names: readonly string[]): Fields {
  return Object.fromEntries(names.filter(name => name in fields).map(name => [name, fields[name]]));
}

function isInPlanUnit(entity: Entity, name: string): boolean {
  return entity === 'flight' && PLAN_UNIT.includes(name);
}

/** The `fields` and `base` of the change from `before` to `after`, or null if they are equal. */
export function diffFields(
  entity: Entity,
  before: Fields,
  after: Fields,
): { fields: Fields; base: Fields } | null {
  const names = Object.keys(after).filter(name => !isSameValue(before[name], after[name]));
  if (names.length === 0) return null;
  if (names.some(name => isInPlanUnit(entity, name))) names.push(...PLAN_UNIT);
  return { fields: pickFields(after, names), base: pickFields(before, names) };
}

function hasFieldConflict(
  current: Fields,
  { entity, fields, base = {} }: Change,
  name: string,
): boolean {
  if (entity === 'flight' && name === 'status' && isFlownStatus(fields.status)) return false;
  const clientValue = name in fields ? fields[name] : base[name];
  return !isSameValue(current[name], base[name]) && !isSameValue(current[name], clientValue);
}

/** Applies `change` to the server's `current` fields. The server keeps each conflicting value. */
export function mergeChange(
  current: Fields,
  change: Change,
): { fields: Fields; conflictFields: string[] } {
  const { entity, fields, base = {} } = change;
  const hasPlanConflict =
    entity === 'flight' &&
    PLAN_FIELDS.some(
      name => (name in fields || name in base) && hasFieldConflict(current, change, name),
    );
  const conflictFields = Object.keys(fields).filter(name =>
    isInPlanUnit(entity, name)
      ? hasPlanConflict
      : Object.hasOwn(current, name) && hasFieldConflict(current, change, name),
  );
  return {
    fields: { ...current, ...fields, ...pickFields(current, conflictFields) },
    conflictFields,
  };
}
