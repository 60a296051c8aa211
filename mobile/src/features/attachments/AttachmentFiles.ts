import { fileRefSchema, MAX_FILE_BYTES } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import type { ApiClient } from '../../api/client';
import { getFileUrl } from '../../api/files';
import type { Device, PickedFile } from '../../device/types';
import { getAttachmentsDirectory } from '../../store/accountStorage';
import type { RecordStore } from '../../store/RecordStore';
import { listRecordAttachments, listRestorableAttachments } from './recordAttachments';

export type ImportRejection = 'tooLarge' | 'empty' | 'unsupportedType' | 'copyFailed';

/** The types that pickers report when they do not know one. The server judges the content. */
const UNKNOWN_MIME_TYPES = ['', 'application/octet-stream'];

function isPlausibleMime(mime: string): boolean {
  if (mime.startsWith('image/')) return mime !== 'image/svg+xml';
  return mime === 'application/pdf' || UNKNOWN_MIME_TYPES.includes(mime);
}

/** The phone's copies of one account's attachments. */
export class AttachmentFiles {
  private readonly directory: string;
  /** Imported in this session. An open form may hold them before any record does. */
  private readonly importedIds = new Set<string>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(
    private readonly device: Pick<Device, 'files' | 'createId'>,
    private readonly api: ApiClient,
    private readonly store: RecordStore,
  ) {
    this.directory = getAttachmentsDirectory(store.userId);
  }

  /** Copies a picked file into the app's storage, where the system cannot purge it. */
  async importFile(
    file: PickedFile,
  ): Promise<{ attachment: FileRef } | { rejection: ImportRejection }> {
    if (!isPlausibleMime(file.mime)) return { rejection: 'unsupportedType' };
    if (file.sizeBytes > MAX_FILE_BYTES) return { rejection: 'tooLarge' };
    const id = this.device.createId();
    this.importedIds.add(id);

    const sizeBytes = await this.copyAndMeasure(file, id).catch(() => null);
    if (sizeBytes && sizeBytes <= MAX_FILE_BYTES) {
      const name = fileRefSchema.shape.name.catch('').parse(file.name);
      return {
        attachment: {
          id,
          name,
          mime: file.mime,
          sizeBytes,
          storageKey: null,
          uploadState: 'queued',
        },
      };
    }
    await this.device.files.remove(this.getPath(id));
    if (sizeBytes === null) return { rejection: 'copyFailed' };
    return { rejection: sizeBytes === 0 ? 'empty' : 'tooLarge' };
  }

  hasLocalCopy({ id }: FileRef): Promise<boolean> {
    return this.device.files.exists(this.getPath(id));
  }

  /** The part is named by id: the server ignores names, and Android rejects non-ASCII part headers. */
  createUploadBody({ id }: FileRef): Promise<FormData> {
    return this.device.files.createUploadBody(this.getPath(id), {
      name: id,
      mime: 'application/octet-stream',
    });
  }

  /** Resolves to the attachment's path in `Device.files`, downloading it first if necessary. */
  async ensureLocalPath(attachment: FileRef): Promise<string> {
    const { id } = attachment;
    const download =
      this.downloads.get(id) ??
      this.downloadIfMissing(attachment).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    await download;
    return this.getPath(id);
  }

  /** Licences must open in the field with no signal. A failed download is repeated by the next call. */
  async prefetchCredentialFiles(): Promise<void> {
    const attachments = this.store
      .listRecords('credential')
      .flatMap(credential => credential.attachments);
    await Promise.allSettled(attachments.map(attachment => this.ensureLocalPath(attachment)));
  }

  /**
   * Removes the copies that nothing refers to. Call it only after a complete pull: until then a
   * record whose file was never uploaded may be missing from the store.
   */
  async removeUnusedCopies(): Promise<void> {
    const copies = await this.device.files.listFiles(this.directory);
    const savedIds = new Set(
      listRecordAttachments(this.store).map(({ attachment }) => attachment.id),
    );
    savedIds.forEach(id => this.importedIds.delete(id));
    const restorable = this.store.state
      .getState()
      .unsyncedEntries.flatMap(listRestorableAttachments);
    const usedIds = new Set([...savedIds, ...this.importedIds, ...restorable.map(({ id }) => id)]);
    for (const { name } of copies) {
      if (!usedIds.has(name)) await this.device.files.remove(this.getPath(name));
    }
  }

  /** Pickers do not always know a file's size, so the copy is measured. */
  private async copyAndMeasure(file: PickedFile, id: string): Promise<number | null> {
    await this.device.files.copyPickedFile(file, this.getPath(id));
    const copies = await this.device.files.listFiles(this.directory);
    return copies.find(({ name }) => name === id)?.sizeBytes ?? null;
  }

  private async downloadIfMissing(attachment: FileRef): Promise<void> {
    if (await this.hasLocalCopy(attachment)) return;
    const { id, storageKey } = attachment;
    if (!storageKey) throw new Error(`Attachment ${id} has neither a local copy nor a storageKey`);
    await this.device.files.downloadFile(
      getFileUrl(this.api, storageKey),
      this.api.authHeaders,
      this.getPath(id),
    );
  }

  private getPath(id: string): string {
    return `${this.directory}/${id}`;
  }
}
