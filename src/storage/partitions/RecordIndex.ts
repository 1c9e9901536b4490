import {
  getRecordKey,
  type RecordReference,
  type StoredRecord,
} from '../storedRecord';

export interface RecordLocation {
  pageIndex: number;
  recordIndex: number;
}

/**
 * Locates the records of `pages`. A page is indexed only when a search reaches
 * it, newest first, because reading a log and appending to it need no index.
 */
export class RecordIndex {
  private readonly locationsByKey = new Map<string, RecordLocation>();
  /** A stack of unindexed ranges. Each one extends to the end of its page. */
  private readonly unindexedStarts: RecordLocation[] = [];

  constructor(private readonly pages: ReadonlyMap<number, StoredRecord[]>) {}

  findLocation(reference: RecordReference): RecordLocation | undefined {
    const key = getRecordKey(reference);
    while (!this.locationsByKey.has(key)) {
      const start = this.unindexedStarts.pop();
      if (!start) {
        return undefined;
      }
      this.indexRecords(start);
    }
    return this.locationsByKey.get(key);
  }

  /** Call when a page has gained the records from `recordIndex` onwards. */
  trackRecords(pageIndex: number, recordIndex: number): void {
    const latest = this.unindexedStarts.at(-1);
    if (latest?.pageIndex !== pageIndex || latest.recordIndex > recordIndex) {
      this.unindexedStarts.push({ pageIndex, recordIndex });
    }
  }

  /** Call before records are removed from a page. */
  invalidatePage(pageIndex: number): void {
    this.pages
      .get(pageIndex)
      ?.forEach((record) => this.locationsByKey.delete(getRecordKey(record)));
    this.trackRecords(pageIndex, 0);
  }

  private indexRecords({ pageIndex, recordIndex }: RecordLocation): void {
    const records = this.pages.get(pageIndex)?.slice(recordIndex);
    records?.forEach((record, offset) =>
      this.locationsByKey.set(getRecordKey(record), {
        pageIndex,
        recordIndex: recordIndex + offset,
      }),
    );
  }
}
