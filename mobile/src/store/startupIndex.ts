import { getFlownMinutes, isFinishedStatus } from '@vencejo/core';
import type { EntityFields } from '@vencejo/core';
import { getCascadeParentId, getLocalFields, hasLocalWork } from './entry';
import type { RecordEntry } from './entry';

/** The entities whose records can be outside the working set, in loading order. */
export const HISTORY_ENTITIES = ['flight', 'checklistRun'] as const;

/** Keyed by drone id. A drone that no flight refers to has no key. */
export type DroneTotals = Record<string, { flightCount: number; flownMinutes: number }>;

/** What a launch needs in place of the history. It is stored in the same transaction as the entries. */
export interface StartupIndex {
  /** Every entry except the fully synced finished or deleted flights and their checklists. */
  workingSet: Pick<RecordEntry, 'entity' | 'id'>[];
  /** Covers all flights, including the history. */
  droneTotals: DroneTotals;
}

type EntriesById = ReadonlyMap<string, RecordEntry>;

function getFlightFields(entry: RecordEntry | undefined): EntityFields<'flight'> | null {
  if (entry?.entity !== 'flight') return null;
  return getLocalFields(entry) as EntityFields<'flight'> | null;
}

function isUnfinishedFlight(entry: RecordEntry | undefined): boolean {
  const flight = getFlightFields(entry);
  return flight !== null && !isFinishedStatus(flight.status);
}

function isInWorkingSet(
  entry: RecordEntry,
  getEntry: (id: string) => RecordEntry | undefined,
): boolean {
  if (hasLocalWork(entry)) return true;
  if (entry.entity === 'checklistRun')
    return isUnfinishedFlight(getEntry(getCascadeParentId(entry) ?? ''));
  return entry.entity !== 'flight' || isUnfinishedFlight(entry);
}

function addToTotals(totals: DroneTotals, entry: RecordEntry | undefined, sign: 1 | -1): void {
  const flight = getFlightFields(entry);
  if (!flight?.droneId) return;
  const previous = totals[flight.droneId];
  const flightCount = (previous?.flightCount ?? 0) + sign;
  const flownMinutes = (previous?.flownMinutes ?? 0) + sign * getFlownMinutes(flight);
  if (flightCount === 0) delete totals[flight.droneId];
  else totals[flight.droneId] = { flightCount, flownMinutes };
}

/** The index after `changedEntries` replace their earlier versions in `loadedEntries`. */
export function updateStartupIndex(
  index: StartupIndex,
  loadedEntries: EntriesById,
  changedEntries: RecordEntry[],
): StartupIndex {
  const changedById = new Map(changedEntries.map(entry => [entry.id, entry]));
  const getEntry = (id: string): RecordEntry | undefined =>
    changedById.get(id) ?? loadedEntries.get(id);

  const droneTotals = { ...index.droneTotals };
  for (const entry of changedById.values()) {
    addToTotals(droneTotals, loadedEntries.get(entry.id), -1);
    addToTotals(droneTotals, entry, 1);
  }

  // A pull can deliver a flight after its checklists, and a restore can undo its completion.
  const hasNewUnfinishedFlight = changedEntries.some(
    entry => isUnfinishedFlight(entry) && !isUnfinishedFlight(loadedEntries.get(entry.id)),
  );
  const candidateIds = new Set([
    ...(hasNewUnfinishedFlight ? loadedEntries.keys() : index.workingSet.map(({ id }) => id)),
    ...changedById.keys(),
  ]);
  const workingSet = [...candidateIds]
    .flatMap(id => getEntry(id) ?? [])
    .filter(entry => isInWorkingSet(entry, getEntry))
    .map(({ entity, id }) => ({ entity, id }));
  return { workingSet, droneTotals };
}

export function buildStartupIndex(allEntries: RecordEntry[]): StartupIndex {
  return updateStartupIndex({ workingSet: [], droneTotals: {} }, new Map(), allEntries);
}
