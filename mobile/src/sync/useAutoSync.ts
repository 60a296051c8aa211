import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ActiveAccount } from '../session/SessionManager';

const EDIT_DEBOUNCE_MS = 300;
const POLL_INTERVAL_MS = 60_000;

/** Syncs on start, after an edit, on reconnecting, on returning to the app, and once a minute. */
export function useAutoSync({ store, sync }: ActiveAccount): void {
  useEffect(() => {
    function syncIfOnline(): void {
      if (onlineManager.isOnline()) void sync.syncNow();
    }

    let editTimer: ReturnType<typeof setTimeout> | undefined;
    function scheduleSync(): void {
      clearTimeout(editTimer);
      editTimer = setTimeout(() => sync.hasSendableChanges() && syncIfOnline(), EDIT_DEBOUNCE_MS);
    }

    const pollTimer = setInterval(
      () => focusManager.isFocused() && syncIfOnline(),
      POLL_INTERVAL_MS,
    );
    const subscriptions = [
      store.state.subscribe((state, previousState) => {
        if (state.lastSequence !== previousState.lastSequence) scheduleSync();
      }),
      onlineManager.subscribe(syncIfOnline),
      focusManager.subscribe(syncIfOnline),
    ];
    syncIfOnline();
    return () => {
      clearTimeout(editTimer);
      clearInterval(pollTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [store, sync]);
}
