import { sum } from 'd3-array';
import type { LogSummary } from '../log/logSummary';

export const LARGE_EXPORT_BYTE_COUNT = 200_000_000;

// Rounded up from exports of the sample farm.
const TEXT_BYTES_PER_PROJECT = 2000;
const TEXT_BYTES_PER_ENTRY = 400;
const TEXT_COMPRESSION_RATIO = 0.2;

export interface ExportEstimate {
  projectCount: number;
  readingCount: number;
  photoCount: number;
  zipByteCount: number;
  /** The staged files and the zip exist at the same time. */
  requiredByteCount: number;
  isLarge: boolean;
}

/** `summaries` holds one summary per project. */
export function estimateExport(summaries: LogSummary[]): ExportEstimate {
  const readingCount = sum(summaries, (summary) => summary.readingCount);
  const turnCount = sum(summaries, (summary) => summary.turnCount);
  const photoCount = sum(summaries, (summary) => summary.photoCount);
  const photoByteCount = sum(summaries, (summary) => summary.photoByteCount);
  const textByteCount =
    summaries.length * TEXT_BYTES_PER_PROJECT +
    (readingCount + turnCount + photoCount) * TEXT_BYTES_PER_ENTRY;
  const zipByteCount = photoByteCount + textByteCount * TEXT_COMPRESSION_RATIO;
  return {
    projectCount: summaries.length,
    readingCount,
    photoCount,
    zipByteCount,
    requiredByteCount: photoByteCount + textByteCount + zipByteCount,
    isLarge: zipByteCount > LARGE_EXPORT_BYTE_COUNT,
  };
}
