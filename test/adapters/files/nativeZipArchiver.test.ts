import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { nativeZipArchiver } from '../../../src/adapters/files/nativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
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

function extractZip() {
  return nativeZipArchiver.extractZip('/a.zip', '/output', {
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

it('lists each entry with its unchanged path and uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: '../a.json', size: 90, compressedSize: 20, isDirectory: false },
  ]);
  expect(await nativeZipArchiver.listEntries('/a.zip')).toEqual([
    { path: '../a.json', byteCount: 90 },
  ]);
});

it('extracts into the given directory, with the abort signal', async () => {
  await extractZip();
  expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', { signal });
});

it('rejects if an entry fails its checksum', async () => {
  const code = 'ERR_CORRUPT_ARCHIVE';
  unzip.mockRejectedValue(Object.assign(new Error(), { code }));
  await expect(extractZip()).rejects.toMatchObject({ code });
});
