export interface ProgressOptions {
  /** Aborting it makes the operation reject. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ZipEntry {
  /** As written in the zip, so it may be absolute or contain `..`. */
  path: string;
  /** The uncompressed size. */
  byteCount: number;
}

export interface ZipArchiver {
  /** Entry names are relative to `directory`. `targetPath` must be outside it. */
  zipDirectory(
    directory: string,
    targetPath: string,
    options: ProgressOptions,
  ): Promise<void>;
  /** Rejects if `zipPath` is not a complete zip. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Skips symbolic links. A rejection can leave files in `directory`. */
  extractZip(
    zipPath: string,
    directory: string,
    options: ProgressOptions,
  ): Promise<void>;
}
