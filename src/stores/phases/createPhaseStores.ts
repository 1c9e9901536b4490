import type { CoreStores } from '../createCoreStores';
import { PhaseStore } from './PhaseStore';

export interface PhaseStores {
  phases: PhaseStore;
}

export function createPhaseStores(core: CoreStores): PhaseStores {
  return {
    phases: new PhaseStore(core.projects, core.writer, core.services.clock),
  };
}
