import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Makes `Date` use the system's current time zone. Synchronous, because the
   * module is written in C++ and runs on the JavaScript thread.
   */
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TimeZoneCache');
