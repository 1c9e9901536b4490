import type { IconName } from '../types/icon';
import type { ReminderKind } from '../types/notification';

interface ReminderLabel {
  title: string;
  detail: string;
  icon: IconName;
}

/** Shown in Settings and as the names of Android's notification channels. */
export const REMINDER_LABELS: Record<ReminderKind, ReminderLabel> = {
  turn: {
    title: 'Time to turn',
    detail: 'Hot piles, cold piles and tumblers',
    icon: 'shovel',
  },
  reading: {
    title: 'Time for a reading',
    detail: 'After 3 quiet days, or a batch’s own interval',
    icon: 'thermometer',
  },
  fermentEnd: {
    title: 'Ferment finished',
    detail: 'When bokashi is ready for the soil',
    icon: 'pail-outline',
  },
  drain: {
    title: 'Time to drain',
    detail: 'Bokashi, 2 days after the last drain',
    icon: 'water-outline',
  },
  reheat: {
    title: 'Reheat alert',
    detail: 'As soon as a curing pile heats up',
    icon: 'thermometer-alert',
  },
};
