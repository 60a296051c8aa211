import { MAX_FILE_BYTES, MS_PER_MINUTE } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { users } from '../../server/src/db/schema/users';
import { buildPdfContent, fillStorage, getUsedBytes } from '../../server/test/support/fileRequests';
import { startTestServer } from '../../server/test/support/testServer';
import type { TestAccount, TestServer } from '../../server/test/support/testServer';
import { openUploadClient } from '../support/uploadClient';
import type { UploadClient } from '../support/uploadClient';

let server: TestServer;
let account: TestAccount;
let client: UploadClient;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.createAccount();
  client = await openUploadClient(server, account);
});
afterEach(() => void vi.useRealTimers());
afterAll(() => server.stop());

/** Moves only the clock, so that the queue runs when the test says so. */
async function processAfter(delayMs: number) {
  vi.setSystemTime(Date.now() + delayMs);
  await client.queue.processQueue();
}

async function saveFailedAttachment() {
  const attachment = await client.saveAttachment();
  client.network.fault = 'request';
  await client.queue.resume();
  for (let runCount = 0; runCount < 5; runCount++) await processAfter(MS_PER_MINUTE);
  client.network.fault = null;
  return attachment;
}

describe('queue', () => {
  test('a saved attachment uploads after the picked file is gone', async () => {
    const attachment = await client.saveAttachment();
    await client.queue.resume();
    expect(client.getStatus(attachment)).toBe('done');
  });

  test('a failing upload is retried three times and then marked as failed', async () => {
    const attachment = await saveFailedAttachment();
    expect(client.network.uploadCount).toBe(4);
    expect(client.getStatus(attachment)).toBe('failed');
  });

  test('each retry waits longer than the one before', async () => {
    vi.setSystemTime(Date.now());
    await client.saveAttachment();
    client.network.fault = 'request';
    await client.queue.resume();
    const uploadCounts = [];
    for (const delayMs of [1999, 1, 5999, 1, 17_999, 1]) {
      await processAfter(delayMs);
      uploadCounts.push(client.network.uploadCount);
    }
    expect(uploadCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('an upload whose response was lost is retried automatically and counts once', async () => {
    const attachment = await client.saveAttachment();
    client.network.fault = 'response';
    await client.queue.resume();
    client.network.fault = null;
    await expect.poll(() => client.getStatus(attachment), { timeout: 20_000 }).toBe('done');
    expect(await getUsedBytes(account)).toBe(attachment.sizeBytes);
  });

  test('a manual retry uploads a failed attachment', async () => {
    const attachment = await saveFailedAttachment();
    await client.queue.retryUpload(attachment.id);
    expect(client.getStatus(attachment)).toBe('done');
  });

  test('going offline during an upload spends no retry', async () => {
    await client.saveAttachment();
    client.queue.state.subscribe(({ activeId }) => activeId && client.queue.pause());
    await client.queue.resume();
    await processAfter(MS_PER_MINUTE);
    expect(client.queue.state.getState().failures).toEqual({});
    expect(await getUsedBytes(account)).toBe(0);
  });

  test('a queued upload survives a restart', async () => {
    const attachment = await client.saveAttachment();
    const restarted = await openUploadClient(server, account, client.device);
    await restarted.queue.resume();
    expect(restarted.getStatus(attachment)).toBe('done');
  });

  test('a failed upload is still failed after a restart', async () => {
    const attachment = await saveFailedAttachment();
    const restarted = await openUploadClient(server, account, client.device);
    await restarted.queue.resume();
    expect(restarted.getStatus(attachment)).toBe('failed');
  });

  test('content that the server refuses is not retried', async () => {
    const attachment = await client.saveAttachment(Buffer.from('Not a PDF'));
    await client.queue.resume();
    await processAfter(MS_PER_MINUTE);
    expect(client.network.uploadCount).toBe(1);
    expect(client.getStatus(attachment)).toBe('rejected');
  });

  test('an upload over the quota waits and completes after an upgrade', async () => {
    await fillStorage(server, account, { freeBytes: 0 });
    const attachment = await client.saveAttachment();
    await client.queue.resume();
    await client.sync();
    expect(client.network.uploadCount).toBe(1);
    expect(client.getStatus(attachment)).toBe('storageFull');

    await server.db.update(users).set({ plan: 'pro' }).where(eq(users.id, account.user.id));
    await client.sync();
    expect(client.getStatus(attachment)).toBe('done');
  });

  test('a phone that lacks the file neither uploads it nor marks it as failed', async () => {
    const attachment = await client.saveAttachment();
    await client.sync();
    const other = await openUploadClient(server, account);
    await other.sync();
    await other.queue.resume();
    expect(other.network.uploadCount).toBe(0);
    expect(other.getStatus(attachment)).toBe('remote');
  });
});

describe('local copies', () => {
  test.each([
    ['tooLarge', buildPdfContent(MAX_FILE_BYTES + 1), 'application/pdf'],
    ['empty', Buffer.alloc(0), 'application/pdf'],
    ['unsupportedType', Buffer.from('Text'), 'text/plain'],
  ])(
    'a picked file is rejected as %s even when its size is unknown',
    async (rejection, content, mime) => {
      expect(await client.importContent(content, { mime, sizeBytes: 0 })).toEqual({ rejection });
      expect(client.device.contents.size).toBe(0);
    },
  );

  test('a second phone downloads credential files without opening them', async () => {
    const content = buildPdfContent();
    await client.saveAttachment(content);
    await client.queue.resume();
    await client.sync();
    const other = await openUploadClient(server, account);
    await other.sync();
    expect([...other.device.contents.values()]).toEqual([content]);
  });

  test('the copy is removed with its record', async () => {
    const attachment = await client.saveAttachment();
    await client.sync();
    await client.store.deleteRecord(client.store.listRecords('credential')[0]!.id);
    await client.sync();
    expect(await client.files.hasLocalCopy(attachment)).toBe(false);
  });

  test('the copy that only an open form holds is kept', async () => {
    await client.importContent(buildPdfContent());
    await client.sync();
    expect(client.device.contents.size).toBe(1);
  });

  test('the copy that only a lost edit holds is kept', async () => {
    const attachment = await client.saveAttachment();
    const credentialId = client.store.listRecords('credential')[0]!.id;
    await client.sync();
    const other = await openUploadClient(server, account);
    await other.sync();
    await other.store.deleteRecord(credentialId);
    await other.sync();

    await client.store.updateRecord('credential', credentialId, { issuer: 'EASA' });
    await client.sync();
    expect(client.store.listRecords('credential')).toEqual([]);
    expect(await client.files.hasLocalCopy(attachment)).toBe(true);
  });
});
