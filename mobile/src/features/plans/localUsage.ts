import { isCountedStatus, isWithinLimit, rollOverUsage } from '@vencejo/core';
import type { FileRef, LimitId, PlanId, Usage } from '@vencejo/core';
import { getLocalFields, getServerFields } from '../../store/entry';
import type { RecordEntry } from '../../store/entry';
import type { RecordStore } from '../../store/RecordStore';

/** A submission counts even if a later queued change cancels the flight, as it does on the server. */
function hasQueuedSubmission(entry: RecordEntry): boolean {
  const serverFields = getServerFields(entry);
  return (
    !isCountedStatus(serverFields?.status) &&
    !serverFields?.planVersion &&
    entry.queue.some(change => isCountedStatus(change.fields.status))
  );
}

function countActiveDroneDelta(entries: RecordEntry[]): number {
  const localCount = entries.filter(entry => getLocalFields(entry)?.status === 'active').length;
  const serverCount = entries.filter(entry => getServerFields(entry)?.status === 'active').length;
  return localCount - serverCount;
}

export function listQueuedUploads(store: RecordStore): FileRef[] {
  return [...store.listRecords('credential'), ...store.listRecords('incident')]
    .filter(record => store.isOwnRecord(record.id))
    .flatMap(record => record.attachments)
    .filter(attachment => attachment.storageKey === null);
}

/** The usage that the server last reported, as of `nowMs`, plus the work queued on this phone. */
export function computeLocalUsage(store: RecordStore, nowMs: number): Usage['used'] {
  const { account, unsyncedEntries } = store.state.getState();
  const { used } = rollOverUsage(account.usage, nowMs);
  const droneEntries = unsyncedEntries.filter(entry => entry.entity === 'drone');
  const flightEntries = unsyncedEntries.filter(entry => entry.entity === 'flight');
  return {
    ...used,
    drones: Math.max(0, used.drones + countActiveDroneDelta(droneEntries)),
    flights: used.flights + flightEntries.filter(hasQueuedSubmission).length,
    storage: listQueuedUploads(store).reduce((total, file) => total + file.sizeBytes, used.storage),
  };
}

export function getCurrentPlan(store: RecordStore): PlanId {
  return store.state.getState().account.user.plan;
}

export function hasAllowance(store: RecordStore, limit: LimitId, amount: number): boolean {
  const used = computeLocalUsage(store, Date.now())[limit];
  return isWithinLimit(getCurrentPlan(store), limit, used + amount);
}
