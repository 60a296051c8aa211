import type { Pickers, PickResult } from '../../../mobile/src/device';
import { getDeviceState } from '../deviceState';

function openFileChooser(accept: string): Promise<PickResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve({ status: 'cancelled' });
      resolve({
        status: 'picked',
        file: {
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type,
          sizeBytes: file.size,
        },
      });
    });
    input.click();
  });
}

async function pickImage(): Promise<PickResult> {
  return getDeviceState().isCameraDenied ? { status: 'denied' } : openFileChooser('image/*');
}

export const pickers: Pickers = {
  takePhoto: pickImage,
  pickPhoto: pickImage,
  pickDocument: kind =>
    openFileChooser(kind === 'area' ? '.kml,.kmz,.geojson,.json' : 'application/pdf,image/*'),
};
