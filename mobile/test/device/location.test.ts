import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { createLocationProvider } from '../../src/device/native/location';
import { setPlatform } from '../support/platform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const location = createLocationProvider();

/** A provider without an accuracy times out. */
function mockProviders(accuracyM: { satellite?: number; network?: number }) {
  jest.mocked(Geolocation.getCurrentPosition).mockImplementation((onSuccess, onError, options) => {
    const accuracy = options.enableHighAccuracy ? accuracyM.satellite : accuracyM.network;
    if (accuracy) onSuccess({ coords: { latitude: 40.4, longitude: -3.7, accuracy } });
    else onError({ code: 3, message: 'Location request timed out' });
  });
}

beforeEach(() => setPlatform('android'));

test('prefers the satellite fix and returns longitude first', async () => {
  mockProviders({ satellite: 5, network: 80 });
  expect(await location.getCurrentLocation()).toEqual({
    status: 'located',
    coordinates: [-3.7, 40.4],
    accuracyM: 5,
  });
});

test('uses the network fix, without prompting, when only approximate location is granted', async () => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });
  mockProviders({ network: 2000 });
  expect(await location.getCurrentLocation()).toMatchObject({ accuracyM: 2000 });
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('is unavailable when both providers time out', async () => {
  mockProviders({});
  expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('is denied when the user refuses the prompt', async () => {
  const statuses = { [ACCESS_FINE_LOCATION]: 'denied', [ACCESS_COARSE_LOCATION]: 'denied' };
  jest.mocked(checkMultiple).mockResolvedValueOnce(statuses);
  jest.mocked(requestMultiple).mockResolvedValueOnce(statuses);
  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
});
