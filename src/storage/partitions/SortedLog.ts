import { bisector } from 'd3-array';
import { compareEntries, type LogEntry } from '../../domain/log/logEntry';
import {
  convertToEntity,
  getRecordKey,
  type StoredRecord,
} from '../storedRecord';
import { convertToLog } from './convertToLog';

const entryBisector = bisector(compareEntries);

/** Both arrays are sorted, so entries before the first addition need no sort. */
function mergeEntries(entries: LogEntry[], additions: LogEntry[]): LogEntry[] {
  const [firstAddition] = additions;
  if (!firstAddition) {
    return entries;
  }
  const index = entryBisector.left(entries, firstAddition);
  return entries
    .slice(0, index)
    .concat(additions.concat(entries.slice(index)).sort(compareEntries));
}

/** A log's visible entries. After a write, only its records are converted. */
export class SortedLog {
  private entries: readonly LogEntry[];
  /** The writes since `listEntries`. A record without a body has no entry. */
  private readonly changesByKey = new Map<string, LogEntry | undefined>();
  /** Avoids building a key string for each unchanged entry. */
  private readonly changedIds = new Set<string>();

  constructor(records: readonly StoredRecord[]) {
    this.entries = convertToLog(records);
  }

  putRecord(record: StoredRecord): void {
    const entry = convertToEntity(record) as LogEntry | undefined;
    this.changesByKey.set(getRecordKey(record), entry);
    this.changedIds.add(record.id);
  }

  /** Oldest first. Returns the same array until the next `putRecord`. */
  listEntries(): readonly LogEntry[] {
    if (this.changesByKey.size > 0) {
      const changedEntries = Array.from(this.changesByKey.values()).filter(
        (entry) => entry !== undefined,
      );
      this.entries = mergeEntries(
        this.entries.filter((entry) => !this.hasChanged(entry)),
        changedEntries.sort(compareEntries),
      );
      this.changesByKey.clear();
      this.changedIds.clear();
    }
    return this.entries;
  }

  private hasChanged(entry: LogEntry): boolean {
    return (
      this.changedIds.has(entry.id) &&
      this.changesByKey.has(getRecordKey(entry))
    );
  }
}
