import { profileSchema } from '@vencejo/core';
import type { Entity, EntityRecord, Profile, User } from '@vencejo/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useActiveAccount } from '../session/contexts';
import type { RecordPatch, RecordStore } from './RecordStore';

/** For writes, and for reads that need no re-render. */
export function useRecordStore(): RecordStore {
  return useActiveAccount().store;
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): EntityRecord<E> | undefined {
  const store = useRecordStore();
  return useStore(store.state, () => (id ? store.getRecord(entity, id) : undefined));
}

/** Unordered, and including the records that team mates share with this account. */
export function useRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] {
  const store = useRecordStore();
  return useStore(store.state, () => store.listRecords(entity));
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
