import { action, makeObservable, observableRef, when } from 'mobx';
import { getLocalDate, getStartOfDay } from '../../domain/calendar';
import { getUserMessage } from '../../domain/errors';
import { parseProjectUrl } from '../../domain/project/projectLinks';
import type { Timestamp } from '../../types/compost';
import type { NotificationPress } from '../../types/notification';
import { SerialQueue } from '../../utils/async/SerialQueue';
import type { CoreStores } from '../createCoreStores';

/** Without `projectId`, the target is the project list. */
export interface LinkTarget {
  projectId?: string;
}

/** Handles `tilth://` links and presses on notifications. */
export class DeepLinkStore {
  /** Held until the navigator is mounted and has opened it. */
  pendingTarget: LinkTarget | undefined = undefined;
  private readonly turnQueue = new SerialQueue();

  constructor(private readonly core: CoreStores) {
    makeObservable(this, {
      pendingTarget: observableRef,
      setPendingTarget: action,
    });
  }

  setPendingTarget(target: LinkTarget | undefined): void {
    this.pendingTarget = target;
  }

  openUrl(url: string): void {
    this.setPendingTarget({ projectId: parseProjectUrl(url) });
  }

  /**
   * Handles the link or the press that opened the app's window. On Android
   * that can happen repeatedly, and long after the bundle has loaded.
   */
  async handleLaunch(): Promise<void> {
    const { links, notifier } = this.core.services;
    const url = await links.getInitialUrl();
    if (url) {
      this.openUrl(url);
      return;
    }
    const press = await notifier.getInitialPress();
    if (press) {
      await this.handleNotificationPress(press);
    }
  }

  /** Never rejects: a failure is shown in the snackbar. */
  async handleNotificationPress({
    notification,
    action: pressAction,
  }: NotificationPress): Promise<void> {
    const { database, feedback } = this.core;
    const { projectId, fireAt } = notification;
    this.setPendingTarget({ projectId });
    if (pressAction !== 'logTurn' || projectId === undefined) {
      return;
    }
    await when(() => database.isOpen);
    try {
      await this.turnQueue.runTask(() => this.logTurnOnce(projectId, fireAt));
    } catch (error) {
      feedback.showError(getUserMessage(error));
    }
  }

  /** Idempotent, because the system can report one press several times. */
  private async logTurnOnce(
    projectId: string,
    fireAt: Timestamp,
  ): Promise<void> {
    const { catalog, feedback, logs, services } = this.core;
    const { lastTurnAt = 0 } = catalog.getSummary(projectId);
    // `fireAt` is in the future if the clock was set back after the delivery.
    const remindedAt = Math.min(fireAt, services.clock.getCurrentTime());
    if (lastTurnAt < getStartOfDay(getLocalDate(remindedAt))) {
      feedback.showConfirmation('Turn logged', await logs.addTurn(projectId));
    }
  }
}
