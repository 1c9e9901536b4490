import { action, makeObservable, observable, observableRef } from 'mobx';
import { getUserMessage } from '../domain/errors';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { JsonStorage } from '../storage/JsonStorage';
import { RecordRepository } from '../storage/RecordRepository';

type DatabaseState =
  { status: 'opening' | 'open' } | { status: 'failed'; message: string };

/** Opens the device's database and reports its state and any data loss. */
export class DatabaseStore {
  state: DatabaseState = { status: 'opening' };
  /**
   * Losses of stored values since the user last dismissed the report. Those of
   * earlier launches count as one.
   */
  unreadableValueCount = 0;
  readonly storage: JsonStorage;
  readonly repository: RecordRepository;

  constructor(keyValueStorage: KeyValueStorage) {
    this.storage = new JsonStorage(keyValueStorage, () =>
      this.countUnreadableValue(),
    );
    this.repository = new RecordRepository(this.storage);
    makeObservable<this, 'setState' | 'countUnreadableValue'>(this, {
      state: observableRef,
      unreadableValueCount: observable,
      setState: action,
      countUnreadableValue: action,
      dismissUnreadableValues: action,
    });
    this.repository.subscribeToErasure(() => {
      if (this.unreadableValueCount > 0) {
        this.dismissUnreadableValues();
      }
    });
  }

  get isOpen(): boolean {
    return this.state.status === 'open';
  }

  /** Never rejects: a failure is reported through `state`. */
  async openDatabase(): Promise<void> {
    this.setState({ status: 'opening' });
    try {
      if (await this.storage.hasUnacknowledgedDataLoss()) {
        this.countUnreadableValue();
      }
      await this.repository.openDatabase();
      this.setState({ status: 'open' });
    } catch (error) {
      const message = getUserMessage(
        error,
        'Your batches are still on this phone. Check that it has free space, then try again.',
      );
      this.setState({ status: 'failed', message });
    }
  }

  dismissUnreadableValues(): void {
    this.unreadableValueCount = 0;
    // After a failure, the report only appears again at the next launch.
    this.storage.acknowledgeDataLoss().catch(() => undefined);
  }

  private countUnreadableValue(): void {
    this.unreadableValueCount += 1;
  }

  private setState(state: DatabaseState): void {
    this.state = state;
  }
}
