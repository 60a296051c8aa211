import { PLAN_LIMITS, REFERENCES } from '@vencejo/core';
import type { ChangeResult } from '@vencejo/core';
import { getHold, getParentIds, releaseHold } from '../store/entry';
import type { RecordEntry } from '../store/entry';
import type { EntryBatch } from './EntryBatch';

function isHoldResolved(batch: EntryBatch, entry: RecordEntry): boolean {
  const hold = getHold(entry);
  if (!hold) return false;
  if (hold.limit) {
    const { user, usage } = batch.store.state.getState().account;
    const max = PLAN_LIMITS[user.plan][hold.limit];
    const used = usage.used[hold.limit];
    // Storage can have room and still too little, so the room must have changed since the refusal.
    return max === null || (used < max && (used !== hold.used || max !== hold.max));
  }
  const parents = getParentIds(entry).map(id => batch.getEntry(id)?.server);
  if (hold.code === 'drone_retired')
    return parents.every(drone => drone?.fields.status === 'active');
  if (hold.code !== 'missing_reference') return false;
  const outlivesParents = REFERENCES[entry.entity]?.onDelete === 'keep';
  return parents.every(
    parent =>
      parent && (!parent.deleted || (outlivesParents && batch.store.isOwnRecord(parent.id))),
  );
}

/** Releases the changes held by a plan limit that now has room, or by a record that is now usable. */
export function releaseResolvedHolds(batch: EntryBatch): void {
  for (const entry of batch.listUnsyncedEntries())
    if (isHoldResolved(batch, entry)) batch.setEntry(releaseHold(entry));
}

/** Whether the server failed on the change, as opposed to refusing it by a rule. */
export function isTransientHold(hold: ChangeResult | null): boolean {
  return hold?.code === 'internal' || hold?.code === 'invalid_response';
}

export function releaseTransientHolds(batch: EntryBatch): void {
  for (const entry of batch.listUnsyncedEntries())
    if (isTransientHold(getHold(entry))) batch.setEntry(releaseHold(entry));
}
