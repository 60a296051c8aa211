import { NativeModules } from 'react-native';

const keychainModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = keychainModule;
// The library reads its native module on import.
const { secureStore } = require('../../src/device/native/secureStore');

const SERVICE = 'es.vencejo.app.session';

test.each([
  [false, null],
  [{ service: SERVICE, username: 'session', password: 'token' }, 'token'],
])('reads the keychain entry %j as %j', async (entry, expectedToken) => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(entry);
  expect(await secureStore.getToken()).toBe(expectedToken);
});

test('stores the token for this device only', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue({ service: SERVICE });
  await secureStore.setToken('token');
  expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: SERVICE,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'session',
    'token',
  );
});

test('rejects when the keychain does not store the token', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secureStore.setToken('token')).rejects.toThrow('did not store');
});

test('clears the entry that it stored', async () => {
  await secureStore.clearToken();
  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: SERVICE });
});
