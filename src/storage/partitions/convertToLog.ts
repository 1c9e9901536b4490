import { compareEntries, type LogEntry } from '../../domain/log/logEntry';
import { convertToEntity, type StoredRecord } from '../storedRecord';

/** Returns the visible entries of a log partition's `records`, oldest first. */
export function convertToLog(records: readonly StoredRecord[]): LogEntry[] {
  return records
    .filter((record) => record.body !== null)
    .map((record) => convertToEntity(record) as LogEntry)
    .sort(compareEntries);
}
