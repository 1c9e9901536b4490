import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { nativeFilePicker } from '../../../src/adapters/files/nativeFilePicker';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../helpers/nativeFileSystemMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const REQUEST = {
  fileType: 'csv',
  targetPath: '/data/cache/temporary/1.csv',
  maxByteCount: 100,
};

function setPickedSize(size: number | null) {
  pick.mockResolvedValue([{ uri: 'content://files/7', name: 'log.csv', size }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPickedSize(100);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///data/cache/copy/1.csv' },
  ]);
  RNFS.exists.mockResolvedValue(true);
  RNFS.stat.mockResolvedValue({ size: 100 });
});

it('accepts a file of exactly maxByteCount', async () => {
  expect(await nativeFilePicker.selectFile(REQUEST)).toEqual({
    status: 'selected',
    name: 'log.csv',
    byteCount: 100,
  });
});

it('leaves its only copy at targetPath', async () => {
  await nativeFilePicker.selectFile(REQUEST);
  expect(RNFS.moveFile).toHaveBeenCalledWith(
    '/data/cache/copy/1.csv',
    REQUEST.targetPath,
  );
  expect(RNFS.unlink.mock.calls).toEqual([['/data/cache/copy']]);
});

it('refuses a larger file without copying it', async () => {
  setPickedSize(101);
  expect((await nativeFilePicker.selectFile(REQUEST)).status).toBe('tooLarge');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('removes a refused file only on iOS, where it is a copy', async () => {
  pick.mockResolvedValue([
    { uri: 'file:///tmp/Inbox/big%20log.csv', name: 'big log.csv', size: 101 },
  ]);
  await nativeFilePicker.selectFile(REQUEST);
  expect(RNFS.unlink.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['/tmp/Inbox/big log.csv']] : [],
  );
});

it('removes a larger file whose size was unknown', async () => {
  setPickedSize(null);
  RNFS.stat.mockResolvedValue({ size: 101 });
  expect((await nativeFilePicker.selectFile(REQUEST)).status).toBe('tooLarge');
  expect(RNFS.unlink).toHaveBeenCalledWith(REQUEST.targetPath);
});

it('reports a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeFilePicker.selectFile(REQUEST)).toEqual({
    status: 'cancelled',
  });
});

it('rejects with any other error of the picker', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(nativeFilePicker.selectFile(REQUEST)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

it('rejects if the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  await expect(nativeFilePicker.selectFile(REQUEST)).rejects.toThrow('ENOSPC');
});
