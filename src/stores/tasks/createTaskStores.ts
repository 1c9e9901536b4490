import type { CoreStores } from '../createCoreStores';
import type { ForecastStore } from '../weather/ForecastStore';
import { DismissalStore } from './DismissalStore';
import { TaskStore } from './TaskStore';

export interface TaskStores {
  tasks: TaskStore;
}

export function createTaskStores(
  core: CoreStores,
  forecasts: ForecastStore,
): TaskStores {
  return { tasks: new TaskStore(core, forecasts, new DismissalStore(core)) };
}
