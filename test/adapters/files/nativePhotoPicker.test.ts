import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { nativePhotoPicker } from '../../../src/adapters/files/nativePhotoPicker';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../helpers/nativeFileSystemMock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const JPEG_HEX = 'ffd8ffe00010';
const RESULT_NAME = 'rn_image_picker_lib_temp_1.heic';

/** The type and the extension are wrong, as the library can report them. */
function selectLibraryFile(contentHex: string) {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: `file:///data/cache/${RESULT_NAME}`,
        type: 'image/jpg',
        base64: Buffer.from(contentHex, 'hex').toString('base64'),
      },
    ],
  });
  return nativePhotoPicker.selectPhoto('library');
}

beforeEach(() => {
  jest.resetAllMocks();
  request.mockResolvedValue(RESULTS.GRANTED);
});

it('requests a resized and re-encoded photo', async () => {
  await selectLibraryFile(JPEG_HEX);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
  );
});

it.each([
  ['jpg', JPEG_HEX],
  ['png', '89504e470d0a'],
])('detects a %s from its bytes', async (fileExtension, contentHex) => {
  expect(await selectLibraryFile(contentHex)).toEqual({
    status: 'selected',
    draft: {
      kind: 'draft',
      path: `/data/cache/${RESULT_NAME}`,
      fileExtension,
      byteCount: 6,
    },
  });
});

it.each([
  ['a GIF', '474946383961'],
  ['an empty file', ''],
  ['a JPEG with big-endian GPS metadata', `${JPEG_HEX}8825000400000001`],
  ['a JPEG with little-endian GPS metadata', `${JPEG_HEX}2588040001000000`],
])('refuses %s', async (_name, contentHex) => {
  expect(await selectLibraryFile(contentHex)).toEqual({
    status: 'unsupported',
  });
});

it('removes the library’s temporary copy of the original', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.readDir.mockResolvedValue([
    { name: RESULT_NAME },
    { name: 'rn_image_picker_lib_temp_2.jpg' },
    { name: 'temporary' },
  ]);
  await selectLibraryFile(JPEG_HEX);
  expect(RNFS.unlink.mock.calls).toEqual([
    ['/data/cache/rn_image_picker_lib_temp_2.jpg'],
  ]);
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
])('maps the response %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await nativePhotoPicker.selectPhoto('camera')).toEqual({ status });
});

it('rejects for the error code "others"', async () => {
  launchCamera.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });
  await expect(nativePhotoPicker.selectPhoto('camera')).rejects.toThrow(
    'Activity error',
  );
});

it.each([
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'cameraUnavailable'],
])(
  'maps the camera permission %s to %s on iOS only',
  async (permission, iosStatus) => {
    request.mockResolvedValue(permission);
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await nativePhotoPicker.selectPhoto('camera')).toEqual({
      status: Platform.OS === 'ios' ? iosStatus : 'cancelled',
    });
  },
);

it('requests no permission for the library', async () => {
  await selectLibraryFile(JPEG_HEX);
  expect(request).not.toHaveBeenCalled();
});
