import type { AppServices } from '../services/AppServices';
import { type CoreStores, createCoreStores } from './createCoreStores';
import { ExportStore } from './export/ExportStore';
import { createFileStores, type FileStores } from './files/createFileStores';
import {
  createImportStores,
  type ImportStores,
} from './import/createImportStores';
import {
  createPhaseStores,
  type PhaseStores,
} from './phases/createPhaseStores';
import {
  createRecipeStores,
  type RecipeStores,
} from './recipes/createRecipeStores';
import {
  createReminderStores,
  type ReminderStores,
} from './reminders/createReminderStores';
import { createSyncStores, type SyncStores } from './sync/createSyncStores';
import { createTaskStores, type TaskStores } from './tasks/createTaskStores';
import {
  createWeatherStores,
  type WeatherStores,
} from './weather/createWeatherStores';

export type AppStores = CoreStores &
  FileStores &
  ImportStores &
  RecipeStores &
  PhaseStores &
  ReminderStores &
  SyncStores &
  WeatherStores &
  TaskStores & { dataExport: ExportStore };

/** Performs no I/O. The entry point then calls `database.openDatabase`. */
export function createAppStores(services: AppServices): AppStores {
  const core = createCoreStores(services);
  const files = createFileStores(core);
  const syncStores = createSyncStores(core, files.photoFiles, files.pullHooks);
  const weather = createWeatherStores(core);
  return {
    ...core,
    ...files,
    ...createImportStores(core, files.temporaryFiles),
    ...createRecipeStores(core),
    ...createPhaseStores(core),
    ...createReminderStores(core),
    ...syncStores,
    ...weather,
    ...createTaskStores(core, weather.forecasts),
    dataExport: new ExportStore(
      core,
      files.photoFiles,
      files.temporaryFiles,
      syncStores.sync,
    ),
  };
}
