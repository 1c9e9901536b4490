export const CARE_TYPES = ['added', 'watered', 'drained'] as const;
export type CareType = (typeof CARE_TYPES)[number];

/** In display order. */
export const SYMPTOM_IDS = [
  'rottenSmell',
  'ammoniaSmell',
  'pickledSmell',
  'flies',
  'ants',
  'animals',
  'whiteMould',
  'darkMould',
  'wormsLeaving',
  'wormsDying',
  'clumps',
  'standingLiquid',
  'noChange',
  'smoke',
] as const;
export type SymptomId = (typeof SYMPTOM_IDS)[number];
