import { v7 as createUuid } from 'uuid';
import type {
  PhotoPicker,
  PhotoSelection,
  PhotoSource,
} from '../../../src/services/files/PhotoPicker';
import type { MemoryFileStore } from './MemoryFileStore';
import { SAMPLE_PNG_BYTES } from './samplePng';

export class FakePhotoPicker implements PhotoPicker {
  status: PhotoSelection['status'] = 'selected';
  bytes: Uint8Array = SAMPLE_PNG_BYTES;
  readonly requestedSources: PhotoSource[] = [];

  constructor(private readonly fileStore: MemoryFileStore) {}

  async selectPhoto(source: PhotoSource): Promise<PhotoSelection> {
    const { status, bytes, fileStore } = this;
    this.requestedSources.push(source);
    if (status !== 'selected') {
      return { status };
    }
    const path = `${fileStore.cacheDirectory}/${createUuid()}.png`;
    await fileStore.writeBytes(path, bytes);
    return {
      status,
      draft: {
        kind: 'draft',
        path,
        fileExtension: 'png',
        byteCount: bytes.length,
      },
    };
  }
}
