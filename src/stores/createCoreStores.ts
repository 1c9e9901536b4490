import type { AppServices } from '../services/AppServices';
import { RecordWriter } from '../storage/RecordWriter';
import { CatalogStore } from './CatalogStore';
import { DatabaseStore } from './DatabaseStore';
import { FeedbackStore } from './FeedbackStore';
import { LogStore } from './LogStore';
import { PreferencesStore } from './PreferencesStore';
import { ProjectStore } from './ProjectStore';
import { TimeStore } from './TimeStore';

/** The stores that every feature depends on. */
export interface CoreStores {
  services: AppServices;
  database: DatabaseStore;
  writer: RecordWriter;
  catalog: CatalogStore;
  time: TimeStore;
  preferences: PreferencesStore;
  projects: ProjectStore;
  logs: LogStore;
  feedback: FeedbackStore;
}

export function createCoreStores(services: AppServices): CoreStores {
  const { clock } = services;
  const database = new DatabaseStore(services.storage);
  const writer = new RecordWriter(database.repository, clock);
  const catalog = new CatalogStore(database.repository);
  const time = new TimeStore(clock, services.lifecycle);
  const preferences = new PreferencesStore(
    catalog,
    writer,
    services.getLocaleFormat(),
  );
  const projects = new ProjectStore(catalog, preferences, time, writer);
  const logs = new LogStore(projects, database.repository, writer, clock);
  const feedback = new FeedbackStore(services.haptics);
  return {
    services,
    database,
    writer,
    catalog,
    time,
    preferences,
    projects,
    logs,
    feedback,
  };
}
