import type { OutboxCounts } from '../storage/partitions/partitionHeader';
import type { RecordRepository } from '../storage/RecordRepository';
import {
  CATALOG_PARTITION_ID,
  hasUnsyncedChange,
  type RecordReference,
  type StoredRecord,
} from '../storage/storedRecord';
import type { SyncContext } from './SyncContext';

/** Lists the catalog first, so that a project is pushed before its log. */
export function listPartitionIds(
  repository: RecordRepository,
  isIncluded: (outbox: OutboxCounts) => boolean,
): string[] {
  const partitionIds: string[] = [];
  repository.headers.forEach((header, partitionId) => {
    if (!isIncluded(header.outbox)) {
      return;
    }
    if (partitionId === CATALOG_PARTITION_ID) {
      partitionIds.unshift(partitionId);
    } else {
      partitionIds.push(partitionId);
    }
  });
  return partitionIds;
}

/** Queues every record and photo for a server that may have none of them. */
export function markAllPending(
  context: SyncContext,
  reason: 'newAccount' | 'serverRestore',
): Promise<void> {
  return updateMatchingRecords(
    context,
    (record) =>
      record.syncState !== 'pending' || record.wasSynced || isLivePhoto(record),
    (record) => ({
      ...record,
      syncState: 'pending',
      syncError: undefined,
      wasSynced: reason === 'serverRestore' && !hasUnsyncedChange(record),
      uploadState: isLivePhoto(record) ? 'pending' : undefined,
      cloudRef: undefined,
    }),
  );
}

/**
 * Queues the photos without an `uploadState`. A record that a pull recovered
 * has none, although its file may exist only on this device.
 */
export function markUnknownUploadsPending(context: SyncContext): Promise<void> {
  return updateMatchingRecords(
    context,
    (record) => isLivePhoto(record) && !record.uploadState,
    (record) => ({ ...record, uploadState: 'pending' }),
  );
}

/** Returns the records whose push or upload was refused. */
export async function loadFailedRecords(
  repository: RecordRepository,
): Promise<StoredRecord[]> {
  const partitionIds = listPartitionIds(
    repository,
    (outbox) => outbox.failedCount + outbox.failedUploadCount > 0,
  );
  const failedRecords: StoredRecord[][] = [];
  for (const partitionId of partitionIds) {
    const records = await repository.loadRecords(partitionId);
    failedRecords.push(records.filter(hasFailed));
  }
  return failedRecords.flat();
}

/** Makes the refused pushes and uploads among `references` pending again. */
export function requeueRecords(
  repository: RecordRepository,
  references: RecordReference[],
): Promise<void> {
  return repository.writeRecords('sync', references, (_, local) => {
    if (!local || !hasFailed(local)) {
      return undefined;
    }
    const { syncState, uploadState } = local;
    return {
      ...local,
      syncState: syncState === 'failed' ? 'pending' : syncState,
      syncError: undefined,
      uploadState: uploadState === 'failed' ? 'pending' : uploadState,
    };
  });
}

async function updateMatchingRecords(
  context: SyncContext,
  isMatch: (record: StoredRecord) => boolean,
  updateRecord: (record: StoredRecord) => StoredRecord,
): Promise<void> {
  const { repository } = context;
  for (const partitionId of listPartitionIds(repository, () => true)) {
    const records = await repository.loadRecords(partitionId);
    context.assertActive();
    await repository.writeRecords(
      'sync',
      records.filter(isMatch),
      (_, local) => (local && isMatch(local) ? updateRecord(local) : undefined),
    );
  }
}

function hasFailed(record: StoredRecord): boolean {
  return record.syncState === 'failed' || record.uploadState === 'failed';
}

function isLivePhoto(record: StoredRecord): boolean {
  return record.kind === 'photo' && record.body !== null;
}
