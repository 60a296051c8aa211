import type { Incident } from '../records';

/**
 * Whether the 72-hour report of Regulation (EU) 376/2014 may be due. A record cannot show whether an
 * injury is serious, so every injury counts.
 */
export function mayRequireOccurrenceReport({
  type,
  severity,
}: Partial<Pick<Incident, 'type' | 'severity'>>): boolean {
  return type === 'injury' || severity === 'high' || severity === 'critical';
}

export function sortIncidentsNewestFirst(incidents: readonly Incident[]): Incident[] {
  return [...incidents].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}
