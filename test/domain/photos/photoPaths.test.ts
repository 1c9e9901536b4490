import { getPhotoFileName } from '../../../src/domain/photos/photoPaths';

it('names a file after its project and photo ids', () => {
  expect(
    getPhotoFileName({ projectId: '01-ab', id: '02-cd', fileExtension: 'jpg' }),
  ).toBe('photos/01-ab/02-cd.jpg');
});

it('keeps ids with path characters inside the photo directory', () => {
  expect(
    getPhotoFileName({ projectId: '..', id: '../a', fileExtension: 'png' }),
  ).toBe('photos/__/___a.png');
});
