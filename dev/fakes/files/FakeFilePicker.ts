import type {
  FilePicker,
  FileRequest,
  FileSelection,
} from '../../../src/services/files/FilePicker';
import type { MemoryFileStore } from './MemoryFileStore';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeFilePicker implements FilePicker {
  /** The file that the user selects. Undefined cancels the picker. */
  file: PickedFile | undefined = undefined;

  constructor(private readonly fileStore: MemoryFileStore) {}

  async selectFile({
    targetPath,
    maxByteCount = Infinity,
  }: FileRequest): Promise<FileSelection> {
    if (!this.file) {
      return { status: 'cancelled' };
    }
    const { name, bytes } = this.file;
    if (bytes.length > maxByteCount) {
      return { status: 'tooLarge', name, byteCount: bytes.length };
    }
    await this.fileStore.writeBytes(targetPath, bytes);
    return { status: 'selected', name, byteCount: bytes.length };
  }
}
