import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type { Device } from '../types';
import { createConnectivity } from './connectivity';
import { createId } from './createId';
import { files } from './files';
import { getLanguage } from './language';
import { createLinks } from './links';
import { createLocationProvider } from './location';
import { MapFrame } from './MapFrame';
import { pdfMaker } from './pdfMaker';
import { PdfViewer } from './PdfViewer';
import { pickers } from './pickers';
import { createReminders } from './reminders';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';

/** Call while the bundle loads: Android delivers notification events before any UI mounts. */
export function createNativeDevice(apiUrl: string): Device {
  const storage = createAsyncStorage('vencejo');
  return {
    secureStore,
    storage,
    files,
    location: createLocationProvider(),
    pickers,
    sharing,
    pdfMaker,
    reminders: createReminders(storage),
    links: createLinks(),
    connectivity: createConnectivity(apiUrl),
    copyText: text => Clipboard.setString(text),
    createId,
    getLanguage,
    MapFrame,
    PdfViewer,
    TimePicker,
  };
}
