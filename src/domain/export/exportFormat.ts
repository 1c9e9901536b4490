import { z } from 'zod';
import type { Timestamp } from '../../types/compost';

/** Increment when a reader of the previous version would misread an export. */
export const EXPORT_FORMAT_VERSION = 1;
export const EXPORT_FORMAT_NAME = 'tilth-export';
/** Bounds the memory that writing or reading one record file needs. */
export const MAX_RECORDS_PER_FILE = 1000;

export const RECORD_DIRECTORY_NAME = 'records';

export const EXPORT_FILE_NAMES = {
  manifest: 'manifest.json',
  projects: 'projects.json',
  readings: 'readings.csv',
  quarantine: 'quarantine.json',
};

/** `fileIndex` is zero-based. */
export function getRecordFileName(fileIndex: number): string {
  return `${RECORD_DIRECTORY_NAME}/${String(fileIndex).padStart(6, '0')}.json`;
}

export interface ExportedRecord {
  kind: string;
  id: string;
  projectId?: string;
  updatedAt: Timestamp;
  /** Null if `unsupportedBody` holds the text of a body from a newer app. */
  body: object | null;
  unsupportedBody?: string;
}

export const manifestSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  formatVersion: z.int().positive(),
  exportedAt: z.iso.datetime(),
  recordFileCount: z.int().nonnegative(),
  /** By record kind. */
  recordCounts: z.record(z.string(), z.int()),
  /** Photo records whose file is not in the export. */
  missingPhotoCount: z.int(),
  /** True if the device had not finished its first download from the server. */
  isPartial: z.boolean().optional(),
});

export type ExportManifest = z.infer<typeof manifestSchema>;

export function formatIsoTimestamp(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}
