import { NativeModules } from 'react-native';
import type { ShareRequest } from '../../src/device';
import { PLATFORMS, setPlatform } from '../support/platform';

const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  isPackageInstalled: jest.fn().mockResolvedValue(true),
  open: jest.fn().mockResolvedValue({ success: true }),
  shareSingle: jest.fn().mockResolvedValue({ success: true }),
};
NativeModules.RNShare = shareModule;
// The library reads its native module on import.
const { sharing } = require('../../src/device/native/sharing');

const FILE = { uri: 'file:///cache/pdf/Incidentes%202027.pdf', fileName: 'Incidentes 2027.pdf' };

function sharePdf(target: ShareRequest['target']) {
  return sharing.sharePdf({ file: FILE, target, subject: 'Incidentes', message: 'Adjunto' });
}

test.each(PLATFORMS)('resolves when the sheet is dismissed on %s', async platform => {
  setPlatform(platform);
  shareModule.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(sharePdf('sheet')).resolves.toBeUndefined();
});

describe.each(['email', 'whatsapp'] as const)('%s on Android', target => {
  beforeEach(() => setPlatform('android'));

  test('attaches the PDF in the installed app', async () => {
    await sharePdf(target);
    expect(shareModule.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({ social: target, url: FILE.uri, type: 'application/pdf' }),
    );
  });

  test('opens the sheet when the app is not installed', async () => {
    shareModule.isPackageInstalled.mockResolvedValueOnce(false);
    await sharePdf(target);
    expect(shareModule.shareSingle).not.toHaveBeenCalled();
    expect(shareModule.open).toHaveBeenCalledWith(expect.objectContaining({ url: FILE.uri }));
  });
});

describe('iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('attaches the PDF in Mail, with the message that the library requires', async () => {
    await sharePdf('email');
    expect(shareModule.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({
        social: 'email',
        urls: [FILE.uri],
        filename: 'Incidentes 2027',
        message: 'Adjunto',
      }),
    );
  });

  test('opens the sheet when Mail has no account', async () => {
    shareModule.shareSingle.mockRejectedValueOnce(new Error('Mail services are not available.'));
    await sharePdf('email');
    expect(shareModule.open).toHaveBeenCalledWith(expect.objectContaining({ urls: [FILE.uri] }));
  });

  test('shares with WhatsApp through the sheet, without text that would replace the file', async () => {
    await sharePdf('whatsapp');
    const [options] = shareModule.open.mock.lastCall;
    expect(options.urls).toEqual([FILE.uri]);
    expect(options.message).toBeUndefined();
  });
});
