import { type IComputedValue, reaction } from 'mobx';
import {
  buildProjectTimeline,
  buildWidgetSnapshot,
  type ProjectTimeline,
} from '../../domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshotModule } from '../../services/reminders/ReminderServices';
import { computePerProject } from '../computePerProject';
import type { CoreStores } from '../createCoreStores';
import { Reconciler } from './Reconciler';

/** Writes the widget snapshot whenever its content changes. */
export class WidgetPublisher {
  readonly reconciler = new Reconciler(() => this.publishSnapshot());
  private readonly widgets: WidgetSnapshotModule;
  private readonly timelines: IComputedValue<ProjectTimeline[]>;
  private publishedJson?: string;

  constructor({ database, preferences, projects, services }: CoreStores) {
    this.widgets = services.widgets;
    this.timelines = computePerProject(projects, (assessment) =>
      buildProjectTimeline(assessment, preferences.format),
    );
    reaction(
      () => database.isOpen && this.timelines.get(),
      () => void this.reconciler.requestRun(),
    );
  }

  private async publishSnapshot(): Promise<void> {
    const json = JSON.stringify(buildWidgetSnapshot(this.timelines.get()));
    if (json !== this.publishedJson) {
      await this.widgets.writeSnapshot(json);
      this.publishedJson = json;
    }
  }
}
