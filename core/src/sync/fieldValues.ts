import isEqual from 'fast-deep-equal';
import type { Fields } from './protocol';

/** Deep equality, in which an absent value equals null. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return isEqual(first ?? null, second ?? null);
}

export function pickFields(fields: Fields, names: readonly string[]): Fields {
  return Object.fromEntries(names.filter(name => name in fields).map(name => [name, fields[name]]));
}

/** The names in `after` whose values differ from those in `before`. */
export function listChangedFields(before: Fields, after: Fields): string[] {
  return Object.keys(after).filter(name => !isSameValue(before[name], after[name]));
}
