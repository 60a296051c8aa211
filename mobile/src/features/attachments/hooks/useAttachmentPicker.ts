import { MAX_FILE_BYTES } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import type { Pickers, PickResult } from '../../../device';
import { useFormatter } from '../../../i18n';
import { useRecordStore } from '../../../store';
import { useLimitGate } from '../../plans';
import { useAttachmentFiles } from '../AttachmentsProvider';
import { findSavedAttachment } from '../recordAttachments';

export type AttachmentSource = 'camera' | 'photos' | 'files';

interface PickFailure {
  message: string;
  isPermissionDenied?: boolean;
}

interface AttachmentPicker {
  /** Why the latest pick added nothing. */
  failure: PickFailure | null;
  /** Resolves to null if there is nothing to add. `siblings` are the form's other attachments. */
  pickAttachment(source: AttachmentSource, siblings: FileRef[]): Promise<FileRef | null>;
}

function openPicker(pickers: Pickers, source: AttachmentSource): Promise<PickResult> {
  if (source === 'files') return pickers.pickDocument('attachment');
  return source === 'camera' ? pickers.takePhoto() : pickers.pickPhoto();
}

export function useAttachmentPicker(): AttachmentPicker {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pickers } = useDevice();
  const store = useRecordStore();
  const files = useAttachmentFiles();
  const { ensureAllowance } = useLimitGate();
  const [failure, setFailure] = useState<PickFailure | null>(null);

  async function importFromSource(source: AttachmentSource): Promise<FileRef | null> {
    const pick = await openPicker(pickers, source);
    if (pick.status === 'picked') {
      const result = await files.importFile(pick.file);
      if ('attachment' in result) return result.attachment;
      const values = { name: pick.file.name, size: formatter.formatBytes(MAX_FILE_BYTES) };
      setFailure({ message: t(`attachments.rejections.${result.rejection}`, values) });
    } else if (pick.status !== 'cancelled') {
      setFailure({
        message: t(`attachments.${pick.status}.${source}`),
        isPermissionDenied: pick.status === 'denied',
      });
    }
    return null;
  }

  async function pickAttachment(
    source: AttachmentSource,
    siblings: FileRef[],
  ): Promise<FileRef | null> {
    setFailure(null);
    const attachment = await importFromSource(source);
    if (!attachment) return null;
    const unsavedBytes = [...siblings, attachment]
      .filter(({ id }) => !findSavedAttachment(store, id))
      .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    // A photo cannot always be taken again, so without an upgrade it is kept and waits for room.
    await ensureAllowance('storage', unsavedBytes);
    return attachment;
  }

  return { failure, pickAttachment };
}
