import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { App } from '../../mobile/App';
import type { Device } from '../../mobile/src/device';
import { createLocalBilling } from '../billing/localBilling';
import { files } from './device/files';
import { links } from './device/links';
import { MapFrame } from './device/MapFrame';
import { pdfMaker, PdfViewer } from './device/pdf';
import { pickers } from './device/pickers';
import { reminders } from './device/reminders';
import { sharing } from './device/sharing';
import { TimePicker } from './device/TimePicker';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './deviceState';

const storage = createAsyncStorage('vencejo');

const device: Device = {
  storage,
  files,
  pickers,
  sharing,
  pdfMaker,
  reminders,
  links,
  MapFrame,
  PdfViewer,
  TimePicker,
  secureStore: {
    getToken: async () => getDeviceState().token,
    setToken: async token => updateDeviceState({ token }),
    clearToken: async () => updateDeviceState({ token: null }),
  },
  location: {
    async getCurrentLocation() {
      const { isLocationDenied, coordinates, accuracyM } = getDeviceState();
      return isLocationDenied
        ? { status: 'denied' }
        : { status: 'located', coordinates, accuracyM };
    },
  },
  connectivity: {
    subscribe(listener) {
      const reportState = (): void => listener(navigator.onLine && !getDeviceState().isOffline);
      reportState();
      return subscribeToDeviceState(reportState);
    },
  },
  copyText: text => void navigator.clipboard.writeText(text),
  createId: () => crypto.randomUUID(),
  getLanguage: () => (navigator.language.startsWith('es') ? 'es' : 'en'),
  billing: createLocalBilling(storage, () => getDeviceState().purchaseOutcome),
};

export function BrowserApp(): ReactNode {
  return <App device={device} apiUrl={`${location.origin}/api`} />;
}
