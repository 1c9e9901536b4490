import {
  action,
  makeObservable,
  observableRef,
  onBecomeObserved,
  onBecomeUnobserved,
} from 'mobx';
import type { LogEntry } from '../domain/log/logEntry';
import type { RecordRepository } from '../storage/RecordRepository';

type LogState =
  | { status: 'loading' | 'failed' }
  | {
      status: 'loaded';
      entries: readonly LogEntry[];
    };

const NO_ENTRIES: LogEntry[] = [];

/** One project's history. It is loaded and kept current only while observed. */
export class ProjectLog {
  state: LogState = { status: 'loading' };
  private unsubscribe?: () => void;

  constructor(
    private readonly projectId: string,
    private readonly repository: RecordRepository,
  ) {
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      setState: action,
    });
    onBecomeObserved(this, 'state', () => this.startObserving());
    onBecomeUnobserved(this, 'state', () => this.stopObserving());
  }

  /** Oldest first. Empty until the log is loaded. */
  get entries(): readonly LogEntry[] {
    return this.state.status === 'loaded' ? this.state.entries : NO_ENTRIES;
  }

  /** Never rejects: a failure is reported through `state`. */
  async loadEntries(): Promise<void> {
    let state: LogState;
    try {
      state = {
        status: 'loaded',
        entries: await this.repository.loadLog(this.projectId),
      };
    } catch {
      state = { status: 'failed' };
    }
    if (this.unsubscribe) {
      this.setState(state);
    }
  }

  private startObserving(): void {
    this.unsubscribe = this.repository.subscribeToChanges((change) => {
      if (change.origin === 'erase' || change.headers.has(this.projectId)) {
        void this.loadEntries();
      }
    });
    void this.loadEntries();
  }

  private stopObserving(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.setState({ status: 'loading' });
  }

  private setState(state: LogState): void {
    this.state = state;
  }
}
