import { action, makeObservable, observable, reaction, when } from 'mobx';
import type { AppServices } from '../../services/AppServices';
import { hasStatus } from '../../services/sync/ApiError';
import type { RecordRepository } from '../../storage/RecordRepository';
import { RetryingTask } from '../../sync/RetryingTask';
import type { SessionStore } from './SessionStore';

/**
 * The server's copy after "Delete all data". `pending` persists and is retried.
 * `unconfirmed`: there was no valid token, so the user must sign in and repeat.
 */
export type ServerErasure = 'none' | 'pending' | 'erased' | 'unconfirmed';

/** Performs "Delete all data", on this device and on the server. */
export class ErasureStore {
  private result: ServerErasure = 'none';
  private readonly deletionTask: RetryingTask;

  constructor(
    private readonly services: AppServices,
    private readonly repository: RecordRepository,
    private readonly session: SessionStore,
  ) {
    makeObservable<this, 'result' | 'setResult'>(this, {
      result: observable,
      setResult: action,
    });
    this.deletionTask = new RetryingTask(
      () => this.deletePendingAccount(),
      services.clock,
    );
    const retryDeletion = (): void => void this.deletionTask.requestRun();
    when(() => session.status !== 'loading', retryDeletion);
    reaction(
      () => session.credentials,
      () => this.dismissResult(),
    );
    services.lifecycle.subscribeToForeground(retryDeletion);
    services.connectivity.subscribeToConnectivity(retryDeletion);
  }

  get serverErasure(): ServerErasure {
    return this.session.accountDeletionToken ? 'pending' : this.result;
  }

  /** Resolves after the local erasure and the first attempt on the server. */
  async deleteAllData(): Promise<ServerErasure> {
    const hasServerCopy = this.session.owner !== undefined;
    if (hasServerCopy && !this.session.credentials) {
      this.setResult('unconfirmed');
    }
    // Sync stops first, so that no pull writes records after the erasure.
    await this.session.startAccountDeletion();
    await Promise.all([
      this.repository.applyErasureMarker(),
      this.deletionTask.requestRun(),
    ]);
    return this.serverErasure;
  }

  /** Does nothing unless an erasure is pending. Rejects if it remains so. */
  async deletePendingAccount(): Promise<void> {
    const token = this.session.accountDeletionToken;
    if (!token) {
      return;
    }
    try {
      await this.services.api.deleteAccount(token);
      this.setResult('erased');
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      // Either an earlier attempt deleted the account, or the token expired.
      if (this.result !== 'erased') {
        this.setResult('unconfirmed');
      }
    }
    await this.session.finishAccountDeletion();
  }

  dismissResult(): void {
    this.setResult('none');
  }

  private setResult(result: ServerErasure): void {
    this.result = result;
  }
}
