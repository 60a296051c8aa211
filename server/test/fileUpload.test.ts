import { BYTES_PER_MB, MAX_FILE_BYTES } from '@vencejo/core';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  buildPdfContent,
  fillStorage,
  getUsedBytes,
  PNG_CONTENT,
  postFile,
} from './support/fileRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.createAccount();
});
afterAll(() => server.stop());

function listDiskEntries() {
  return readdir(server.context.settings.FILES_DIR, { recursive: true });
}

/** Resolves once 9 MB of an unfinished body are sent, which is more than the socket buffers hold. */
async function startPartialUpload() {
  const upload = request(`${server.url}/files`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': MULTIPART_TYPE },
  });
  const closed = new Promise(resolve => upload.on('error', resolve));
  upload.write(PART_HEADER);
  await new Promise(resolve => upload.write(buildPdfContent(9 * BYTES_PER_MB), resolve));
  return {
    async abort() {
      upload.destroy();
      await closed;
    },
  };
}

test('a download returns the uploaded bytes', async () => {
  const content = buildPdfContent(3 * BYTES_PER_MB);
  const { body } = await postFile(account, content).expect(200);
  const download = await account.api
    .get(`/files/${body.storageKey}`)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  expect(content.equals(download.body)).toBe(true);
});

test.each([
  ['image/png', PNG_CONTENT],
  ['image/jpeg', Buffer.from('ffd8ffe000104a46494600010100', 'hex')],
  ['image/heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
])('%s content is recognised under a PDF name', async (mime, content) => {
  const { body } = await postFile(account, content, 'photo.pdf').expect(200);
  expect(body).toMatchObject({ mime, sizeBytes: content.length });
});

test.each([
  ['HTML', '<html><body>Licence</body></html>'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['truncated ZIP', 'PK\x03\x04\x14\0\0\0\x08\0'],
  ['empty', ''],
])('%s content is refused under a PDF name', async (_kind, text) => {
  const { body } = await postFile(account, Buffer.from(text)).expect(415);
  expect(body.error.code).toBe('unsupported_file_type');
});

test('a file of exactly 10 MB is accepted', async () => {
  await postFile(account, buildPdfContent(MAX_FILE_BYTES)).expect(200);
  expect(await getUsedBytes(account)).toBe(MAX_FILE_BYTES);
});

test.each([MAX_FILE_BYTES + 1, 3 * MAX_FILE_BYTES])(
  'a file of %d bytes is refused and leaves nothing',
  async sizeBytes => {
    const entriesBefore = await listDiskEntries();
    const { body } = await postFile(account, buildPdfContent(sizeBytes)).expect(413);
    expect(body.error).toMatchObject({ code: 'file_too_large', max: MAX_FILE_BYTES });
    expect(await listDiskEntries()).toEqual(entriesBefore);
  },
);

test('text fields beside the file are ignored', async () => {
  await postFile(account, buildPdfContent()).field('note', 'Front page').expect(200);
});

test.each<[string, () => ReturnType<typeof postFile>]>([
  ['a JSON body', () => account.api.post('/files').send({ file: 'text' })],
  ['no file', () => account.api.post('/files').field('file', 'text')],
  [
    'another field name',
    () => account.api.post('/files').attach('scan', buildPdfContent(), 'a.pdf'),
  ],
  [
    'two files',
    () => postFile(account, buildPdfContent()).attach('file', buildPdfContent(), 'b.pdf'),
  ],
  [
    'no closing boundary',
    () => account.api.post('/files').type(MULTIPART_TYPE).send(`${PART_HEADER}%PDF-1.7`),
  ],
])('a request with %s gets a 400', async (_description, sendRequest) => {
  await sendRequest().expect(400);
  expect(await getUsedBytes(account)).toBe(0);
});

test('an unfinished upload has no entry on disk that a killed server could leave', async () => {
  const entriesBefore = await listDiskEntries();
  const upload = await startPartialUpload();
  await expect.poll(listDiskEntries).toEqual(entriesBefore);
  await upload.abort();
});

test('an aborted upload uses no quota', async () => {
  const upload = await startPartialUpload();
  await upload.abort();
  await postFile(account, buildPdfContent(1024)).expect(200);
  expect(await getUsedBytes(account)).toBe(1024);
});

test('simultaneous retries of one file share a key and count once', async () => {
  const content = buildPdfContent(4096);
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => postFile(account, content).expect(200)),
  );
  expect(new Set(responses.map(({ body }) => body.storageKey)).size).toBe(1);
  expect(await getUsedBytes(account)).toBe(4096);
});

test('two users who upload the same content get separate keys', async () => {
  const content = buildPdfContent();
  const first = await postFile(account, content).expect(200);
  const second = await postFile(await server.createAccount(), content).expect(200);
  expect(second.body.storageKey).not.toBe(first.body.storageKey);
});

test('simultaneous uploads fill the Free quota exactly', async () => {
  const responses = await Promise.all(
    Array.from({ length: 7 }, () => postFile(account, buildPdfContent(MAX_FILE_BYTES))),
  );
  const quotaBytes = 50 * BYTES_PER_MB;
  const refusal = { code: 'plan_limit', limit: 'storage', max: quotaBytes, used: quotaBytes };
  expect(
    responses.filter(({ status }) => status === 413).map(({ body }) => body.error),
  ).toMatchObject([refusal, refusal]);
  expect(await getUsedBytes(account)).toBe(quotaBytes);
});

test('a retry of the upload that filled the quota succeeds', async () => {
  await fillStorage(server, account, { freeBytes: 1024 });
  const content = buildPdfContent(1024);
  await postFile(account, content).expect(200);
  await postFile(account, content).expect(200);
});
