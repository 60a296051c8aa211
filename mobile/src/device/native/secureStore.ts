import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../types';

const SERVICE = 'es.vencejo.app.session';

export const secureStore: SecureStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain did not store the session token');
  },
  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
