import { computed, computedStruct, makeObservable, reaction } from 'mobx';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  buildPinnedStatus,
  PINNED_NOTIFICATION_ID,
  type PinnedStatus,
} from '../../domain/widgets/pinnedStatus';
import { MIN_SCHEDULE_DELAY_MS } from '../../services/reminders/Notifier';
import type { CoreStores } from '../createCoreStores';
import type { NotificationPermissionStore } from './NotificationPermissionStore';
import { Reconciler } from './Reconciler';

/** Pins a project, and shows it as a Live Activity or else as a notification. */
export class PinnedStatusStore {
  readonly reconciler = new Reconciler(() => this.publishStatus());

  constructor(
    private readonly core: CoreStores,
    private readonly permission: NotificationPermissionStore,
  ) {
    makeObservable<this, 'pinnedAssessment' | 'status'>(this, {
      pinnedAssessment: computed,
      status: computedStruct,
    });
    reaction(
      () => core.database.isOpen && [this.status, permission.status],
      () => void this.reconciler.requestRun(),
    );
  }

  /**
   * Replaces the pinned project, and asks for notification permission if the
   * status needs it. Resolves to false if only widgets can show the project.
   */
  async pinProject(projectId: string): Promise<boolean> {
    const { preferences, projects, services } = this.core;
    projects.assertProjectUnfinished(projectId);
    await preferences.saveSetting('pinnedProjectId', projectId);
    if (await services.liveActivity?.areActivitiesEnabled()) {
      return true;
    }
    if (this.permission.status !== 'granted') {
      await this.permission.requestPermission();
    }
    return this.permission.status === 'granted';
  }

  unpinProject(): Promise<void> {
    return this.core.preferences.saveSetting('pinnedProjectId', null);
  }

  private get pinnedAssessment(): Assessment | undefined {
    return this.core.projects.assessments.find(({ project }) => project.pinned);
  }

  private get status(): PinnedStatus | undefined {
    return (
      this.pinnedAssessment &&
      buildPinnedStatus(this.pinnedAssessment, this.core.preferences.format)
    );
  }

  private async publishStatus(): Promise<void> {
    const { liveActivity, notifier } = this.core.services;
    const { status } = this;
    if (!status) {
      await liveActivity?.endActivities();
      await notifier.cancel(PINNED_NOTIFICATION_ID);
    } else if (liveActivity && (await liveActivity.areActivitiesEnabled())) {
      const stateJson = JSON.stringify(status.liveActivityState);
      await notifier.cancel(PINNED_NOTIFICATION_ID);
      if (await liveActivity.isActivityRunning()) {
        await liveActivity.updateActivity(stateJson);
      } else {
        // Rejects in the background. The next return to the foreground retries.
        await liveActivity.startActivity(stateJson);
      }
    } else if (this.permission.status === 'granted') {
      await this.postNotification(status);
    }
  }

  private async postNotification({
    countdownNotification,
    datedNotification,
  }: PinnedStatus): Promise<void> {
    const { clock, liveActivity, notifier } = this.core.services;
    const isAndroid = liveActivity === undefined;
    const delayUntilMidnightMs =
      datedNotification.fireAt - clock.getCurrentTime();
    if (isAndroid && delayUntilMidnightMs >= MIN_SCHEDULE_DELAY_MS) {
      await notifier.displayNotification(countdownNotification);
      // Replaces the countdown when it expires, and survives a reboot.
      await notifier.schedule(datedNotification);
    } else {
      await notifier.displayNotification(datedNotification);
    }
  }
}
