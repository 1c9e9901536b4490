import Share from 'react-native-share';
import { nativeSharer } from '../../../src/adapters/files/nativeSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareZip() {
  return nativeSharer.shareFile('/data/cache/a.zip', 'application/zip');
}

it('shares a file URI with its MIME type', async () => {
  Share.open.mockResolvedValue({ success: true, message: 'OK' });
  await shareZip();
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///data/cache/a.zip',
      type: 'application/zip',
    }),
  );
});

it('resolves for a dismissed sheet, which the library rejects by default', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });
  await expect(shareZip()).resolves.toBeUndefined();
});

it('rejects if no app can receive the file', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(shareZip()).rejects.toThrow('not_available');
});
