import type {
  CaptureTarget,
  ViewCapturer,
} from '../../../src/services/files/ViewCapturer';
import type { MemoryFileStore } from './MemoryFileStore';
import { SAMPLE_PNG_BYTES } from './samplePng';

export class FakeViewCapturer implements ViewCapturer {
  /** If set, each capture rejects with it. */
  error?: Error;

  constructor(private readonly fileStore: MemoryFileStore) {}

  async captureView(view: CaptureTarget, targetPath: string): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    if (!view.current) {
      throw new Error('view.current is null: the view is not mounted');
    }
    await this.fileStore.writeBytes(targetPath, SAMPLE_PNG_BYTES);
  }
}
