import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { nativePdfRenderer } from '../../../src/adapters/pdf/nativePdfRenderer';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../helpers/nativeFileSystemMock'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

function renderPdf() {
  return nativePdfRenderer.renderPdf(
    {
      html: '<p>堆肥</p>',
      pageLayout: { width: 595, height: 842, margin: 40 },
    },
    '/data/cache/record.pdf',
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  generatePDF.mockResolvedValue({ filePath: '/tmp/a.pdf' });
  RNFS.exists.mockResolvedValue(true);
});

it('prints the HTML on white pages of the given layout', async () => {
  await renderPdf();
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>堆肥</p>',
      width: 595,
      height: 842,
      padding: 40,
      bgColor: '#FFFFFF',
    }),
  );
});

it('copies the PDF to the target path', async () => {
  await renderPdf();
  expect(RNFS.copyFile).toHaveBeenCalledWith(
    '/tmp/a.pdf',
    '/data/cache/record.pdf',
  );
});

it('removes the temporary file if the copy fails', async () => {
  RNFS.copyFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(renderPdf()).rejects.toThrow('ENOSPC');
  expect(RNFS.unlink).toHaveBeenCalledWith('/tmp/a.pdf');
});

it('rejects if the conversion fails', async () => {
  generatePDF.mockRejectedValue(new Error('Layout failed'));
  await expect(renderPdf()).rejects.toThrow('Layout failed');
});
