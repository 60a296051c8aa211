import { PLAN_LIMITS } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import { randomBytes, randomUUID } from 'node:crypto';
import { files } from '../../src/db/schema/files';
import type { TestAccount, TestServer } from './testServer';

/** A 1 × 1 image. */
export const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Unique content with a PDF signature. */
export function buildPdfContent(sizeBytes = 1024) {
  const content = randomBytes(sizeBytes);
  content.write('%PDF-1.7\n');
  return content;
}

export function postFile(account: TestAccount, content: Buffer, fileName = 'licence.pdf') {
  return account.api.post('/files').attach('file', content, fileName);
}

/** Uploads `content` and returns a reference to put in a record's `attachments`. */
export async function uploadAttachment(
  account: TestAccount,
  content: Buffer = buildPdfContent(),
): Promise<FileRef> {
  const { body } = await postFile(account, content).expect(200);
  return { ...body, id: randomUUID(), name: 'licence.pdf', uploadState: 'done' };
}

export async function getUsedBytes(account: TestAccount): Promise<number> {
  return (await account.api.get('/account').expect(200)).body.usage.used.storage;
}

/** Adds a file row, with no content, that leaves `freeBytes` of the account's quota. */
export async function fillStorage(
  server: TestServer,
  account: TestAccount,
  { freeBytes }: { freeBytes: number },
) {
  await server.db.insert(files).values({
    storageKey: randomUUID(),
    ownerId: account.user.id,
    sha256: randomUUID(),
    mime: 'application/pdf',
    sizeBytes: PLAN_LIMITS[account.user.plan].storage! - (await getUsedBytes(account)) - freeBytes,
    uploadedAt: server.clock.getNow(),
  });
}
