import NativeFormData from 'react-native/Libraries/Network/FormData';
import RNFS from 'react-native-fs';
import { nativeFileTransport } from '../../../src/adapters/sync/nativeFileTransport';

jest.mock('react-native-fs', () => ({
  downloadFile: jest.fn(() => ({
    promise: Promise.resolve({ statusCode: 404 }),
  })),
}));

test('a file becomes a form part with a URI, a file name and a type', async () => {
  const form = new NativeFormData();

  await nativeFileTransport.appendFile(form, 'file', {
    path: '/photos/a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///photos/a.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('a download sends its headers and resolves to the HTTP status', async () => {
  const fromUrl = 'http://127.0.0.1/media/a';
  const headers = { Authorization: 'Bearer token' };

  const status = await nativeFileTransport.downloadFile(
    fromUrl,
    headers,
    '/cache/a.jpg',
  );

  expect(status).toBe(404);
  expect(RNFS.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fromUrl, headers, toFile: '/cache/a.jpg' }),
  );
});

test('an interrupted download rejects although the library’s promise never settles', async () => {
  RNFS.downloadFile.mockImplementationOnce(({ resumable }) => {
    queueMicrotask(resumable);
    return { promise: new Promise(() => undefined) };
  });

  await expect(
    nativeFileTransport.downloadFile('http://127.0.0.1/media/a', {}, '/a.jpg'),
  ).rejects.toThrow('interrupted');
});
