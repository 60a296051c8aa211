import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { Platform } from 'react-native';

/** The space catches a URI that is used as a path, or the reverse. */
export const SANDBOX_DIRECTORY = fs.mkdtempSync(`${tmpdir()}/vencejo sandbox-`);

afterAll(() => fs.rmSync(SANDBOX_DIRECTORY, { recursive: true }));

/** react-native-fs on a temporary directory, failing where its native modules do. */
export const reactNativeFs = {
  CachesDirectoryPath: `${SANDBOX_DIRECTORY}/Caches`,
  DocumentDirectoryPath: `${SANDBOX_DIRECTORY}/Documents`,
  MainBundlePath: '/private/var/containers/App Bundle/Vencejo.app',
  copyFile: (source, target) => fs.promises.copyFile(source, target, fs.constants.COPYFILE_EXCL),
  downloadFile: jest.fn(),
  exists: async path => fs.existsSync(path),
  async mkdir(path) {
    await fs.promises.mkdir(path, { recursive: true });
  },
  async moveFile(source, target) {
    if (Platform.OS === 'ios' && fs.existsSync(target)) throw new Error(`${target} already exists`);
    await fs.promises.rename(source, target);
  },
  readDir: async directory =>
    fs.readdirSync(directory).map(name => {
      const path = `${directory}/${name}`;
      return Object.assign(fs.statSync(path), { name, path });
    }),
  readFile: (path, encoding) => fs.promises.readFile(path, encoding as BufferEncoding),
  stat: jest.fn().mockImplementation(fs.promises.stat),
  unlink: path => fs.promises.rm(path, { recursive: true }),
} satisfies Partial<typeof ReactNativeFs>;

export const blobUtil = {
  fs: { readFile: fs.promises.readFile, writeFile: jest.fn(fs.promises.writeFile) },
};
