import RNFS from 'react-native-fs';
import { nativeFileStore } from '../../../src/adapters/files/nativeFileStore';

jest.mock('react-native-fs', () => ({
  ...jest.requireActual('../../helpers/nativeFileSystemMock').default,
  mkdir: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('a path that does not exist', () => {
  beforeEach(() => {
    RNFS.exists.mockResolvedValue(false);
    RNFS.readDir.mockRejectedValue(new Error('Folder does not exist'));
    RNFS.unlink.mockRejectedValue(new Error('File does not exist'));
  });

  it('lists as empty', async () => {
    await expect(nativeFileStore.listDirectory('/absent')).resolves.toEqual([]);
  });

  it('is removed without an error', async () => {
    await expect(
      nativeFileStore.removePath('/absent'),
    ).resolves.toBeUndefined();
  });
});

it.each([
  ['accents and emoji', 'é 🪱', 'é 🪱'],
  ['a truncated emoji', 'a\ud83e', 'a\ufffd'],
])('appends %s as UTF-8', async (_name, text, expectedText) => {
  await nativeFileStore.appendText('/a.csv', text);
  expect(RNFS.appendFile).toHaveBeenCalledWith(
    '/a.csv',
    Buffer.from(expectedText).toString('base64'),
    'base64',
  );
});

it('excludes a new directory from the iOS backup', async () => {
  await nativeFileStore.createDirectory('/data/files/photos/a');
  expect(RNFS.mkdir).toHaveBeenCalledWith('/data/files/photos/a', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('rejects when the disk is full', async () => {
  RNFS.appendFile.mockRejectedValue(
    new Error('write failed: ENOSPC (No space left on device)'),
  );
  await expect(nativeFileStore.appendText('/a.csv', 'a')).rejects.toThrow(
    'ENOSPC',
  );
});

it('reads text from the file’s URI', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (uri) => ({
    text: async () => `text of ${uri}`,
  }));
  expect(await nativeFileStore.readText('/data/a.csv')).toBe(
    'text of file:///data/a.csv',
  );
});

it('rejects if the platform cannot decode the text', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ text: async () => null });
  await expect(nativeFileStore.readText('/data/a.csv')).rejects.toThrow(
    'not valid UTF-8',
  );
});
