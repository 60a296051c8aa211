import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../types';
import { removeIfExists, TemporaryDirectories, toFilePath, toFileUri } from './fileSystem';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/data`;
const CONNECTION_TIMEOUT_MS = 15_000;

/** Beside the root, not in the cache, so that moving a file out of it is a rename. */
const stagingDirectories = new TemporaryDirectories(`${DocumentDirectoryPath}/staging`);
const mutex = new Mutex();

/** Serialises access, so that no reader runs between the two steps of a replacement on iOS. */
function accessPath<Result>(
  path: string,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(() => operation(`${ROOT_DIRECTORY}/${path}`));
}

async function replaceFile(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  // Android renames over an existing file; iOS rejects.
  if (Platform.OS === 'ios') await removeIfExists(targetPath);
  await moveFile(sourcePath, targetPath);
}

async function writeAtomically(
  path: string,
  writeStagedFile: (stagedPath: string) => Promise<void>,
): Promise<void> {
  const directory = await stagingDirectories.createDirectory();
  const stagedPath = `${directory}/file`;
  try {
    await writeStagedFile(stagedPath);
    await accessPath(path, targetPath => replaceFile(stagedPath, targetPath));
  } finally {
    await removeIfExists(directory);
  }
}

function getUri(path: string): Promise<string> {
  return accessPath(path, async absolutePath => {
    // Otherwise an upload of a missing file fails like a lost connection.
    if (!(await exists(absolutePath))) throw new Error(`File ${path} does not exist`);
    return toFileUri(absolutePath);
  });
}

/**
 * Text goes through blob-util, which converts UTF-8 natively. react-native-fs converts it in
 * JavaScript, which would block the UI on megabytes of airspace.
 */
export const files: FileStorage = {
  readText: path =>
    accessPath<string | null>(path, async absolutePath =>
      (await exists(absolutePath)) ? BlobUtil.fs.readFile(absolutePath, 'utf8') : null,
    ),
  writeText: (path, text) =>
    writeAtomically(path, stagedPath => BlobUtil.fs.writeFile(stagedPath, text, 'utf8')),
  exists: path => accessPath(path, exists),
  listFiles: directory =>
    accessPath(directory, async absolutePath => {
      const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({ name, sizeBytes: size }));
    }),
  remove: path => accessPath(path, removeIfExists),
  copyPickedFile: (file, path) =>
    writeAtomically(path, stagedPath => copyFile(toFilePath(file.uri), stagedPath)),
  readPickedFile: async file =>
    new Uint8Array(Buffer.from(await readFile(toFilePath(file.uri), 'base64'), 'base64')),
  getUri,
  readBase64: path => accessPath(path, absolutePath => readFile(absolutePath, 'base64')),
  async createUploadBody(path, { name, mime }) {
    const body = new FormData();
    // React Native streams the part from its URI.
    body.append('file', { uri: await getUri(path), name, type: mime });
    return body;
  },
  downloadFile: (url, headers, path) =>
    writeAtomically(path, async stagedPath => {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: stagedPath,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) throw new Error(`GET ${url} returned HTTP ${statusCode}`);
    }),
};
