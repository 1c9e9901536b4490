import type { Timestamp } from './compost';

export const REMINDER_KINDS = [
  'turn',
  'reading',
  'fermentEnd',
  'drain',
  'reheat',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The system keeps these across app updates, so new fields must be optional. */
export interface LocalNotification {
  id: string;
  kind: ReminderKind | 'pinned';
  title: string;
  body: string;
  fireAt: Timestamp;
  /** The project that a press opens. Without one, it opens the project list. */
  projectId?: string;
  hasTurnAction?: boolean;
}

export interface NotificationPress {
  notification: LocalNotification;
  action: 'open' | 'logTurn';
}
