import { attachmentsSchema } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import type { RecordEntry } from '../../store/entry';
import type { RecordStore } from '../../store/RecordStore';

const ATTACHMENT_ENTITIES = ['credential', 'incident'] as const;

export interface RecordAttachment {
  entity: (typeof ATTACHMENT_ENTITIES)[number];
  recordId: string;
  attachment: FileRef;
}

/** The attachments of every visible record. */
export function listRecordAttachments(store: RecordStore): RecordAttachment[] {
  return ATTACHMENT_ENTITIES.flatMap(entity =>
    store
      .listRecords(entity)
      .flatMap(record =>
        record.attachments.map(attachment => ({ entity, recordId: record.id, attachment })),
      ),
  );
}

export function findSavedAttachment(store: RecordStore, id: string): FileRef | undefined {
  return listRecordAttachments(store).find(({ attachment }) => attachment.id === id)?.attachment;
}

/** The attachments in any version of the record that discarding or reapplying local work can restore. */
export function listRestorableAttachments({ server, queue, lostEdit }: RecordEntry): FileRef[] {
  const versions = [server, ...queue, lostEdit].map(version => version?.fields);
  return [...versions, lostEdit?.deletedCopy].flatMap(fields =>
    attachmentsSchema.parse(fields?.attachments),
  );
}

export function isImageAttachment({ mime }: FileRef): boolean {
  return mime.startsWith('image/');
}
