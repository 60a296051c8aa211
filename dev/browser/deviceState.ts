import type { LonLat } from '@vencejo/core';
import type {
  PurchaseResult,
  ReminderNotification,
  Unsubscribe,
} from '../../mobile/src/device/types';
import { OFFLINE_COOKIE } from '../protocol';

/** The simulated phone's state. The stand-ins, the dev panel and browser tests share it. */
export interface DeviceState {
  token: string | null;
  coordinates: LonLat;
  accuracyM: number;
  isOffline: boolean;
  isLocationDenied: boolean;
  isCameraDenied: boolean;
  isNotificationDenied: boolean;
  hasAskedForNotifications: boolean;
  purchaseOutcome: PurchaseResult['status'];
  notifications: ReminderNotification[];
  lastOpenedUrl: string | null;
}

declare global {
  interface Window {
    vencejoDevice: {
      getDeviceState: typeof getDeviceState;
      updateDeviceState: typeof updateDeviceState;
    };
  }
}

const STORAGE_KEY = 'vencejo-device';
const CHANGE_EVENTS = ['storage', 'online', 'offline'];

const DEFAULT_STATE: DeviceState = {
  token: null,
  // Paracuellos de Jarama, east of Madrid-Barajas airport.
  coordinates: [-3.5135, 40.5052],
  accuracyM: 8,
  isOffline: false,
  isLocationDenied: false,
  isCameraDenied: false,
  isNotificationDenied: false,
  hasAskedForNotifications: false,
  purchaseOutcome: 'purchased',
  notifications: [],
  lastOpenedUrl: null,
};

export function getDeviceState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateDeviceState(patch: Partial<DeviceState>): void {
  const state = { ...getDeviceState(), ...patch };
  document.cookie = `${OFFLINE_COOKIE}=${state.isOffline}; path=/; max-age=31536000`;
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  // The browser sends this event only to other windows.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToDeviceState(listener: () => void): Unsubscribe {
  CHANGE_EVENTS.forEach(name => window.addEventListener(name, listener));
  return () => CHANGE_EVENTS.forEach(name => window.removeEventListener(name, listener));
}

window.vencejoDevice = { getDeviceState, updateDeviceState };
