import { computed, type IComputedValue, makeObservable } from 'mobx';
import type { CompletionAction } from '../../data/taskText';
import type { Assessment } from '../../domain/assessment/assessProject';
import { deriveTasks } from '../../domain/tasks/deriveTasks';
import { compareTasks, type Task } from '../../domain/tasks/task';
import { computePerProject } from '../computePerProject';
import type { CoreStores } from '../createCoreStores';
import type { UndoAction } from '../FeedbackStore';
import type { ForecastStore } from '../weather/ForecastStore';
import type { DismissalStore } from './DismissalStore';

/** The jobs of all unfinished projects. They are derived and never stored. */
export class TaskStore {
  private readonly tasksPerProject: IComputedValue<Task[][]>;

  constructor(
    private readonly core: Pick<CoreStores, 'logs' | 'projects'>,
    private readonly forecasts: ForecastStore,
    private readonly dismissals: DismissalStore,
  ) {
    this.tasksPerProject = computePerProject(core.projects, (assessment) =>
      this.computeTasks(assessment),
    );
    makeObservable(this, {
      dueTasks: computed,
      upcomingTasks: computed,
      dueTaskCount: computed,
      unfinishedProjectCount: computed,
    });
  }

  /** Most urgent first. */
  get dueTasks(): Task[] {
    return this.tasks.filter(({ isDue }) => isDue).sort(compareTasks);
  }

  /** Earliest first, followed by the optional tasks. */
  get upcomingTasks(): Task[] {
    return this.tasks.filter(({ isDue }) => !isDue).sort(compareTasks);
  }

  /** Skips the sorting, because the tab bar reads it after every save. */
  get dueTaskCount(): number {
    return this.tasks.filter(({ isDue }) => isDue).length;
  }

  get unfinishedProjectCount(): number {
    return this.tasksPerProject.get().length;
  }

  completeTask(task: Task, action: CompletionAction): Promise<UndoAction> {
    const { logs } = this.core;
    const projectId = task.project.id;
    switch (action) {
      case 'turn':
        return logs.addTurn(projectId);
      case 'water':
        return logs.addCareEvent(projectId, { careType: 'watered' });
      case 'drain':
        return logs.addCareEvent(projectId, { careType: 'drained' });
      case 'resolve':
        if (task.symptomId === undefined) {
          throw new Error(`Task ${task.id} has no symptomId to resolve`);
        }
        return logs.resolveSymptom(projectId, task.symptomId);
      case 'dismiss':
        return this.dismissals.addDismissals(projectId, task.dismissals ?? {});
    }
  }

  private get tasks(): Task[] {
    return this.dismissals.isLoaded ? this.tasksPerProject.get().flat() : [];
  }

  private computeTasks(assessment: Assessment): Task[] {
    const { project } = assessment;
    // The inner computed values filter out the clock's minute ticks and the
    // changes that concern other projects.
    return deriveTasks(
      assessment,
      computed(() => this.forecasts.findSnapshot(project)).get(),
      computed(() => this.dismissals.findDismissals(project.id)).get(),
    );
  }
}
