import { v7 as createUuid } from 'uuid';
import {
  MAX_PHOTO_DIMENSION,
  PHOTO_JPEG_QUALITY,
  type PhotoDraft,
} from '../../../src/domain/photos/photoEntries';
import type {
  PhotoPicker,
  PhotoSelection,
  PhotoSource,
} from '../../../src/services/files/PhotoPicker';
import { browserFileStore } from './browserFileStore';
import { drawCompostPhoto } from './drawCompostPhoto';
import { openFileChooser } from './openFileChooser';

function resizeImage(image: ImageBitmap): OffscreenCanvas {
  const { width, height } = image;
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function writeDraft(canvas: OffscreenCanvas): Promise<PhotoDraft> {
  const path = `${browserFileStore.cacheDirectory}/${createUuid()}.jpg`;
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  await browserFileStore.writeBlob(path, blob);
  return { kind: 'draft', path, fileExtension: 'jpg', byteCount: blob.size };
}

/** The camera returns a drawing, and the library opens a file chooser. */
export class BrowserPhotoPicker implements PhotoPicker {
  status: PhotoSelection['status'] = 'selected';

  async selectPhoto(source: PhotoSource): Promise<PhotoSelection> {
    const { status } = this;
    if (status !== 'selected') {
      return { status };
    }
    if (source === 'camera') {
      const canvas = drawCompostPhoto(Math.random() / 2);
      return { status, draft: await writeDraft(canvas) };
    }
    const file = await openFileChooser('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = await createImageBitmap(file).catch(() => undefined);
    return image
      ? { status, draft: await writeDraft(resizeImage(image)) }
      : { status: 'unsupported' };
  }
}
