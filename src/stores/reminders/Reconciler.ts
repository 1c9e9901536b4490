import { action, makeObservable, observable } from 'mobx';
import { SerialQueue } from '../../utils/async/SerialQueue';

/**
 * Serializes the calls to `reconcileState`. Requests that arrive during a run
 * are coalesced into one further run.
 */
export class Reconciler {
  /** Whether the latest run failed. The next request is the retry. */
  hasFailed = false;
  private readonly queue = new SerialQueue();
  private queuedRun?: Promise<void>;

  constructor(private readonly reconcileState: () => Promise<void>) {
    makeObservable<this, 'setHasFailed'>(this, {
      hasFailed: observable,
      setHasFailed: action,
    });
  }

  /** Never rejects: a failure is reported through `hasFailed`. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.queue.runTask(async () => {
      this.queuedRun = undefined;
      try {
        await this.reconcileState();
        this.setHasFailed(false);
      } catch {
        this.setHasFailed(true);
      }
    });
    return this.queuedRun;
  }

  private setHasFailed(hasFailed: boolean): void {
    this.hasFailed = hasFailed;
  }
}
