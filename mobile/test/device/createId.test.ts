import { NativeModules } from 'react-native';

test("creates a UUID from the system's random bytes when, as on Hermes, crypto is undefined", () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  // Without this flag of the New Architecture, the polyfill assumes a remote debugger.
  Object.assign(globalThis, { RN$Bridgeless: true });
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount: number) => Buffer.alloc(byteCount, 0x11).toString('base64'),
  };
  const { createId } = require('../../src/device/native/createId');

  expect(createId()).toBe('11111111-1111-4111-9111-111111111111');
});
