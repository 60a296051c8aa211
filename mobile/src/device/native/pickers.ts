import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import moment from 'moment';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PickedFile, Pickers, PickResult } from '../types';
import { toFilePath } from './fileSystem';

const DEFAULT_DOCUMENT_NAME = 'document';

/** iOS converts HEIC to JPEG only when it has to resize or compress. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
};

async function createPickedResult(file: Omit<PickedFile, 'sizeBytes'>): Promise<PickResult> {
  // The pickers' own size is optional, and the upload limit depends on it.
  const { size } = await stat(toFilePath(file.uri));
  return { status: 'picked', file: { ...file, sizeBytes: size } };
}

async function readPhotoResponse(response: ImagePickerResponse): Promise<PickResult> {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  const { uri, type = 'image/jpeg' } = response.assets?.[0] ?? {};
  if (!uri) return { status: 'unavailable' };
  const extension = type.replace('image/', '').replace('jpeg', 'jpg');
  return createPickedResult({
    uri,
    // The library names its copy with a UUID.
    name: `IMG_${moment().format('YYYYMMDD_HHmmss')}.${extension}`,
    // iOS reports the unregistered type image/jpg.
    mime: extension === 'jpg' ? 'image/jpeg' : type,
  });
}

async function takePhoto(): Promise<PickResult> {
  // Without permission, iOS shows a black viewfinder. Android's camera intent needs none.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return readPhotoResponse(await launchCamera(PHOTO_OPTIONS));
}

async function pickDocument(fileTypes: string[]): Promise<PickResult> {
  try {
    const [selection] = await pick({ type: fileTypes });
    // Android's content URI is readable only briefly, and not by path.
    const [copy] = await keepLocalCopy({
      files: [{ uri: selection.uri, fileName: DEFAULT_DOCUMENT_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') return { status: 'unavailable' };
    return await createPickedResult({
      uri: copy.localUri,
      name: selection.name ?? DEFAULT_DOCUMENT_NAME,
      mime: selection.type ?? 'application/octet-stream',
    });
  } catch (error) {
    if (!isErrorWithCode(error)) throw error;
    return { status: error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'unavailable' };
  }
}

export const pickers: Pickers = {
  takePhoto,
  pickPhoto: async () => readPhotoResponse(await launchImageLibrary(PHOTO_OPTIONS)),
  // File providers give KML and GeoJSON no consistent type, so a filter would disable them.
  pickDocument: kind =>
    pickDocument(kind === 'area' ? [types.allFiles] : [types.pdf, types.images]),
};
