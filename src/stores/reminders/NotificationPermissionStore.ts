import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { Notifier } from '../../services/reminders/Notifier';
import { DeviceValue } from '../../storage/DeviceValue';
import type { JsonStorage } from '../../storage/JsonStorage';
import { Reconciler } from './Reconciler';

const promptOutcomeSchema = z.enum(['postponed', 'requested']);
type PromptOutcome = z.infer<typeof promptOutcomeSchema>;

/** `postponed`: the user declined the app's card, so the system has not asked. */
type PermissionStatus =
  'loading' | 'granted' | 'notRequested' | 'postponed' | 'denied';

function getPermissionStatus(
  isGranted: boolean,
  outcome?: PromptOutcome,
): PermissionStatus {
  if (isGranted) {
    return 'granted';
  }
  return outcome === 'requested' ? 'denied' : (outcome ?? 'notRequested');
}

export class NotificationPermissionStore {
  status: PermissionStatus = 'loading';
  readonly reconciler = new Reconciler(() => this.loadStatus());
  /** Stored because Android reports "not requested" as denied. */
  private readonly promptOutcome: DeviceValue<PromptOutcome>;

  constructor(
    private readonly notifier: Notifier,
    storage: JsonStorage,
  ) {
    this.promptOutcome = new DeviceValue(
      storage,
      'notificationPromptOutcome',
      promptOutcomeSchema,
    );
    makeObservable(this, { status: observable });
  }

  async requestPermission(): Promise<void> {
    await this.notifier.requestPermission();
    await this.savePromptOutcome('requested');
  }

  postponeRequest(): Promise<void> {
    return this.savePromptOutcome('postponed');
  }

  private async savePromptOutcome(outcome: PromptOutcome): Promise<void> {
    await this.promptOutcome.writeValue(outcome);
    await this.reconciler.requestRun();
  }

  private async loadStatus(): Promise<void> {
    const status = getPermissionStatus(
      await this.notifier.hasPermission(),
      await this.promptOutcome.readValue(),
    );
    runInAction(() => {
      this.status = status;
    });
  }
}
