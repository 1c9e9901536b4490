import type { AppServices } from '../services/AppServices';
import { type CoreStores, createCoreStores } from './createCoreStores';

export type AppStores = CoreStores;

/** Performs no I/O. The entry point then calls `database.openDatabase`. */
export function createAppStores(services: AppServices): AppStores {
  return createCoreStores(services);
}
