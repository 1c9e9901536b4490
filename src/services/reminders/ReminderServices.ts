import type { Spec as LiveActivityModule } from '../../specs/NativeLiveActivityIOS';
import type { Spec as WidgetSnapshotModule } from '../../specs/NativeWidgetSnapshot';
import type { Notifier } from './Notifier';

export type { LiveActivityModule, WidgetSnapshotModule };

export interface LinkSource {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null | undefined>;
  /** Returns an unsubscriber. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

/** Notifications, widgets, the Live Activity and their deep links. */
export interface ReminderServices {
  notifier: Notifier;
  widgets: WidgetSnapshotModule;
  /** Absent on Android. */
  liveActivity?: LiveActivityModule;
  links: LinkSource;
}
