export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground. Returns an unsubscriber. */
  subscribeToForeground(listener: () => void): () => void;
  hideSplash(): void;
  /** Opens the app's page in the system settings, to change a permission. */
  openSystemSettings(): Promise<void>;
}
