import { getReferencedIds, PLAN_LIMITS } from '@vencejo/core';
import { getServerFields, releaseHold } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { RecordStore } from '../store/RecordStore';

function isHoldResolved(store: RecordStore, entry: RecordEntry): boolean {
  const [change] = entry.queue;
  if (change?.hold?.limit) {
    const { user, usage } = store.state.getState().account;
    const max = PLAN_LIMITS[user.plan][change.hold.limit];
    return max === null || usage.used[change.hold.limit] < max;
  }
  if (change?.hold?.code !== 'missing_reference') return false;
  return getReferencedIds(entry.entity, change.fields).every(id => {
    const parent = store.getEntry(id);
    return parent !== undefined && getServerFields(parent) !== null;
  });
}

/** Releases the changes held by a plan limit that now has room, or by a reference that now exists. */
export function releaseResolvedHolds(store: RecordStore): Promise<void> {
  return store.write(() => {
    const { unsyncedEntries } = store.state.getState();
    return {
      entries: unsyncedEntries.filter(entry => isHoldResolved(store, entry)).map(releaseHold),
    };
  });
}
