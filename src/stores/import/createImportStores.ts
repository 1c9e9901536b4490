import type { CoreStores } from '../createCoreStores';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import { ImportHistoryStore } from './ImportHistoryStore';
import { ImportStore } from './ImportStore';

export interface ImportStores {
  csvImport: ImportStore;
  importHistory: ImportHistoryStore;
}

export function createImportStores(
  core: CoreStores,
  temporaryFiles: TemporaryFiles,
): ImportStores {
  const importHistory = new ImportHistoryStore(core);
  return {
    csvImport: new ImportStore(core, importHistory, temporaryFiles),
    importHistory,
  };
}
