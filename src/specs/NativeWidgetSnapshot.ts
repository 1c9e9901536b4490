import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Replaces the stored snapshot and redraws every widget. `snapshotJson` is a
   * serialized `WidgetSnapshot`. Rejects with code `E_SNAPSHOT_WRITE` when the
   * write fails.
   */
  writeSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetSnapshot');
