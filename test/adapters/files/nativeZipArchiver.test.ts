import { subscribe, zip } from 'react-native-zip-archive';
import { nativeZipArchiver } from '../../../src/adapters/files/nativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  subscribe: jest.fn(),
  zip: jest.fn(),
}));

const { signal } = new AbortController();
const onProgress = jest.fn();
const removeSubscription = jest.fn();

function zipDirectory() {
  return nativeZipArchiver.zipDirectory('/staging', '/a.zip', {
    signal,
    onProgress,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue({ remove: removeSubscription });
});

it('passes the abort signal to the library', async () => {
  await zipDirectory();
  expect(zip).toHaveBeenCalledWith('/staging', '/a.zip', {
    signal,
    compressionLevel: 1,
  });
});

it('forwards progress events', async () => {
  const pendingZip = zipDirectory();
  const [listener] = subscribe.mock.calls[0];
  listener({ progress: 0.4, filePath: '/a.zip' });
  await pendingZip;
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it.each(['ERR_CANCELLED', 'ERR_ZIP'])(
  'rejects and unsubscribes on %s',
  async (code) => {
    zip.mockRejectedValue(
      Object.assign(new Error(), { name: 'ZipError', code }),
    );
    await expect(zipDirectory()).rejects.toMatchObject({ code });
    expect(removeSubscription).toHaveBeenCalled();
  },
);
