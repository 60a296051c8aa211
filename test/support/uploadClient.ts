import type { FileRef } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { assert, expect, onTestFinished } from 'vitest';
import { buildCredentialFields } from '../../core/test/support/records';
import { createApiClient } from '../../mobile/src/api/client';
import type { ApiClient } from '../../mobile/src/api/client';
import type { FileStorage, PickedFile } from '../../mobile/src/device/types';
import { AttachmentFiles } from '../../mobile/src/features/attachments/AttachmentFiles';
import { findSavedAttachment } from '../../mobile/src/features/attachments/recordAttachments';
import { UploadQueue } from '../../mobile/src/features/attachments/UploadQueue';
import { getUploadStatus } from '../../mobile/src/features/attachments/uploadState';
import { RecordStore } from '../../mobile/src/store/RecordStore';
import { SyncEngine } from '../../mobile/src/sync/SyncEngine';
import { buildPdfContent } from '../../server/test/support/fileRequests';
import type { TestAccount, TestServer } from '../../server/test/support/testServer';
import { createMemoryStorage } from './memoryStorage';

function createDevice() {
  const contents = new Map<string, Buffer>();
  const pickedContents = new Map<string, Buffer>();
  const files: Partial<FileStorage> = {
    exists: async path => contents.has(path),
    remove: async path => void contents.delete(path),
    listFiles: async directory =>
      [...contents].map(([path, content]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: content.length,
      })),
    copyPickedFile: async ({ uri }, path) => void contents.set(path, pickedContents.get(uri)!),
    async createUploadBody(path, { name }) {
      const body = new FormData();
      body.append('file', new File([new Uint8Array(contents.get(path)!)], name));
      return body;
    },
    async downloadFile(url, headers, path) {
      const response = await fetch(url, { headers });
      assert(response.ok);
      contents.set(path, Buffer.from(await response.arrayBuffer()));
    },
  };
  return {
    contents,
    pickedContents,
    files: files as FileStorage,
    storage: createMemoryStorage(),
    createId: randomUUID,
  };
}

/** `fault` names the half of each upload's exchange that is lost. */
function interceptUploads({ http }: ApiClient) {
  const network = { uploadCount: 0, fault: null as 'request' | 'response' | null };
  http.interceptors.request.use(config => {
    if (config.url !== '/files') return config;
    network.uploadCount += 1;
    if (network.fault === 'request') throw new Error('The request was lost');
    return config;
  });
  http.interceptors.response.use(response => {
    if (response.config.url === '/files' && network.fault === 'response')
      throw new Error('The response was lost');
    return response;
  });
  return network;
}

/** The phone's store, sync and upload queue. Passing an earlier client's `device` simulates a restart. */
export async function openUploadClient(
  server: Pick<TestServer, 'url'>,
  { token, user }: TestAccount,
  device = createDevice(),
) {
  const api = createApiClient({ baseUrl: server.url, token });
  const store = await RecordStore.open(device, user);
  const engine = new SyncEngine(api, store);
  const files = new AttachmentFiles(device, api, store);
  const queue = new UploadQueue({ api, store, files, storage: device.storage });
  onTestFinished(() => queue.pause());

  async function importContent(content: Buffer, overrides: Partial<PickedFile> = {}) {
    const uri = randomUUID();
    device.pickedContents.set(uri, content);
    const result = await files.importFile({
      uri,
      name: 'licence.pdf',
      mime: 'application/pdf',
      sizeBytes: content.length,
      ...overrides,
    });
    device.pickedContents.delete(uri);
    return result;
  }

  return {
    device,
    store,
    files,
    queue,
    importContent,
    network: interceptUploads(api),
    getStatus: ({ id }: FileRef) =>
      getUploadStatus(findSavedAttachment(store, id), queue.state.getState()),

    async saveAttachment(content: Buffer = buildPdfContent()) {
      const result = await importContent(content);
      assert('attachment' in result);
      await store.createRecord(
        'credential',
        buildCredentialFields({ attachments: [result.attachment] }),
      );
      return result.attachment;
    },

    /** Syncs, then runs the tasks that `AttachmentsProvider` runs after a sync. */
    async sync() {
      expect(await engine.syncNow()).toBe(true);
      await Promise.all([
        queue.retryUploadsWithinQuota(),
        files.prefetchCredentialFiles(),
        files.removeUnusedCopies(),
      ]);
    },
  };
}

export type UploadClient = Awaited<ReturnType<typeof openUploadClient>>;
