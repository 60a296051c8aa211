import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import type { Device, FileStorage, SecureStore } from '../../src/device';

async function rejectUnsupportedCall(): Promise<never> {
  throw new Error('The in-memory device does not implement this method');
}

function createMemorySecureStore(): SecureStore {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: token => storage.setItem('token', token),
    clearToken: () => storage.removeItem('token'),
  };
}

function createEmptyFileStorage(): FileStorage {
  return {
    readText: async () => null,
    exists: async () => false,
    listFiles: async () => [],
    remove: async () => undefined,
    writeText: rejectUnsupportedCall,
    copyPickedFile: rejectUnsupportedCall,
    readPickedFile: rejectUnsupportedCall,
    getUri: rejectUnsupportedCall,
    readBase64: rejectUnsupportedCall,
    createUploadBody: rejectUnsupportedCall,
    downloadFile: rejectUnsupportedCall,
  };
}

/** An offline phone in English with no files. */
export function createMemoryDevice(): Device {
  return {
    secureStore: createMemorySecureStore(),
    storage: createMemoryStorage(),
    files: createEmptyFileStorage(),
    location: { getCurrentLocation: async () => ({ status: 'unavailable' }) },
    pickers: {
      takePhoto: rejectUnsupportedCall,
      pickPhoto: rejectUnsupportedCall,
      pickDocument: rejectUnsupportedCall,
    },
    sharing: { sharePdf: rejectUnsupportedCall },
    pdfMaker: { createPdf: rejectUnsupportedCall },
    reminders: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getPendingIds: async () => [],
      scheduleNotification: async () => undefined,
      cancelNotifications: async () => undefined,
      cancelAllNotifications: async () => undefined,
    },
    links: {
      openUrl: rejectUnsupportedCall,
      openSystemSettings: rejectUnsupportedCall,
      getInitialUrl: async () => null,
      subscribe: () => () => undefined,
    },
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => undefined;
      },
    },
    copyText: () => undefined,
    createId: randomUUID,
    getLanguage: () => 'en',
    MapFrame: () => null,
    PdfViewer: () => null,
    TimePicker: () => null,
  };
}
