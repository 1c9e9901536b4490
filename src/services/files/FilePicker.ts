export interface FileRequest {
  fileType: 'csv' | 'zip';
  /** Receives a copy of the file. It must not exist, and its directory must. */
  targetPath: string;
  /** A larger file is not copied. The default is no limit. */
  maxByteCount?: number;
}

export type FileSelection =
  | { status: 'selected' | 'tooLarge'; name: string; byteCount: number }
  | { status: 'cancelled' };

export interface FilePicker {
  /** Opens the system's picker. Only `selected` creates `targetPath`. */
  selectFile(request: FileRequest): Promise<FileSelection>;
}
