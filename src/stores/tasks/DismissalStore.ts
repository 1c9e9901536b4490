import { action, makeObservable, observable, observableRef, when } from 'mobx';
import { z } from 'zod';
import { timestampSchema } from '../../domain/records/valueSchemas';
import type { Dismissals } from '../../domain/tasks/task';
import { DeviceValue } from '../../storage/DeviceValue';
import { SerialQueue } from '../../utils/async/SerialQueue';
import type { CoreStores } from '../createCoreStores';
import type { UndoAction } from '../FeedbackStore';

const dismissalTableSchema = z.record(
  z.string(),
  z.record(z.string(), timestampSchema),
);

/** By project id. */
type DismissalTable = Record<string, Dismissals>;

/** Stores at most one entry per unfinished project and advice id, on this device. */
export class DismissalStore {
  isLoaded = false;
  private table: DismissalTable = {};
  private readonly storedTable: DeviceValue<DismissalTable>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly core: Pick<CoreStores, 'database' | 'projects'>,
  ) {
    const { database } = core;
    this.storedTable = new DeviceValue(
      database.storage,
      'taskDismissals',
      dismissalTableSchema,
    );
    makeObservable<this, 'table' | 'setTable'>(this, {
      isLoaded: observable,
      table: observableRef,
      setTable: action,
    });
    when(
      () => database.isOpen,
      () => void this.queue.runTask(() => this.loadTable()),
    );
    database.repository.subscribeToErasure(() => {
      // After a failure, the next dismissal drops the remaining entries.
      this.queue.runTask(() => this.saveTable({})).catch(() => undefined);
    });
  }

  findDismissals(projectId: string): Dismissals | undefined {
    return this.table[projectId];
  }

  async addDismissals(
    projectId: string,
    dismissals: Dismissals,
  ): Promise<UndoAction> {
    await this.updateProject(projectId, (current) => ({
      ...current,
      ...dismissals,
    }));
    return () =>
      this.updateProject(projectId, (current) =>
        Object.fromEntries(
          Object.entries(current).filter(([id]) => !(id in dismissals)),
        ),
      );
  }

  private updateProject(
    projectId: string,
    getDismissals: (current: Dismissals) => Dismissals,
  ): Promise<void> {
    return this.queue.runTask(() =>
      this.saveTable({
        ...this.table,
        [projectId]: getDismissals(this.table[projectId] ?? {}),
      }),
    );
  }

  private async loadTable(): Promise<void> {
    // If the read fails, dismissed advice is shown again.
    const table = await this.storedTable.readValue().catch(() => undefined);
    this.setTable(table ?? {});
  }

  /** Drops the entries of deleted and finished projects. */
  private async saveTable(table: DismissalTable): Promise<void> {
    const prunedTable = Object.fromEntries(
      Object.entries(table).filter(([projectId]) => {
        const project = this.core.projects.findAssessment(projectId)?.project;
        return project !== undefined && project.phase !== 'finished';
      }),
    );
    await this.storedTable.writeValue(prunedTable);
    this.setTable(prunedTable);
  }

  private setTable(table: DismissalTable): void {
    this.table = table;
    this.isLoaded = true;
  }
}
