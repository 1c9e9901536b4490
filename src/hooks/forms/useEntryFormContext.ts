import type { EntryFormContext } from '../../domain/log/entryForms';
import type { Project } from '../../domain/project/project';
import { useAppStores } from '../useAppStores';

export function useEntryFormContext(project: Project): EntryFormContext {
  const { preferences, services } = useAppStores();
  return {
    startedAt: project.startedAt,
    format: preferences.format,
    getCurrentTime: () => services.clock.getCurrentTime(),
  };
}
