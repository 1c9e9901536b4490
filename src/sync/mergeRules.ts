import type { RecordEnvelope } from '../services/sync/ApiClient';
import type { StoredRecord } from '../storage/storedRecord';
import { convertToRecord, serializeBody } from './envelopes';

type RecordVersion = Pick<RecordEnvelope, 'deleted' | 'updatedAt'>;

/** Orders by `(deleted, updatedAt)`, so that a deletion follows every edit. */
export function compareVersions(
  first: RecordVersion,
  second: RecordVersion,
): number {
  return (
    Number(first.deleted) - Number(second.deleted) ||
    first.updatedAt - second.updatedAt
  );
}

/** Returns the record to store, or undefined to keep `local` as it is. */
export function mergePulledRecord(
  pulled: RecordEnvelope,
  local: StoredRecord | undefined,
): StoredRecord | undefined {
  if (!local) {
    return convertToRecord(pulled);
  }
  const order = compareVersions(pulled, local);
  if (order < 0) {
    return undefined;
  }
  if (order === 0 && pulled.body === serializeBody(local)) {
    return local.syncState === 'synced' ? undefined : markSynced(local);
  }
  // The server's copy also wins a tie, so that every device picks the same one.
  const record = convertToRecord(pulled);
  if (!local.uploadState || !record.body) {
    return record;
  }
  const { uploadState, cloudRef } = local;
  const syncError = uploadState === 'failed' ? local.syncError : undefined;
  return { ...record, uploadState, cloudRef, syncError };
}

/** Returns undefined if `local` was edited after `sent` was read. */
export function applyPushResult(
  sent: RecordEnvelope,
  local: StoredRecord | undefined,
  refusalMessage: string | undefined,
): StoredRecord | undefined {
  if (local?.updatedAt !== sent.updatedAt) {
    return undefined;
  }
  return refusalMessage === undefined
    ? markSynced(local)
    : { ...local, syncState: 'failed', syncError: refusalMessage };
}

function markSynced(record: StoredRecord): StoredRecord {
  const synced: StoredRecord = { ...record, syncState: 'synced' };
  delete synced.syncError;
  delete synced.wasSynced;
  return synced;
}
