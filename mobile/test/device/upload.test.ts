import NativeFormData from 'react-native/Libraries/Network/FormData';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { files } from '../../src/device/native/files';
import '../support/fileSystemDouble';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/fileSystemDouble').reactNativeFs,
);
jest.mock('react-native-blob-util', () => require('../support/fileSystemDouble').blobUtil);

// axios chooses its adapter on import, from the globals that React Native installs on a phone.
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXmlHttpRequest });
const { createApiClient } = require('../../src/api/client');

const PDF = { name: 'póliza.pdf', mime: 'application/pdf' };

test('axios hands the native networking module a multipart request with the file URI', async () => {
  await files.writeText('attachment', '%PDF-1.7');
  const nativeRequest = new Promise(resolve => {
    jest
      .spyOn(Networking, 'sendRequest')
      .mockImplementation((_method, _name, _url, headers, body) =>
        resolve({ headers, parts: body.getParts() }),
      );
  });

  const api = createApiClient({ baseUrl: 'https://vencejo.invalid', token: 'token' });
  void api.http.post('/files', await files.createUploadBody('attachment', PDF));

  expect(await nativeRequest).toEqual({
    // Android rejects a multipart body that comes with any other Content-Type.
    headers: { accept: expect.any(String), authorization: 'Bearer token' },
    parts: [
      expect.objectContaining({
        fieldName: 'file',
        uri: await files.getUri('attachment'),
        type: PDF.mime,
      }),
    ],
  });
});

test('rejects an upload body for a missing file', async () => {
  await expect(files.createUploadBody('missing', PDF)).rejects.toThrow('does not exist');
});
