export interface ProgressOptions {
  /** Aborting it makes the operation reject. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ZipArchiver {
  /** Entry names are relative to `directory`. `targetPath` must be outside it. */
  zipDirectory(
    directory: string,
    targetPath: string,
    options: ProgressOptions,
  ): Promise<void>;
}
