import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickers } from '../../src/device/native/pickers';
import { SANDBOX_DIRECTORY } from '../support/fileSystemDouble';
import { setPlatform } from '../support/platform';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => {
  jest.spyOn(require('react-native').TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
  };
});

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';
const LOCAL_PATH = `${SANDBOX_DIRECTORY}/copy`;
const LOCAL_URI = pathToFileURL(LOCAL_PATH).href;

beforeAll(() => fs.writeFileSync(LOCAL_PATH, '12345'));

describe('photos', () => {
  test("turns iOS's image/jpg into a named JPEG", async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri: LOCAL_URI, type: 'image/jpg' }] });
    expect(await pickers.pickPhoto()).toEqual({
      status: 'picked',
      file: {
        uri: LOCAL_URI,
        name: expect.stringMatching(/^IMG_\d{8}_\d{6}\.jpg$/),
        mime: 'image/jpeg',
        sizeBytes: 5,
      },
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ] as const)('maps the Android camera response %j to %s', async (response, status) => {
    setPlatform('android');
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await pickers.takePhoto()).toEqual({ status });
    expect(request).not.toHaveBeenCalled();
  });

  test('does not open the camera on iOS when its permission is blocked', async () => {
    setPlatform('ios');
    jest.mocked(request).mockResolvedValueOnce('blocked');
    expect(await pickers.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('documents', () => {
  beforeEach(() => {
    jest
      .mocked(pick)
      .mockResolvedValue([{ uri: CONTENT_URI, name: 'área.kml', type: null, size: null }]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', sourceUri: CONTENT_URI, localUri: LOCAL_URI }]);
  });

  test('returns a measured local copy when the provider gives no type or size', async () => {
    expect(await pickers.pickDocument('area')).toEqual({
      status: 'picked',
      file: { uri: LOCAL_URI, name: 'área.kml', mime: 'application/octet-stream', sizeBytes: 5 },
    });
  });

  test('offers PDFs and images as attachments', async () => {
    await pickers.pickDocument('attachment');
    expect(pick).toHaveBeenCalledWith({ type: [types.pdf, types.images] });
  });

  test('reports cancellation as a result', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickers.pickDocument('area')).toEqual({ status: 'cancelled' });
  });

  test('reports a file that cannot be copied as unavailable', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: CONTENT_URI, copyError: 'No data' }]);
    expect(await pickers.pickDocument('area')).toEqual({ status: 'unavailable' });
  });
});
