import type { CareType, SymptomId } from '../../types/care';
import type { IconName } from '../../types/icon';

interface IconLabel {
  label: string;
  icon: IconName;
}

export const CARE_LABELS: Record<CareType, IconLabel> = {
  added: { label: 'Added material', icon: 'food-apple-outline' },
  watered: { label: 'Watered', icon: 'watering-can-outline' },
  drained: { label: 'Drained', icon: 'water-outline' },
};

export const SYMPTOM_LABELS: Record<SymptomId, IconLabel> = {
  rottenSmell: { label: 'Rotten smell', icon: 'scent' },
  ammoniaSmell: { label: 'Sharp ammonia smell', icon: 'weather-windy' },
  pickledSmell: { label: 'Sour, pickled smell', icon: 'weather-windy' },
  flies: { label: 'Flies', icon: 'bee' },
  ants: { label: 'Ants', icon: 'bug-outline' },
  animals: { label: 'Rats or other animals', icon: 'rodent' },
  whiteMould: { label: 'White mould', icon: 'mushroom-outline' },
  darkMould: { label: 'Blue, green or black mould', icon: 'mushroom' },
  wormsLeaving: { label: 'Worms leaving', icon: 'exit-to-app' },
  wormsDying: { label: 'Worms dying', icon: 'sine-wave' },
  clumps: { label: 'Clumps or matted layers', icon: 'chart-bubble' },
  standingLiquid: { label: 'Standing liquid', icon: 'waves' },
  noChange: { label: 'Nothing is happening', icon: 'sleep' },
  smoke: { label: 'Smoke or a burnt smell', icon: 'fire-alert' },
};
