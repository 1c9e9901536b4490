import RNFS from 'react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { nativeViewCapturer } from '../../../src/adapters/files/nativeViewCapturer';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../helpers/nativeFileSystemMock'),
);
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

function captureView() {
  return nativeViewCapturer.captureView({ current: {} }, '/data/cache/b.png');
}

beforeEach(() => jest.resetAllMocks());

it.each(['/tmp/a.png', 'file:///tmp/a.png'])(
  'copies the capture %s to the target path',
  async (result) => {
    captureRef.mockResolvedValue(result);
    await captureView();
    expect(RNFS.copyFile).toHaveBeenCalledWith(
      '/tmp/a.png',
      '/data/cache/b.png',
    );
  },
);

it('releases the capture if the copy fails', async () => {
  captureRef.mockResolvedValue('/tmp/a.png');
  RNFS.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(captureView()).rejects.toThrow('ENOSPC');
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/a.png');
});

it('rejects if the view is not mounted', async () => {
  captureRef.mockRejectedValue(
    new Error('findNodeHandle failed to resolve view'),
  );
  await expect(captureView()).rejects.toThrow('findNodeHandle');
});
