import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { LocationProvider, LocationResult } from '../types';

const FIX_TIMEOUT_MS = 6_000;
const MAX_FIX_AGE_MS = 30_000;

/** Approximate location is enough: the result reports its accuracy. */
async function requestLocationPermission(): Promise<boolean> {
  const permissions: Permission[] =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
  // Checking first spares a user who chose approximate location a prompt on every call.
  if (Object.values(await checkMultiple(permissions)).includes(RESULTS.GRANTED)) return true;
  return Object.values(await requestMultiple(permissions)).includes(RESULTS.GRANTED);
}

function requestFix(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: [coords.longitude, coords.latitude],
          accuracyM: coords.accuracy,
        }),
      () => resolve({ status: 'unavailable' }),
      { enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS },
    ),
  );
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return {
    async getCurrentLocation() {
      if (!(await requestLocationPermission())) return { status: 'denied' };
      const satelliteFix = await requestFix(true);
      // Indoors, only the network provider gets a fix.
      return satelliteFix.status === 'located' ? satelliteFix : requestFix(false);
    },
  };
}
