import { observable, runInAction } from 'mobx';
import type { LiveActivityModule } from '../../../src/services/reminders/ReminderServices';
import type { LiveActivityState } from '../../../src/types/widgetSnapshot';

export class FakeLiveActivity implements LiveActivityModule {
  isEnabled = true;
  isAppInForeground = true;
  private readonly stateJson = observable.box<string>();

  /** Undefined while no activity is running. */
  get state(): LiveActivityState | undefined {
    const json = this.stateJson.get();
    return json === undefined ? undefined : JSON.parse(json);
  }

  async areActivitiesEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async isActivityRunning(): Promise<boolean> {
    return this.state !== undefined;
  }

  async startActivity(stateJson: string): Promise<void> {
    if (!this.isEnabled || !this.isAppInForeground) {
      throw new Error('startActivity requires isEnabled and isAppInForeground');
    }
    runInAction(() => this.stateJson.set(stateJson));
  }

  async updateActivity(stateJson: string): Promise<void> {
    if (this.state) {
      runInAction(() => this.stateJson.set(stateJson));
    }
  }

  async endActivities(): Promise<void> {
    runInAction(() => this.stateJson.set(undefined));
  }
}
