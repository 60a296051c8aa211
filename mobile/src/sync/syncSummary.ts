import type { ChangeResult } from '@vencejo/core';
import {
  getHold,
  getLocalFields,
  getParentIds,
  getServerFields,
  hasUserEdits,
} from '../store/entry';
import type { LostEdit, RecordEntry } from '../store/entry';
import { listSendableChanges } from './outbox';
import { hasDeletedParent } from './undelete';

/** Something about one record that only the user can resolve. */
export type SyncIssue = {
  entry: RecordEntry;
  /** The entries that cannot be sent until the issue is resolved. */
  dependents: RecordEntry[];
} & (
  | { kind: 'held'; hold: ChangeResult }
  | { kind: 'conflict'; lostEdit: LostEdit }
  | { kind: 'deleted' }
);

export interface SyncSummary {
  issues: SyncIssue[];
  /** The entries that the next run will send. */
  waitingEntries: RecordEntry[];
}

function listDependents(id: string, blockedEntries: RecordEntry[]): RecordEntry[] {
  const dependents = blockedEntries
    .filter(entry => getParentIds(entry).includes(id))
    .flatMap(entry => [entry, ...listDependents(entry.id, blockedEntries)]);
  return [...new Set(dependents)];
}

function findBlockingIssue(entry: RecordEntry, blockedEntries: RecordEntry[]): SyncIssue | null {
  const hold = getHold(entry);
  if (!hold && !entry.lostEdit?.deletedCopy) return null;
  const dependents = listDependents(entry.id, blockedEntries);
  if (hold) return { kind: 'held', entry, hold, dependents };
  return [entry, ...dependents].some(hasUserEdits) ? { kind: 'deleted', entry, dependents } : null;
}

function findConflictIssue(entry: RecordEntry): SyncIssue | null {
  const { lostEdit } = entry;
  return lostEdit && getLocalFields(entry) && { kind: 'conflict', entry, lostEdit, dependents: [] };
}

export function summarizeSync(unsyncedEntries: RecordEntry[]): SyncSummary {
  const entriesById = new Map(unsyncedEntries.map(entry => [entry.id, entry]));
  const getEntry = (id: string): RecordEntry | undefined => entriesById.get(id);
  const sendableIds = new Set(listSendableChanges(unsyncedEntries).map(change => change.recordId));

  /** Whether the entry's only problem is another record's. */
  function isBlockedByParent(entry: RecordEntry): boolean {
    const hold = getHold(entry);
    if (entry.queue.length === 0) return hasDeletedParent({ getEntry }, entry);
    if (!hold) return !sendableIds.has(entry.id);
    const unsyncedParents = getParentIds(entry).flatMap(id => getEntry(id) ?? []);
    return hold.code === 'missing_reference' && !unsyncedParents.every(getServerFields);
  }

  const blockedEntries = unsyncedEntries.filter(isBlockedByParent);
  const issues = [
    ...unsyncedEntries
      .filter(entry => !isBlockedByParent(entry))
      .flatMap(entry => findBlockingIssue(entry, blockedEntries) ?? []),
    ...unsyncedEntries.flatMap(entry => findConflictIssue(entry) ?? []),
  ];
  const dependents = new Set(issues.flatMap(issue => issue.dependents));
  const waitingEntries = unsyncedEntries.filter(
    entry => entry.queue.length > 0 && !getHold(entry) && !dependents.has(entry),
  );
  return { issues, waitingEntries };
}
