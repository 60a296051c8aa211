import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { files } from '../../src/device/native/files';
import { blobUtil, reactNativeFs, SANDBOX_DIRECTORY } from '../support/fileSystemDouble';
import { PLATFORMS, setPlatform } from '../support/platform';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-blob-util', () => require('../support/fileSystemDouble').blobUtil);

const BYTES = Uint8Array.from([0, 127, 128, 255]);
const FILE_URL = 'https://vencejo.invalid/files/key';

function createPickedFile() {
  const path = `${SANDBOX_DIRECTORY}/póliza 100% #1.pdf`;
  fs.writeFileSync(path, BYTES);
  return {
    uri: pathToFileURL(path).href,
    name: 'póliza.pdf',
    mime: 'application/pdf',
    sizeBytes: 4,
  };
}

function mockDownload(statusCode: number, body: string) {
  reactNativeFs.downloadFile.mockImplementationOnce(({ toFile }) => {
    fs.writeFileSync(toFile, body);
    return {
      jobId: 1,
      promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: body.length }),
    };
  });
}

describe.each(PLATFORMS)('files on %s', platform => {
  beforeEach(async () => {
    setPlatform(platform);
    await files.remove('account/');
  });

  test('writes text into a new directory and reads it back', async () => {
    await files.writeText('account/airspace/cell.json', 'Doñana');
    expect(await files.readText('account/airspace/cell.json')).toBe('Doñana');
  });

  test('treats missing paths as empty', async () => {
    expect(await files.readText('account/missing')).toBeNull();
    expect(await files.listFiles('account/missing')).toEqual([]);
    await expect(files.remove('account/missing')).resolves.toBeUndefined();
  });

  test('gives a concurrent reader only the old or the new text', async () => {
    await files.writeText('account/cell', 'old');
    const observedTexts = new Set<string | null>();
    const write = files.writeText('account/cell', 'new');
    while (!observedTexts.has('new') && !observedTexts.has(null))
      observedTexts.add(await files.readText('account/cell'));
    await write;
    expect([...observedTexts]).toEqual(['old', 'new']);
  });

  test('keeps the old text when a write fails halfway', async () => {
    await files.writeText('account/cell', 'old');
    blobUtil.fs.writeFile.mockImplementationOnce(async path => {
      fs.writeFileSync(path, 'ne');
      throw new Error('ENOSPC');
    });
    await expect(files.writeText('account/cell', 'new')).rejects.toThrow('ENOSPC');
    expect(await files.readText('account/cell')).toBe('old');
    expect(fs.readdirSync(`${reactNativeFs.DocumentDirectoryPath}/staging`)).toEqual([]);
  });

  test('lists files but not subdirectories', async () => {
    await files.writeText('account/cell', '12345');
    await files.writeText('account/nested/cell', '');
    expect(await files.listFiles('account')).toEqual([{ name: 'cell', sizeBytes: 5 }]);
  });

  test('reads the bytes of a picked file whose URI is percent-encoded', async () => {
    expect(await files.readPickedFile(createPickedFile())).toEqual(BYTES);
  });

  test('keeps a copy of a picked file', async () => {
    await files.copyPickedFile(createPickedFile(), 'account/copy');
    expect(await files.readBase64('account/copy')).toBe('AH+A/w==');
    expect(fs.existsSync(fileURLToPath(await files.getUri('account/copy')))).toBe(true);
  });

  test('stores an authenticated download and keeps it out of the HTTP cache', async () => {
    const headers = { Authorization: 'Bearer token' };
    mockDownload(200, 'content');
    await files.downloadFile(FILE_URL, headers, 'account/download');
    expect(await files.readText('account/download')).toBe('content');
    expect(reactNativeFs.downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fromUrl: FILE_URL, headers, cacheable: false }),
    );
  });

  test('stores nothing when a download returns an error status', async () => {
    mockDownload(404, 'Not found');
    await expect(files.downloadFile(FILE_URL, {}, 'account/download')).rejects.toThrow('HTTP 404');
    expect(await files.exists('account/download')).toBe(false);
  });
});
