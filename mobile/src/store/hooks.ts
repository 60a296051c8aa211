import { profileSchema } from '@vencejo/core';
import type { ChecklistRun, Entity, EntityRecord, Flight, Profile, User } from '@vencejo/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useActiveAccount } from '../session/contexts';
import type { RecordPatch, RecordStore } from './RecordStore';

/** For writes, and for reads that need no re-render. */
export function useRecordStore(): RecordStore {
  return useActiveAccount().store;
}

/** Suspends the calling component until every record of `entity` is in memory. */
function suspendUntilLoaded({ history }: RecordStore, entity: Entity): never {
  // React's `use` must be called again once the promise resolves, which the callers do not do.
  throw history.state.getState().error ?? history.loadEntity(entity);
}

/** Starts reading the history once the first screen is on display. */
export function useHistoryPreload(): void {
  const store = useRecordStore();
  // The screens that need the history, and sync, report a failure.
  useEffect(() => void store.loadHistory().catch(() => undefined), [store]);
}

/** Undefined means that the record does not exist: the hook suspends while it may be in the history. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): EntityRecord<E> | undefined {
  const store = useRecordStore();
  const record = useStore(store.state, () => (id ? store.getRecord(entity, id) : undefined));
  if (id && !record && !store.history.isLoaded(entity)) suspendUntilLoaded(store, entity);
  return record;
}

/** Like `useRecords`, but returns null in place of suspending. */
export function useRecordsIfLoaded<E extends Entity>(entity: E): readonly EntityRecord<E>[] | null {
  const store = useRecordStore();
  const isLoaded = useStore(store.history.state, () => store.history.isLoaded(entity));
  return useStore(store.state, () => (isLoaded ? store.listRecords(entity) : null));
}

/** Unordered, and including team mates' shared records. Suspends until the list is complete. */
export function useRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] {
  const store = useRecordStore();
  return useRecordsIfLoaded(entity) ?? suspendUntilLoaded(store, entity);
}

/** The flights that are neither completed nor cancelled. It never suspends. */
export function useUnfinishedFlights(): readonly Flight[] {
  const store = useRecordStore();
  return useStore(store.state, () => store.listUnfinishedFlights());
}

/** Suspends only for a finished flight. */
export function useFlightChecklistRuns(flightId: string): readonly ChecklistRun[] {
  const store = useRecordStore();
  const runs = useStore(store.state, () =>
    store.hasChecklistRunsLoaded(flightId) ? store.listChecklistRuns(flightId) : null,
  );
  return runs ?? suspendUntilLoaded(store, 'checklistRun');
}

/** The identity, plan and team role as of the last sync. `useProfile` has the editable fields. */
export function useUser(): User {
  return useStore(
    useRecordStore().state,
    useShallow(state => state.account.user),
  );
}

/** Until the first pull delivers the profile record, this is built from the sign-in response. */
export function useProfile(): Profile {
  const user = useUser();
  const profile = useRecord('profile', user.id);
  return useMemo(() => profile ?? { ...profileSchema.parse(user), id: user.id }, [profile, user]);
}

export function useSaveProfile(): (patch: RecordPatch<'profile'>) => Promise<void> {
  const { store, sync } = useActiveAccount();
  return async patch => {
    const isAvailable =
      store.getRecord('profile', store.userId) !== undefined || (await sync.syncNow());
    if (!isAvailable) throw sync.status.getState().error;
    await store.updateRecord('profile', store.userId, patch);
  };
}
