import { observable, runInAction } from 'mobx';
import type { WidgetSnapshotModule } from '../../../src/services/reminders/ReminderServices';
import type { WidgetSnapshot } from '../../../src/types/widgetSnapshot';

export class FakeWidgets implements WidgetSnapshotModule {
  writeCount = 0;
  private readonly snapshotJson = observable.box<string>();

  get snapshot(): WidgetSnapshot | undefined {
    const json = this.snapshotJson.get();
    return json === undefined ? undefined : JSON.parse(json);
  }

  async writeSnapshot(snapshotJson: string): Promise<void> {
    this.writeCount += 1;
    runInAction(() => this.snapshotJson.set(snapshotJson));
  }
}
