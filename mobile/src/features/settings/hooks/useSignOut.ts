import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../feedback';
import { useActiveAccount, useSessionManager } from '../../../session';
import type { RecordStore } from '../../../store';
import { listQueuedUploads } from '../../plans';
import type { UnsentWorkChoice } from '../components/UnsentWorkSheet';

/** Sign-out waits no longer than this for the last sync. */
const SYNC_TIMEOUT_MS = 8000;

function hasUnsentWork(store: RecordStore): boolean {
  return store.state.getState().unsyncedEntries.length > 0 || listQueuedUploads(store).length > 0;
}

export function useSignOut(): {
  startSignOut(): Promise<void>;
  /** Set while the pilot decides what happens to work that the last sync did not send. */
  unsentWorkChoice: UnsentWorkChoice | null;
} {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const sessionManager = useSessionManager();
  const [isChoosing, setIsChoosing] = useState(false);

  async function startSignOut(): Promise<void> {
    await Promise.race([
      account.sync.syncNow(),
      new Promise<void>(resolve => setTimeout(resolve, SYNC_TIMEOUT_MS)),
    ]);
    if (hasUnsentWork(account.store)) return setIsChoosing(true);
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await keepAndSignOut();
  }

  function keepAndSignOut(): Promise<void> {
    return sessionManager.signOut(account, { discardLocalWork: false });
  }

  async function discardAndSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      isDestructive: true,
      title: t('settings.unsent.discardTitle'),
      message: t('settings.unsent.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) await sessionManager.signOut(account, { discardLocalWork: true });
  }

  return {
    startSignOut,
    unsentWorkChoice: isChoosing
      ? {
          onKeep: keepAndSignOut,
          onDiscard: discardAndSignOut,
          onClose: () => setIsChoosing(false),
        }
      : null,
  };
}
