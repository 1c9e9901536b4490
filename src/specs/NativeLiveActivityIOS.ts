import { type TurboModule, TurboModuleRegistry } from 'react-native';

/**
 * `stateJson` is a serialized `LiveActivityState`. Failures reject with code
 * `E_LIVE_ACTIVITY`.
 */
export interface Spec extends TurboModule {
  /** False when the user has turned Live Activities off for the app. */
  areActivitiesEnabled(): Promise<boolean>;
  /** False once the user has dismissed it or the 8-hour limit has ended it. */
  isActivityRunning(): Promise<boolean>;
  /**
   * Starts an activity, then removes every earlier one. Rejects unless the app
   * is in the foreground and activities are enabled.
   */
  startActivity(stateJson: string): Promise<void>;
  /**
   * Replaces the state of the running activity, also with another project's.
   * Works in the background. Does nothing when no activity is running.
   */
  updateActivity(stateJson: string): Promise<void>;
  /** Removes every activity of the app immediately. */
  endActivities(): Promise<void>;
}

/** Null on Android: the `IOS` suffix makes codegen skip that platform. */
export default TurboModuleRegistry.get<Spec>('LiveActivityIOS');
