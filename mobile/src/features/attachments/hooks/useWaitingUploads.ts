import { useStore } from 'zustand';
import { useRecordStore } from '../../../store';
import { useUploadQueue } from '../AttachmentsProvider';
import { listRecordAttachments } from '../recordAttachments';
import type { RecordAttachment } from '../recordAttachments';

/** The saved attachments whose file is on this phone and not yet on the server. */
export function useWaitingUploads(): RecordAttachment[] {
  const store = useRecordStore();
  const remoteIds = useStore(useUploadQueue().state, state => state.remoteIds);
  useStore(store.state);
  return listRecordAttachments(store).filter(
    ({ attachment }) => attachment.storageKey === null && !remoteIds.includes(attachment.id),
  );
}
