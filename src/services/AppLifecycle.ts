import type { SettingValues } from '../domain/records/settingSchemas';

export interface AppLifecycle {
  /**
   * Calls `listener` on each return to the foreground, with `Date` already in
   * the system's current time zone. Returns an unsubscriber.
   */
  subscribeToForeground(listener: () => void): () => void;
  hideSplash(): void;
  /** Applies `appearance` to what the system draws, such as date dialogs. */
  setAppearance(appearance: SettingValues['appearance']): void;
  /** Opens the app's page in the system settings, to change a permission. */
  openSystemSettings(): Promise<void>;
}
