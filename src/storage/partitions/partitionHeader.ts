import {
  LOG_SUMMARY_VERSION,
  type LogSummary,
  summarizeLog,
} from '../../domain/log/logSummary';
import type { StoredRecord } from '../storedRecord';

export interface OutboxCounts {
  pendingCount: number;
  failedCount: number;
  pendingUploadCount: number;
  failedUploadCount: number;
}

/** Derived from a partition's pages, and written atomically with them. */
export interface PartitionHeader {
  pageCount: number;
  /** No record has a greater id. Ids ascend, so a new one needs no search. */
  maxRecordId: string;
  outbox: OutboxCounts;
  summaryVersion: number;
  summary: LogSummary;
}

export function createEmptyHeader(): PartitionHeader {
  return {
    pageCount: 0,
    maxRecordId: '',
    outbox: {
      pendingCount: 0,
      failedCount: 0,
      pendingUploadCount: 0,
      failedUploadCount: 0,
    },
    summaryVersion: LOG_SUMMARY_VERSION,
    summary: summarizeLog([]),
  };
}

/** Updates the outbox counts and `maxRecordId`, but not the summary. */
export function addRecordToHeader(
  header: PartitionHeader,
  record: StoredRecord,
): void {
  adjustOutboxCounts(header.outbox, record, 1);
  if (record.id > header.maxRecordId) {
    header.maxRecordId = record.id;
  }
}

/** Adds `record` to `counts` if `delta` is 1, or subtracts it if -1. */
export function adjustOutboxCounts(
  counts: OutboxCounts,
  record: StoredRecord,
  delta: 1 | -1,
): void {
  if (record.syncState === 'pending') {
    counts.pendingCount += delta;
  } else if (record.syncState === 'failed') {
    counts.failedCount += delta;
  }
  if (record.uploadState === 'pending') {
    counts.pendingUploadCount += delta;
  } else if (record.uploadState === 'failed') {
    counts.failedUploadCount += delta;
  }
}
