import type { IconName } from '../types/icon';
import {
  BOKASHI_INTEGRATION_DAYS,
  CURING_MOISTURE_RANGE_PCT,
} from './methodProfiles';

interface PhaseText {
  icon: IconName;
  /** What changes for the user when a project enters the phase. */
  effects: { icon: IconName; title: string; detail: string }[];
  plannedDaysPlaceholder: string;
  plannedWeekOptions: number[];
}

export const PHASE_TEXT: Record<'curing' | 'soilIntegration', PhaseText> = {
  curing: {
    icon: 'timer-sand',
    effects: [
      {
        icon: 'sleep',
        title: 'Time to rest',
        detail: 'It matures undisturbed, with no turn reminders.',
      },
      {
        icon: 'water-outline',
        title: 'A little drier',
        detail: `The moisture target becomes ${CURING_MOISTURE_RANGE_PCT.min}–${CURING_MOISTURE_RANGE_PCT.max}%.`,
      },
      {
        icon: 'thermometer-alert',
        title: 'A watch on the heat',
        detail: 'Tilth alerts you if a reading shows it reheating.',
      },
    ],
    plannedDaysPlaceholder: 'Optional',
    plannedWeekOptions: [2, 4, 8],
  },
  soilIntegration: {
    icon: 'shovel',
    effects: [
      {
        icon: 'shovel',
        title: 'Dig it in',
        detail: 'Bury it a spade deep in a bed or a tub of soil.',
      },
      {
        icon: 'sprout-outline',
        title: 'Wait before you plant',
        detail: 'It is acidic at first, so keep roots away.',
      },
      {
        icon: 'calendar-check-outline',
        title: 'A new countdown',
        detail: 'Tilth counts the days until the soil is ready.',
      },
    ],
    plannedDaysPlaceholder: `Optional, usually ${BOKASHI_INTEGRATION_DAYS}`,
    plannedWeekOptions: [2, 3, 4],
  },
};
