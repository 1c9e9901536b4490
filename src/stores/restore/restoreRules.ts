import type { Photo } from '../../domain/log/logEntry';
import {
  convertToEntity,
  type RecordReference,
  type StoredRecord,
} from '../../storage/storedRecord';
import { compareVersions } from '../../sync/mergeRules';

/**
 * Whether a deleted record is restored as a copy. A log entry is not, because
 * its deletion is a correction that is newer than the export.
 */
export function isCopiedIfDeleted({ kind }: RecordReference): boolean {
  return kind === 'project' || kind === 'recipe' || kind === 'ingredient';
}

/** The last write wins, but an unsupported body never hides a readable one. */
export function shouldStoreRecord(
  record: StoredRecord,
  stored: StoredRecord | undefined,
): boolean {
  if (!stored) {
    return true;
  }
  if (record.unsupportedBody !== undefined && stored.body) {
    return false;
  }
  const order = compareVersions(record, stored);
  const becomesReadable = record.body !== null && stored.body === null;
  return order > 0 || (order === 0 && becomesReadable);
}

export function convertToPhoto(record: StoredRecord): Photo | undefined {
  return record.kind === 'photo'
    ? (convertToEntity<'photo'>(record) as Photo | undefined)
    : undefined;
}
