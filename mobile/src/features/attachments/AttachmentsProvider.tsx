import { createContext, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device';
import { useIsOnline } from '../../hooks';
import { useActiveAccount } from '../../session';
import { useRecords } from '../../store';
import { AttachmentFiles } from './AttachmentFiles';
import { UploadQueue } from './UploadQueue';

interface AttachmentServices {
  files: AttachmentFiles;
  queue: UploadQueue;
}

const AttachmentsContext = createContext<AttachmentServices | null>(null);

function useAttachmentServices(): AttachmentServices {
  const services = useContext(AttachmentsContext);
  if (!services) throw new Error('useAttachmentServices was called outside AttachmentsProvider');
  return services;
}

export function useAttachmentFiles(): AttachmentFiles {
  return useAttachmentServices().files;
}

export function useUploadQueue(): UploadQueue {
  return useAttachmentServices().queue;
}

function useBackgroundTransfers({ files, queue }: AttachmentServices): void {
  const lastSyncedAtMs = useStore(useActiveAccount().sync.status, status => status.lastSyncedAtMs);
  const isOnline = useIsOnline();
  const credentials = useRecords('credential');
  const incidents = useRecords('incident');

  useEffect(() => {
    if (isOnline) void queue.resume();
    return () => queue.pause();
  }, [queue, isOnline]);

  useEffect(() => void queue.processQueue(), [queue, credentials, incidents]);

  useEffect(() => {
    if (lastSyncedAtMs === null) return;
    void queue.retryUploadsWithinQuota();
    void files.prefetchCredentialFiles();
    void files.removeUnusedCopies();
  }, [files, queue, lastSyncedAtMs]);
}

/** Runs the signed-in account's uploads and maintains its local copies. */
export function AttachmentsProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const { api, store } = useActiveAccount();
  const [services] = useState(() => {
    const files = new AttachmentFiles(device, api, store);
    return { files, queue: new UploadQueue({ api, store, files, storage: device.storage }) };
  });
  useBackgroundTransfers(services);
  return <AttachmentsContext value={services}>{children}</AttachmentsContext>;
}
