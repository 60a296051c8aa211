import type { LonLat } from '@vencejo/core';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceFix } from '../../../../map/shared/messages';
import { useDevice } from '../../../device';
import type { LocationResult } from '../../../device';
import { requestConfirmation, showToast } from '../../../feedback';

export interface DeviceLocation {
  status: LocationResult['status'] | 'idle' | 'locating';
  fix: DeviceFix | null;
  requestLocation(): Promise<LocationResult>;
  /** For a request by the pilot: calls `onLocated`, or tells them why it cannot. */
  locateDevice(onLocated: (position: LonLat) => void): Promise<void>;
}

export function useDeviceLocation(): DeviceLocation {
  const { t } = useTranslation();
  const { location, links } = useDevice();
  const [status, setStatus] = useState<DeviceLocation['status']>('idle');
  const [fix, setFix] = useState<DeviceFix | null>(null);

  async function requestLocation(): Promise<LocationResult> {
    setStatus('locating');
    const result = await location.getCurrentLocation();
    setStatus(result.status);
    setFix(result.status === 'located' ? result : null);
    return result;
  }

  async function offerSettings(): Promise<void> {
    const shouldOpenSettings = await requestConfirmation({
      icon: LocateOff,
      title: t('planner.location.deniedTitle'),
      message: t('planner.location.deniedMessage'),
      confirmLabel: t('planner.location.openSettings'),
    });
    if (shouldOpenSettings) await links.openSystemSettings();
  }

  async function locateDevice(onLocated: (position: LonLat) => void): Promise<void> {
    const result = await requestLocation();
    if (result.status === 'located') onLocated(result.coordinates);
    else if (result.status === 'denied') await offerSettings();
    else showToast(t('planner.location.unavailable'), 'error');
  }

  return { status, fix, requestLocation, locateDevice };
}
