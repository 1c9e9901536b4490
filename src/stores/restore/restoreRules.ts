import type { Photo } from '../../domain/log/logEntry';
import { getCopyId } from '../../domain/restore/getCopyId';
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

/** `copyRootId` becomes the project id of a record that has one. */
export function convertToCopy(
  record: StoredRecord,
  copyRootId: string,
): StoredRecord {
  const { id, projectId, body } = record;
  return {
    ...record,
    id: getCopyId(id),
    projectId: projectId && copyRootId,
    body:
      body && 'photoId' in body && typeof body.photoId === 'string'
        ? { ...body, photoId: getCopyId(body.photoId) }
        : body,
    syncState: 'pending',
    syncError: undefined,
    wasSynced: undefined,
    uploadState: record.kind === 'photo' && body ? 'pending' : undefined,
    cloudRef: undefined,
  };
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
