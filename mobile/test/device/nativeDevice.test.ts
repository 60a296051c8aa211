import '../support/notifeeDouble';
import Clipboard from '@react-native-clipboard/clipboard';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeDevice } from '../../src/device/native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-blob-util', () => require('../support/fileSystemDouble').blobUtil);
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
// These libraries look up their native modules on import, and have their own adapter tests.
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {}, STORAGE_TYPE: {} }));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({ Social: {} }));
jest.mock('react-native-webview', () => ({}));

const device = createNativeDevice('https://vencejo.invalid');

test('opens the storage database that holds the records of earlier releases', async () => {
  await createAsyncStorage('vencejo').setMany({ first: '1', second: '2' });
  expect(await device.storage.getMany(['first', 'second', 'absent'])).toEqual({
    first: '1',
    second: '2',
    absent: null,
  });
});

test('copies text to the clipboard', () => {
  device.copyText('ESP87astrdge12k8');
  expect(Clipboard.setString).toHaveBeenCalledWith('ESP87astrdge12k8');
});

test('has no billing', () => {
  expect(device.billing).toBeUndefined();
});
